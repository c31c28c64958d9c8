import type { Card } from './card';
import type { CardWords, CustomCard } from './custom-card';
import type { Language } from './language';

/** Any card that a deck can show: built-in or custom. */
export type LibraryCard = Card | CustomCard;

export function isCustomCard(card: LibraryCard): card is CustomCard {
  return 'photo' in card;
}

/** A custom card with one word shows that word in both languages. */
export function getCardWord(card: CardWords, language: Language): string {
  return language === 'es' ? card.wordEs || card.wordEn : card.wordEn || card.wordEs;
}

export function getCardLetter(card: LibraryCard): string | null {
  return isCustomCard(card) ? null : card.letter;
}

export function getHintWord(card: LibraryCard, language: Language): string | null {
  if (isCustomCard(card)) return null;
  return language === 'es' ? card.hintWordEs : card.hintWordEn;
}

export function getBuiltInImage(card: Card, language: Language): number {
  return (language === 'es' ? card.hintImageEs : card.hintImageEn) ?? card.imageAsset;
}

/** Returns false for a letter that the alphabet of `language` lacks. */
export function isCardInLanguage(card: LibraryCard, language: Language): boolean {
  return getCardLetter(card) === null || getHintWord(card, language) !== null;
}
