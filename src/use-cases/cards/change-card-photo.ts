import { isCustomCard, type LibraryCard } from '../../domain/library-card';
import type { StoredPhoto } from '../../domain/photo';
import type { Problem } from '../../domain/problem';
import type { AppContext } from '../app-context';
import { deleteDraftFile } from '../delete-draft-file';
import { runDeleteTask, runSaveTask } from '../storage-task';
import {
  deleteCardPhotosInQueue,
  deleteSupersededPhotosInQueue,
  writePhotoInQueue,
} from './photo-files';
import { pickPhoto } from './pick-photo';
import { updateCustomCardInQueue } from './update-custom-card';

export async function changeCardPhoto(
  context: AppContext,
  card: LibraryCard,
): Promise<Problem | null> {
  const { photo: draft, problem: pickProblem } = await pickPhoto(context);
  if (!draft) return pickProblem;

  const problem = await runSaveTask(context, async () => {
    await writePhotoInQueue(context, { cardId: card.id, draft }, (photo) =>
      isCustomCard(card)
        ? updateCustomCardInQueue(context, card.id, { photo })
        : updatePhotoOverrides(context, (overrides) => ({ ...overrides, [card.id]: photo })),
    );
    await deleteSupersededPhotosInQueue(context).catch(console.warn);
  });
  deleteDraftFile(context, draft);
  return problem;
}

export function restoreOriginalPhoto(context: AppContext, cardId: string): Promise<Problem | null> {
  return runDeleteTask(context, async () => {
    await updatePhotoOverrides(context, (overrides) =>
      Object.fromEntries(Object.entries(overrides).filter(([id]) => id !== cardId)),
    );
    await deleteCardPhotosInQueue(context, cardId).catch(console.warn);
  });
}

async function updatePhotoOverrides(
  context: AppContext,
  change: (overrides: Record<string, StoredPhoto>) => Record<string, StoredPhoto>,
): Promise<void> {
  const photoOverrides = await context.repositories.photoOverrides.update(change);
  context.stores.library.setState({ photoOverrides });
}
