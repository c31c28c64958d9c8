import type { Problem } from '../domain/problem';
import type { Settings } from '../domain/settings';
import type { AppContext } from './app-context';
import { runSaveTask } from './storage-task';

/** The store changes only after the write, so a screen never shows a setting that was not saved. */
export function updateSettings(
  context: AppContext,
  change: Partial<Settings>,
): Promise<Problem | null> {
  return runSaveTask(context, async () => {
    const settings = await context.repositories.settings.update((stored) => ({
      ...stored,
      ...change,
    }));
    context.stores.settings.setState(settings);
  });
}
