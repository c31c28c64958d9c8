import type { DeckId } from '../../src/domain/deck';
import type { Language } from '../../src/domain/language';

/** The builder owns these directories, and deletes any file in them that it did not plan. */
export const OUTPUT_DIRECTORIES = [
  'assets/cards',
  'assets/covers',
  'assets/sounds',
  'assets/voices',
];

export function getPhotoPath(cardId: string, hintLanguage?: Language): string {
  return `assets/cards/${cardId}${hintLanguage ? `-${hintLanguage}` : ''}.webp`;
}

export function getCoverPath(deckId: DeckId): string {
  return `assets/covers/${deckId}.webp`;
}

export function getSoundPath(soundId: string): string {
  return `assets/sounds/${soundId}.m4a`;
}

export function getVoicePath(cardId: string, language: Language): string {
  return `assets/voices/${language}/${cardId}.m4a`;
}
