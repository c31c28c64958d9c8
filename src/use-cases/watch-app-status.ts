import type { AppContext } from './app-context';

/** Applies the app-wide effects of leaving the foreground. Returns the function that stops this. */
export function watchAppStatus(context: AppContext): () => void {
  return context.services.system.subscribeToAppStatus((status) => {
    if (status === 'active') return;
    // A paused native player resumes by itself on return. A released one cannot.
    context.playerPool.releaseAll();
    if (status === 'background') context.stores.gate.setState({ graceStartedAt: null });
  });
}
