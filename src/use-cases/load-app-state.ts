import { buildCardLists } from '../stores/library-store';
import { buildRecordingState } from '../stores/recording-store';
import type { AppContext } from './app-context';
import { deleteSupersededPhotosInQueue } from './cards/photo-files';
import { purgeCustomCardInQueue } from './cards/delete-custom-card';
import { reconcileRecordingsInQueue } from './recordings/reconcile-recordings';

/** Loads what Home needs. It never rejects: a failed read leaves the default settings. */
export async function loadStartupState(context: AppContext): Promise<void> {
  const [settings] = await Promise.all([
    context.repositories.settings.read().catch(console.warn),
    context.services.audioOutput.configure().catch(console.warn),
  ]);
  if (settings) context.stores.settings.setState(settings);
}

/** Loads the family's data and repairs what an earlier run left unfinished. It never rejects. */
export function loadFamilyData(context: AppContext): Promise<void> {
  const { repositories, services, stores } = context;
  return context.storageQueue(async () => {
    const [recordings, hiddenCardIds, photoOverrides, customCards] = await Promise.all([
      repositories.recordingIndex.read().catch(console.warn),
      repositories.hiddenCardIds.read().catch(console.warn),
      repositories.photoOverrides.read().catch(console.warn),
      repositories.customCards.readAll().catch(console.warn),
      // Before `isLoaded`, because no screen can create a draft until then.
      services.files.deleteAllTemporaryFiles().catch(console.warn),
    ]);
    stores.recordings.setState(buildRecordingState(recordings ?? []));
    stores.library.setState({
      ...buildCardLists(customCards?.cards ?? []),
      hiddenCardIds: new Set(hiddenCardIds ?? []),
      photoOverrides: photoOverrides ?? {},
      unreadableCardCount: customCards?.unreadableCount ?? 0,
      isLoaded: true,
    });

    for (const cardId of customCards?.tombstoneIds ?? []) {
      await purgeCustomCardInQueue(context, cardId).catch(console.warn);
    }
    await reconcileRecordingsInQueue(context).catch(console.warn);
    await deleteSupersededPhotosInQueue(context).catch(console.warn);
  });
}
