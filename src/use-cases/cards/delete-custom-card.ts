import type { Problem } from '../../domain/problem';
import { buildCardLists } from '../../stores/library-store';
import type { AppContext } from '../app-context';
import { removeRecordings } from '../recordings/delete-recording';
import { runDeleteTask } from '../storage-task';
import { deleteCardPhotos } from './card-photos';
import { removeHiddenCardId } from './hide-card';

export function deleteCustomCard(context: AppContext, cardId: string): Promise<Problem | null> {
  return runDeleteTask(context, async () => {
    // The card is deleted once this write succeeds. The next start finishes a failed purge.
    await context.repositories.customCards.writeTombstone(cardId);
    context.stores.library.setState(({ customCards }) =>
      buildCardLists(customCards.filter((card) => card.id !== cardId)),
    );
    await purgeCustomCard(context, cardId).catch(console.warn);
  });
}

/** Removes everything stored for a card with a tombstone. The caller holds the storage queue. */
export async function purgeCustomCard(context: AppContext, cardId: string): Promise<void> {
  await removeRecordings(context, [cardId]);
  await deleteCardPhotos(context, cardId);
  if (context.stores.library.getState().hiddenCardIds.has(cardId)) {
    await removeHiddenCardId(context, cardId);
  }
  await context.repositories.customCards.remove(cardId);
}
