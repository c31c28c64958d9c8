import type { Problem } from '../../domain/problem';
import { buildCardLists } from '../../stores/library-store';
import type { AppContext } from '../app-context';
import { deleteRecordingsInQueue } from '../recordings/delete-recording';
import { runDeleteTask } from '../storage-task';
import { deleteCardPhotosInQueue } from './photo-files';
import { showCardInQueue } from './hide-card';

export function deleteCustomCard(context: AppContext, cardId: string): Promise<Problem | null> {
  return runDeleteTask(context, async () => {
    // The card is deleted once this write succeeds. The next start finishes a failed purge.
    await context.repositories.customCards.writeTombstone(cardId);
    context.stores.library.setState(({ customCards }) =>
      buildCardLists(customCards.filter((card) => card.id !== cardId)),
    );
    await purgeCustomCardInQueue(context, cardId).catch(console.warn);
  });
}

/** Removes everything stored for a card with a tombstone. */
export async function purgeCustomCardInQueue(context: AppContext, cardId: string): Promise<void> {
  await deleteRecordingsInQueue(context, [cardId]);
  await deleteCardPhotosInQueue(context, cardId);
  if (context.stores.library.getState().hiddenCardIds.has(cardId)) {
    await showCardInQueue(context, cardId);
  }
  await context.repositories.customCards.remove(cardId);
}
