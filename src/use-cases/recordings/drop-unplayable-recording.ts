import { parseM4aDurationMs } from '../../domain/m4a-duration';
import { getCorruptRecordingPath, type VoiceRecording } from '../../domain/recording';
import type { AppContext } from '../app-context';
import { removeIndexEntriesInQueue } from './delete-recording';

/**
 * Drops the entry of a recording that failed to play, if its file is to blame: it is missing, it
 * has no valid header, or `hasOtherClipPlayed` shows that the device's audio works.
 */
export function dropUnplayableRecording(
  context: AppContext,
  recording: VoiceRecording,
  hasOtherClipPlayed: boolean,
): Promise<void> {
  const { files } = context.services;
  const { cardId, fileUri } = recording;
  return context
    .storageQueue(async () => {
      const currentRecording = context.stores.recordings.getState().recordings.get(cardId);
      if (currentRecording?.createdAt !== recording.createdAt) return;

      if (await files.hasFile(fileUri)) {
        // A failed read rejects, and so keeps the entry.
        const hasValidHeader = parseM4aDurationMs(await files.readBytes(fileUri)) !== null;
        if (hasValidHeader && !hasOtherClipPlayed) return;
        await files.deleteFile(getCorruptRecordingPath(cardId));
        await files.moveFile(fileUri, getCorruptRecordingPath(cardId));
      }
      await removeIndexEntriesInQueue(context, new Set([cardId]));
    })
    .catch(console.warn);
}
