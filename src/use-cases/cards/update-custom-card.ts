import { normalizeWords, type CardWords, type CustomCard } from '../../domain/custom-card';
import type { Problem } from '../../domain/problem';
import { buildCardLists } from '../../stores/library-store';
import type { AppContext } from '../app-context';
import { runSaveTask } from '../storage-task';

export type CustomCardDetails = CardWords & Pick<CustomCard, 'deckId'>;

/** `details` has passed `validateWords`. */
export function editCustomCard(
  context: AppContext,
  cardId: string,
  details: CustomCardDetails,
): Promise<Problem | null> {
  return runSaveTask(context, () =>
    updateCustomCardInQueue(context, cardId, {
      ...normalizeWords(details),
      deckId: details.deckId,
    }),
  );
}

export async function updateCustomCardInQueue(
  context: AppContext,
  cardId: string,
  change: Partial<CustomCard>,
): Promise<void> {
  const { customCards } = context.stores.library.getState();
  const card = customCards.find(({ id }) => id === cardId);
  if (!card) throw new Error(`Custom card "${cardId}" does not exist`);

  const updatedCard = { ...card, ...change };
  await context.repositories.customCards.write(updatedCard);
  context.stores.library.setState(
    buildCardLists(customCards.map((other) => (other === card ? updatedCard : other))),
  );
}
