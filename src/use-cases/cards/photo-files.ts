import { getCardIdFromPath, recoverDirectory, writeFileSafely } from '../../data/safe-file';
import {
  getPhotoPath,
  PHOTOS_DIRECTORY,
  type PhotoFile,
  type StoredPhoto,
} from '../../domain/photo';
import { createRandomId } from '../../domain/random-id';
import { findStoredPhoto } from '../../stores/library-store';
import type { AppContext } from '../app-context';

/** Writes the file, then has `commit` store the record. */
export function writePhotoInQueue(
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

export async function deleteCardPhotosInQueue(context: AppContext, cardId: string): Promise<void> {
  const { files } = context.services;
  for (const path of await files.listFiles(PHOTOS_DIRECTORY)) {
    if (getCardIdFromPath(path) === cardId) await files.deleteFile(path);
  }
}

/**
 * Deletes a photo only if a valid record gives its card another photo that exists. A photo with no
 * record is kept, because the record may be damaged.
 */
export async function deleteSupersededPhotosInQueue(context: AppContext): Promise<void> {
  const { files } = context.services;
  const library = context.stores.library.getState();
  const paths = new Set((await recoverDirectory(files, PHOTOS_DIRECTORY)).paths);
  for (const path of paths) {
    const card = library.cardsById.get(getCardIdFromPath(path));
    const photo = card && findStoredPhoto(library, card);
    if (photo && photo.path !== path && paths.has(photo.path)) await files.deleteFile(path);
  }
}
