import { canHideCard } from '../../domain/deck-order';
import type { LibraryCard } from '../../domain/library-card';
import type { Problem } from '../../domain/problem';
import type { AppContext } from '../app-context';
import { runSaveTask } from '../storage-task';

export async function hideCard(context: AppContext, card: LibraryCard): Promise<Problem | null> {
  if (!canHideCard(card, context.stores.library.getState())) return 'lastVisibleCard';
  return runSaveTask(context, () =>
    updateHiddenCardIds(context, (cardIds) => [...new Set([...cardIds, card.id])]),
  );
}

export function showCard(context: AppContext, cardId: string): Promise<Problem | null> {
  return runSaveTask(context, () => showCardInQueue(context, cardId));
}

export function showAllCards(context: AppContext): Promise<Problem | null> {
  return runSaveTask(context, () => updateHiddenCardIds(context, () => []));
}

export function showCardInQueue(context: AppContext, cardId: string): Promise<void> {
  return updateHiddenCardIds(context, (cardIds) => cardIds.filter((id) => id !== cardId));
}

async function updateHiddenCardIds(
  context: AppContext,
  change: (cardIds: string[]) => string[],
): Promise<void> {
  const cardIds = await context.repositories.hiddenCardIds.update(change);
  context.stores.library.setState({ hiddenCardIds: new Set(cardIds) });
}
