import type { Deck, DeckId } from '../domain/deck';
import { DECKS } from './generated/catalog';

/** `deckId` may come from a deep link. */
export function findDeck(deckId: string | undefined): Deck | undefined {
  return DECKS.find((deck) => deck.id === deckId);
}

export function getDeck(deckId: DeckId): Deck {
  const deck = findDeck(deckId);
  if (!deck) throw new Error(`Deck "${deckId}" is not in the catalog`);
  return deck;
}
