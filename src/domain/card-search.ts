import { isCustomCard, type LibraryCard } from './library-card';

export interface SearchEntry {
  card: LibraryCard;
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

export function buildSearchIndex(cards: readonly LibraryCard[]): SearchEntry[] {
  return cards.map((card) => ({ card, terms: listTerms(card).map(normalizeSearchText) }));
}

/** Returns the cards that match in either language: exact matches, then prefixes, then the rest. */
export function searchCards(index: readonly SearchEntry[], query: string): LibraryCard[] {
  const text = normalizeSearchText(query);
  const matches = index.filter((entry) => entry.terms.some((term) => term.includes(text)));
  const getRank = ({ terms }: SearchEntry): number => {
    if (terms.includes(text)) return 0;
    return terms.some((term) => term.startsWith(text)) ? 1 : 2;
  };
  return [0, 1, 2].flatMap((rank) =>
    matches.filter((entry) => getRank(entry) === rank).map((entry) => entry.card),
  );
}

function listTerms(card: LibraryCard): string[] {
  const words = [card.wordEn, card.wordEs];
  return isCustomCard(card) || card.value === null ? words : [...words, String(card.value)];
}
