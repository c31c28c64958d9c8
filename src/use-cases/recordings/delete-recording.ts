import { deleteFileSafely, getCardIdFromPath } from '../../data/safe-file';
import type { Problem } from '../../domain/problem';
import {
  getCorruptRecordingPath,
  getRecordingPath,
  RECORDINGS_DIRECTORY,
  type VoiceRecording,
} from '../../domain/recording';
import { buildRecordingState } from '../../stores/recording-store';
import type { AppContext } from '../app-context';
import { runDeleteTask } from '../storage-task';

export function deleteRecording(context: AppContext, cardId: string): Promise<Problem | null> {
  return runDeleteTask(context, () => deleteRecordingsInQueue(context, [cardId]));
}

/** Leaves the files of unknown cards alone: they may belong to a card whose record is damaged. */
export function deleteAllRecordings(context: AppContext): Promise<Problem | null> {
  const { services, stores } = context;
  return runDeleteTask(context, async () => {
    const paths = await services.files.listFiles(RECORDINGS_DIRECTORY);
    const cardIds = new Set([
      ...stores.recordings.getState().recordings.keys(),
      ...paths.map(getCardIdFromPath),
    ]);
    const { cardsById } = stores.library.getState();
    await deleteRecordingsInQueue(
      context,
      [...cardIds].filter((cardId) => cardsById.has(cardId)),
    );
  });
}

/**
 * Deletes the files before the entries, because a file without an entry is indexed again at the
 * next start.
 */
export async function deleteRecordingsInQueue(
  context: AppContext,
  cardIds: readonly string[],
): Promise<void> {
  const { files } = context.services;
  const deletedCardIds = new Set<string>();
  try {
    for (const cardId of cardIds) {
      await files.deleteFile(getCorruptRecordingPath(cardId));
      await deleteFileSafely(files, getRecordingPath(cardId));
      deletedCardIds.add(cardId);
    }
  } finally {
    await removeIndexEntriesInQueue(context, deletedCardIds);
  }
}

/** Never rejects: the next start drops any stored entry whose file is gone. */
export async function removeIndexEntriesInQueue(
  context: AppContext,
  cardIds: ReadonlySet<string>,
): Promise<void> {
  const isKept = (recording: VoiceRecording): boolean => !cardIds.has(recording.cardId);
  context.stores.recordings.setState(({ recordings }) =>
    buildRecordingState([...recordings.values()].filter(isKept)),
  );
  await context.repositories.recordingIndex
    .update((entries) => entries.filter(isKept))
    .catch(console.warn);
}
