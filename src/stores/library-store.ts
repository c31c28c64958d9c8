import { createStore, type StoreApi } from 'zustand/vanilla';
import { CARDS } from '../data/generated/catalog';
import type { CustomCard } from '../domain/custom-card';
import type { CardCollection } from '../domain/deck-order';
import { isCustomCard, type LibraryCard } from '../domain/library-card';
import type { StoredPhoto } from '../domain/photo';

interface CardLists {
  /** Newest first. */
  customCards: readonly CustomCard[];
  cards: readonly LibraryCard[];
  cardsById: ReadonlyMap<string, LibraryCard>;
}

/** The built-in cards and the family's changes to them. */
export interface LibraryState extends CardLists, CardCollection {
  isLoaded: boolean;
  photoOverrides: Readonly<Record<string, StoredPhoto>>;
  unreadableCardCount: number;
}

export function buildCardLists(customCards: readonly CustomCard[]): CardLists {
  const cards = [...customCards, ...CARDS];
  return { customCards, cards, cardsById: new Map(cards.map((card) => [card.id, card])) };
}

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>(() => ({
    ...buildCardLists([]),
    isLoaded: false,
    hiddenCardIds: new Set(),
    photoOverrides: {},
    unreadableCardCount: 0,
  }));
}

/** Returns the photo of a custom card, or the override of a built-in card. */
export function findStoredPhoto(library: LibraryState, card: LibraryCard): StoredPhoto | undefined {
  return isCustomCard(card) ? card.photo : library.photoOverrides[card.id];
}
