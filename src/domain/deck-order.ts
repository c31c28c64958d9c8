import type { Deck, FixedDeckId } from './deck';
import { LANGUAGES, type Language } from './language';
import { getCardWord, isCardInLanguage, type LibraryCard } from './library-card';

export interface CardCollection {
  /** Custom cards first, then the built-in cards in deck order. */
  cards: readonly LibraryCard[];
  hiddenCardIds: ReadonlySet<string>;
}

// Constructing a collator is slow on Hermes, so each is created once.
const COLLATORS: Record<Language, Intl.Collator> = {
  en: new Intl.Collator('en'),
  es: new Intl.Collator('es'),
};

/** Returns the card ids that the viewer steps through. The result is never empty. */
export function buildDeckOrder(
  deck: Deck,
  collection: CardCollection,
  language: Language,
): string[] {
  const cards = collection.cards.filter(
    (card) => isCardInDeck(card, deck) && isCardInLanguage(card, language),
  );
  const visibleCards = cards.filter((card) => !collection.hiddenCardIds.has(card.id));
  // Every card is hidden if the last visible one was a custom card that has since been deleted.
  const shownCards = visibleCards.length > 0 ? visibleCards : cards.slice(0, 1);

  if (deck.kind === 'sortedAll') return sortByWord(shownCards, language).map((card) => card.id);
  const cardIds = shownCards.map((card) => card.id);
  return deck.kind === 'randomAll' ? shuffleItems(cardIds) : cardIds;
}

export function listVisibleCards(
  deckId: FixedDeckId,
  collection: CardCollection,
  language: Language,
): LibraryCard[] {
  return collection.cards.filter(
    (card) =>
      card.deckId === deckId &&
      isCardInLanguage(card, language) &&
      !collection.hiddenCardIds.has(card.id),
  );
}

/** Returns whether the deck of `card` would keep a visible card in every language. */
export function canHideCard(card: LibraryCard, collection: CardCollection): boolean {
  return LANGUAGES.every((language) =>
    listVisibleCards(card.deckId, collection, language).some((other) => other.id !== card.id),
  );
}

/** Maps any integer, negative included, into `[0, length)`. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

function isCardInDeck(card: LibraryCard, deck: Deck): boolean {
  if (deck.kind === 'fixed') return card.deckId === deck.id;
  return card.deckId !== 'alphabets' && card.deckId !== 'numbers';
}

function sortByWord(cards: readonly LibraryCard[], language: Language): LibraryCard[] {
  const collator = COLLATORS[language];
  return [...cards].sort((first, second) =>
    collator.compare(getCardWord(first, language), getCardWord(second, language)),
  );
}

/** Fisher–Yates shuffle. */
function shuffleItems<Item>(items: readonly Item[]): Item[] {
  const result = [...items];
  for (let index = result.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(Math.random() * (index + 1));
    [result[index], result[swapIndex]] = [result[swapIndex] as Item, result[index] as Item];
  }
  return result;
}
