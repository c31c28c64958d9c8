import { useMemo, useState } from 'react';
import { buildSearchIndex, searchCards } from '../domain/card-search';
import type { FixedDeckId } from '../domain/deck';
import { isCardInLanguage, type LibraryCard } from '../domain/library-card';
import { useLibrary } from './use-library';
import { useLanguage } from './use-settings';

export interface CardBrowser {
  query: string;
  deckId: FixedDeckId;
  isSearching: boolean;
  /** The matches in every deck while searching, otherwise the cards of `deckId`. */
  cards: LibraryCard[];
  setQuery: (query: string) => void;
  setDeckId: (deckId: FixedDeckId) => void;
}

export function useCardBrowser(): CardBrowser {
  const libraryCards = useLibrary((library) => library.cards);
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [deckId, setDeckId] = useState<FixedDeckId>('animals');
  const isSearching = query.trim() !== '';

  const allCards = useMemo(
    () => libraryCards.filter((card) => isCardInLanguage(card, language)),
    [language, libraryCards],
  );
  const searchIndex = useMemo(() => buildSearchIndex(allCards, language), [allCards, language]);
  const cards = useMemo(
    () =>
      isSearching
        ? searchCards(searchIndex, query)
        : allCards.filter((card) => card.deckId === deckId),
    [allCards, deckId, isSearching, query, searchIndex],
  );
  return { query, deckId, isSearching, cards, setQuery, setDeckId };
}
