import type { Language } from './language';
import { getCardWord, isCustomCard, type LibraryCard } from './library-card';

export interface SearchEntry {
  card: LibraryCard;
  /** The word that the grid shows. */
  shownTerm: string;
  terms: string[];
}

/** Removes case, accents, apostrophe styles and surplus spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function buildSearchIndex(cards: readonly LibraryCard[], language: Language): SearchEntry[] {
  return cards.map((card) => ({
    card,
    shownTerm: normalizeSearchText(getCardWord(card, language)),
    terms: listTerms(card).map(normalizeSearchText),
  }));
}

/** Returns the cards that match in either language, best match first. */
export function searchCards(index: readonly SearchEntry[], query: string): LibraryCard[] {
  const text = normalizeSearchText(query);
  return index
    .filter((entry) => entry.terms.some((term) => term.includes(text)))
    .map((entry) => ({ card: entry.card, rank: rankMatch(entry, text) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ card }) => card);
}

function rankMatch({ shownTerm, terms }: SearchEntry, text: string): number {
  if (terms.includes(text)) return 0;
  if (shownTerm.startsWith(text)) return 1;
  return shownTerm.includes(text) ? 2 : 3;
}

function listTerms(card: LibraryCard): string[] {
  const words = [card.wordEn, card.wordEs];
  return isCustomCard(card) || card.value === null ? words : [...words, String(card.value)];
}
