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
  const { paths, recoveredPaths } = await recoverDirectory(services.files, RECORDINGS_DIRECTORY);
  const storedEntries = await repositories.recordingIndex.read().catch(console.warn);
  const stored = buildRecordingState(storedEntries ?? []).recordings;
  const { cardsById } = stores.library.getState();

  const entries: VoiceRecording[] = [];
  for (const path of paths) {
    const cardId = getCardIdFromPath(path);
    const storedEntry = stored.get(cardId);
    const isKnownCard = cardsById.has(cardId) || storedEntry !== undefined;
    if (path !== getRecordingPath(cardId) || !isKnownCard) continue;
    const isCurrent = storedEntry && storedEntry.durationMs > 0 && !recoveredPaths.has(path);
    entries.push(isCurrent ? storedEntry : await readEntry(services.files, cardId));
  }
  stores.recordings.setState(buildRecordingState(entries));

  const hasChanged =
    entries.length !== stored.size || entries.some((entry) => entry !== stored.get(entry.cardId));
  if (storedEntries && hasChanged) await repositories.recordingIndex.update(() => entries);
}

/** A failed read still gives an entry, with a duration of 0, which the next start reads again. */
async function readEntry(files: FileStore, cardId: string): Promise<VoiceRecording> {
  const fileUri = getRecordingPath(cardId);
  const modifiedAt = await files.getModifiedAt(fileUri).catch(() => Date.now());
  const durationMs = await files.readBytes(fileUri).then(parseM4aDurationMs, () => null);
  return {
    cardId,
    fileUri,
    durationMs: durationMs ?? 0,
    createdAt: new Date(modifiedAt).toISOString(),
  };
}
