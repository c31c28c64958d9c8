import { writeFileSafely } from '../../data/safe-file';
import type { Problem } from '../../domain/problem';
import {
  getCorruptRecordingPath,
  getRecordingPath,
  type DraftRecording,
  type VoiceRecording,
} from '../../domain/recording';
import type { AppContext } from '../app-context';
import { deleteDraftFile } from '../delete-draft-file';
import { runSaveTask } from '../storage-task';

/** Replaces any earlier recording of the card. On failure, that one and the draft are kept. */
export function saveRecording(
  context: AppContext,
  cardId: string,
  draft: DraftRecording,
): Promise<Problem | null> {
  return runSaveTask(context, async () => {
    await writeRecordingInQueue(context, cardId, draft);
    await context.services.files.deleteFile(getCorruptRecordingPath(cardId)).catch(console.warn);
    deleteDraftFile(context, draft);
  });
}

/** Writes the file and its index entry. */
export async function writeRecordingInQueue(
  context: AppContext,
  cardId: string,
  draft: DraftRecording,
): Promise<void> {
  const fileUri = getRecordingPath(cardId);
  await writeFileSafely(context.services.files, {
    sourceUri: draft.uri,
    path: fileUri,
    commit: () =>
      addIndexEntry(context, {
        cardId,
        fileUri,
        durationMs: draft.durationMs,
        createdAt: new Date().toISOString(),
      }),
  });
}

async function addIndexEntry(context: AppContext, recording: VoiceRecording): Promise<void> {
  await context.repositories.recordingIndex.update((entries) => [
    ...entries.filter((entry) => entry.cardId !== recording.cardId),
    recording,
  ]);
  context.stores.recordings.setState(({ recordings }) => ({
    recordings: new Map(recordings).set(recording.cardId, recording),
  }));
}
