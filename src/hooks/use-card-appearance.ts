import type { FixedDeckId } from '../domain/deck';
import {
  getBuiltInImage,
  getCardWord,
  isCustomCard,
  type LibraryCard,
} from '../domain/library-card';
import type { PhotoFile } from '../domain/photo';
import { findStoredPhoto } from '../stores/library-store';
import { useAppContext } from './use-app-context';
import { useLibrary } from './use-library';
import { useLanguage } from './use-settings';

export interface CardAppearance {
  deckId: FixedDeckId;
  word: string;
  /** The photo of a custom card, or the override of a built-in card. */
  familyPhoto: PhotoFile | null;
  builtInImage: number | null;
}

export function useCardAppearance(card: LibraryCard): CardAppearance {
  const { files } = useAppContext().services;
  const language = useLanguage();
  const photo = useLibrary((library) => findStoredPhoto(library, card));
  return {
    deckId: card.deckId,
    word: getCardWord(card, language),
    familyPhoto: photo
      ? { uri: files.resolveUri(photo.path), width: photo.width, height: photo.height }
      : null,
    builtInImage: isCustomCard(card) ? null : getBuiltInImage(card, language),
  };
}
