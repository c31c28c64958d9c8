import { getCardIdFromPath, recoverDirectory } from '../../data/safe-file';
import { parseM4aDurationMs } from '../../domain/m4a-duration';
import {
  getRecordingPath,
  RECORDINGS_DIRECTORY,
  type VoiceRecording,
} from '../../domain/recording';
import type { FileStore } from '../../services/file-store';
import { buildRecordingState } from '../../stores/recording-store';
import type { AppContext } from '../app-context';

/** Makes the index match the files, which are the source of truth. */
export async function reconcileRecordingsInQueue(context: AppContext): Promise<void> {
  const { repositories, services, stores } = context;
  const paths = await recoverDirectory(services.files, RECORDINGS_DIRECTORY);
  const storedEntries = await repositories.recordingIndex.read().catch(console.warn);
  const stored = buildRecordingState(storedEntries ?? []).recordings;
  const { cardsById } = stores.library.getState();

  const entries: VoiceRecording[] = [];
  for (const path of paths) {
    const cardId = getCardIdFromPath(path);
    const isKnownCard = cardsById.has(cardId) || stored.has(cardId);
    if (isKnownCard && path === getRecordingPath(cardId)) {
      entries.push(await resolveEntry(services.files, cardId, stored.get(cardId)));
    }
  }
  stores.recordings.setState(buildRecordingState(entries));

  const hasChanged =
    entries.length !== stored.size || entries.some((entry) => entry !== stored.get(entry.cardId));
  if (storedEntries && hasChanged) await repositories.recordingIndex.update(() => entries);
}

/** Returns the stored entry, or one read from the file if that is missing or older than the file. */
async function resolveEntry(
  files: FileStore,
  cardId: string,
  storedEntry: VoiceRecording | undefined,
): Promise<VoiceRecording> {
  const fileUri = getRecordingPath(cardId);
  try {
    const modifiedAt = Math.floor(await files.getModifiedAt(fileUri));
    if (storedEntry && modifiedAt <= Date.parse(storedEntry.createdAt)) return storedEntry;

    const durationMs = parseM4aDurationMs(await files.readBytes(fileUri));
    return {
      cardId,
      fileUri,
      durationMs: durationMs ?? storedEntry?.durationMs ?? 0,
      createdAt: new Date(modifiedAt).toISOString(),
    };
  } catch (error) {
    console.warn(error);
    // The epoch date makes the next start read the file again.
    return storedEntry ?? { cardId, fileUri, durationMs: 0, createdAt: new Date(0).toISOString() };
  }
}
