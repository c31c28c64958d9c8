import type { Problem } from '../domain/problem';
import type { Settings } from '../domain/settings';
import type { AppContext } from './app-context';
import { runSaveTask } from './storage-task';

/** The store changes only after the write, so a screen never shows a setting that was not saved. */
export function updateSettings(
  context: AppContext,
  change: (stored: Settings) => Settings,
): Promise<Problem | null> {
  return runSaveTask(context, async () => {
    context.stores.settings.setState(await context.repositories.settings.update(change));
  });
}
