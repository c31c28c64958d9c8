import { splitCharacters } from './characters';
import type { FixedDeckId } from './deck';
import type { Language } from './language';
import type { PhotoFile, StoredPhoto } from './photo';
import type { DraftRecording } from './recording';

export const MAX_CUSTOM_CARD_COUNT = 500;
export const MAX_WORD_LENGTH = 30;

/** The decks that accept custom cards and photo overrides. */
export const CUSTOMIZABLE_DECK_IDS = ['food', 'animals', 'things'] as const;

export type CustomizableDeckId = (typeof CUSTOMIZABLE_DECK_IDS)[number];

/** At least one word is not empty. */
export interface CardWords {
  wordEn: string;
  wordEs: string;
}

export interface CustomCard extends CardWords {
  id: string;
  deckId: CustomizableDeckId;
  photo: StoredPhoto;
  /** ISO 8601. */
  createdAt: string;
}

/** The contents of the "Add a card" form. */
export interface DraftCustomCard extends CardWords {
  deckId: CustomizableDeckId;
  photo: PhotoFile | null;
  recording: DraftRecording | null;
}

export type WordError = 'empty' | 'tooLong';

export type WordErrors = Record<Language, WordError | null>;

export const EMPTY_DRAFT_CUSTOM_CARD: DraftCustomCard = {
  deckId: 'things',
  wordEn: '',
  wordEs: '',
  photo: null,
  recording: null,
};

export function isCustomizableDeck(deckId: FixedDeckId): boolean {
  return CUSTOMIZABLE_DECK_IDS.some((id) => id === deckId);
}

export function normalizeWords({ wordEn, wordEs }: CardWords): CardWords {
  return { wordEn: normalizeWord(wordEn), wordEs: normalizeWord(wordEs) };
}

/** Either word may be empty, but not both. That error is reported on the `language` field. */
export function validateWords(words: CardWords, language: Language): WordErrors {
  const { wordEn, wordEs } = normalizeWords(words);
  const errors: WordErrors = { en: validateLength(wordEn), es: validateLength(wordEs) };
  return wordEn === '' && wordEs === '' ? { ...errors, [language]: 'empty' } : errors;
}

export function hasWordError(errors: WordErrors): boolean {
  return errors.en !== null || errors.es !== null;
}

function normalizeWord(word: string): string {
  return word
    .normalize('NFC')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();
}

function validateLength(word: string): WordError | null {
  return splitCharacters(word).length > MAX_WORD_LENGTH ? 'tooLong' : null;
}
