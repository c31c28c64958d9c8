import type { Problem } from '../domain/problem';
import type { AppContext } from './app-context';

/** There is no disk-full error code, so a failure with less free space than this counts as one. */
const LOW_DISK_SPACE_BYTES = 10 * 1024 * 1024;

/** Runs a save on the storage queue. Returns null on success. */
export function runSaveTask(
  context: AppContext,
  task: () => Promise<void>,
): Promise<Problem | null> {
  return context.storageQueue(task).then(
    () => null,
    (error: unknown) => diagnoseFailure(context, error, 'saveFailed'),
  );
}

/** Runs a deletion on the storage queue. Returns null on success. */
export function runDeleteTask(
  context: AppContext,
  task: () => Promise<void>,
): Promise<Problem | null> {
  return context.storageQueue(task).then(
    () => null,
    (error: unknown) => {
      console.warn(error);
      return 'deleteFailed';
    },
  );
}

/** Returns `diskFull` if that explains the failed write, otherwise `defaultProblem`. */
export async function diagnoseFailure(
  context: AppContext,
  error: unknown,
  defaultProblem: Problem,
): Promise<Problem> {
  console.warn(error);
  const availableBytes = await context.services.files.getAvailableBytes().catch(() => Infinity);
  return availableBytes < LOW_DISK_SPACE_BYTES ? 'diskFull' : defaultProblem;
}
