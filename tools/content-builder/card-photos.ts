import { type Language, LANGUAGES } from '../../src/domain/language';
import { describeCardField } from './error-message';
import type { CardEntry } from './load-deck';
import type { Photo } from './schema/photo';

export interface CardPhoto {
  card: CardEntry;
  photo: Photo;
  /** The card's field that declares the photo, for error messages. */
  field: string;
  /** Set on a letter's hint, which differs by language. */
  language?: Language;
  /** The hint word, on a letter's hint. */
  hintWord?: string;
}

/** Lists a card's photo, or a letter's hint photos. `findCard` resolves `photoOf`. */
export function listCardPhotos(
  card: CardEntry,
  findCard: (cardId: string) => CardEntry | undefined,
): CardPhoto[] {
  if ('photo' in card) return [{ card, photo: card.photo, field: 'photo' }];

  return LANGUAGES.flatMap((language) => {
    const hint = card.hint[language];
    if (!hint) return [];
    const field = `hint.${language}.${hint.photo ? 'photo' : 'photoOf'}`;
    const owner = hint.photoOf === undefined ? undefined : findCard(hint.photoOf);
    const photo = owner && 'photo' in owner ? owner.photo : hint.photo;
    if (!photo) {
      throw new Error(
        `${describeCardField(card.id, field)}: no card "${String(hint.photoOf)}" has a photo`,
      );
    }
    return [{ card, photo, field, language, hintWord: hint.word }];
  });
}
