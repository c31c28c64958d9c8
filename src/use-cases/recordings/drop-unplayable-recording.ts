import { getCorruptRecordingPath, type VoiceRecording } from '../../domain/recording';
import type { AppContext } from '../app-context';
import { removeIndexEntries } from './delete-recording';

/** Drops the entry of a recording that failed to play, if its file is missing or undecodable. */
export function dropUnplayableRecording(
  context: AppContext,
  recording: VoiceRecording,
): Promise<void> {
  const { files } = context.services;
  const { cardId, fileUri } = recording;
  return context
    .storageQueue(async () => {
      const currentRecording = context.stores.recordings.getState().recordings.get(cardId);
      if (currentRecording?.createdAt !== recording.createdAt) return;

      if (await files.hasFile(fileUri)) {
        // Rejects, and so keeps the entry, if the player failed because the file cannot be read.
        await files.readBytes(fileUri);
        await files.deleteFile(getCorruptRecordingPath(cardId));
        await files.moveFile(fileUri, getCorruptRecordingPath(cardId));
      }
      await removeIndexEntries(context, new Set([cardId]));
    })
    .catch(console.warn);
}
