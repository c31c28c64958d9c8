import type { Language } from './language';

export const FIXED_DECK_IDS = [
  'alphabets',
  'numbers',
  'colors',
  'shapes',
  'food',
  'animals',
  'things',
] as const;

export type FixedDeckId = (typeof FIXED_DECK_IDS)[number];

export type DeckId = FixedDeckId | 'dictionary' | 'shuffle';

export interface Deck {
  id: DeckId;
  titleEn: string;
  titleEs: string;
  coverImage: number;
  kind: 'fixed' | 'sortedAll' | 'randomAll';
}

export function getDeckTitle(deck: Deck, language: Language): string {
  return language === 'es' ? deck.titleEs : deck.titleEn;
}
