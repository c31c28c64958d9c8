import { getCardIdFromPath, recoverDirectory, writeFileSafely } from '../../data/safe-file';
import { isCustomCard, type LibraryCard } from '../../domain/library-card';
import {
  getPhotoPath,
  PHOTOS_DIRECTORY,
  type PhotoFile,
  type StoredPhoto,
} from '../../domain/photo';
import type { Problem } from '../../domain/problem';
import { createRandomId } from '../../domain/random-id';
import type { LibraryState } from '../../stores/library-store';
import type { AppContext } from '../app-context';
import { diagnoseFailure, discardDraft, runDeleteTask, runSaveTask } from '../storage-task';
import { updateCustomCard } from './update-custom-card';

/** Returns the photo of a custom card, or the override of a built-in card. */
export function findStoredPhoto(library: LibraryState, card: LibraryCard): StoredPhoto | undefined {
  return isCustomCard(card) ? card.photo : library.photoOverrides[card.id];
}

/** Opens the picker and passes the photo to `acceptPhoto`. A cancelled pick changes nothing. */
export function pickPhoto(
  context: AppContext,
  acceptPhoto: (photo: PhotoFile) => Promise<Problem | null> | null,
): Promise<Problem | null> {
  return context.services.photoPicker.pickPhoto().then(
    (photo) => photo && acceptPhoto(photo),
    (error: unknown) => diagnoseFailure(context, error, 'photoUnreadable'),
  );
}

export function changeCardPhoto(context: AppContext, card: LibraryCard): Promise<Problem | null> {
  return pickPhoto(context, async (draft) => {
    const problem = await runSaveTask(context, async () => {
      await writePhoto(context, { cardId: card.id, draft }, (photo) =>
        isCustomCard(card)
          ? updateCustomCard(context, card.id, { photo })
          : updatePhotoOverrides(context, (overrides) => ({ ...overrides, [card.id]: photo })),
      );
      await deleteSupersededPhotos(context).catch(console.warn);
    });
    discardDraft(context, draft);
    return problem;
  });
}

export function restoreOriginalPhoto(context: AppContext, cardId: string): Promise<Problem | null> {
  return runDeleteTask(context, async () => {
    await updatePhotoOverrides(context, (overrides) =>
      Object.fromEntries(Object.entries(overrides).filter(([id]) => id !== cardId)),
    );
    await deleteCardPhotos(context, cardId).catch(console.warn);
  });
}

/** Writes the file, then has `commit` store the record. The caller holds the storage queue. */
export function writePhoto(
  context: AppContext,
  { cardId, draft }: { cardId: string; draft: PhotoFile },
  commit: (photo: StoredPhoto) => Promise<void>,
): Promise<void> {
  const path = getPhotoPath(cardId, createRandomId());
  return writeFileSafely(context.services.files, {
    sourceUri: draft.uri,
    path,
    commit: () => commit({ path, width: draft.width, height: draft.height }),
  });
}

export async function deleteCardPhotos(context: AppContext, cardId: string): Promise<void> {
  const { files } = context.services;
  for (const path of await files.listFiles(PHOTOS_DIRECTORY)) {
    if (getCardIdFromPath(path) === cardId) await files.deleteFile(path);
  }
}

/**
 * Deletes a photo only if a valid record gives its card another photo that exists. A photo with no
 * record is kept, because the record may be damaged. The caller holds the storage queue.
 */
export async function deleteSupersededPhotos(context: AppContext): Promise<void> {
  const { files } = context.services;
  const library = context.stores.library.getState();
  const paths = new Set(await recoverDirectory(files, PHOTOS_DIRECTORY));
  for (const path of paths) {
    const card = library.cardsById.get(getCardIdFromPath(path));
    const photo = card && findStoredPhoto(library, card);
    if (photo && photo.path !== path && paths.has(photo.path)) await files.deleteFile(path);
  }
}

async function updatePhotoOverrides(
  context: AppContext,
  change: (overrides: Record<string, StoredPhoto>) => Record<string, StoredPhoto>,
): Promise<void> {
  const photoOverrides = await context.repositories.photoOverrides.update(change);
  context.stores.library.setState({ photoOverrides });
}
