import { getDeck } from '../data/decks';
import { getDeckTitle, type DeckId } from '../domain/deck';
import { useLanguage } from './use-settings';

/** Returns the function that gives a deck's title in the current language. */
export function useDeckTitles(): (deckId: DeckId) => string {
  const language = useLanguage();
  return (deckId) => getDeckTitle(getDeck(deckId), language);
}
