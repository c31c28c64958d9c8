import type { DeckId } from '../../src/domain/deck';
import type { Language } from '../../src/domain/language';
import type { PreviewDriver } from '../support/preview-driver';

/** Drives the preview through screens and states, and calls `inspect` with the name of each. */
export type Tour = (app: PreviewDriver, inspect: (name: string) => Promise<void>) => Promise<void>;

const DECK_TITLES = {
  alphabets: { en: 'Alphabets', es: 'Abecedario' },
  numbers: { en: 'Numbers', es: 'Números' },
  colors: { en: 'Colors', es: 'Colores' },
  shapes: { en: 'Shapes', es: 'Formas' },
  food: { en: 'Food', es: 'Comida' },
  animals: { en: 'Animals', es: 'Animales' },
  things: { en: 'Things', es: 'Cosas' },
  dictionary: { en: 'Dictionary', es: 'Diccionario' },
  shuffle: { en: 'Shuffle', es: 'Sorpresa' },
} satisfies Record<DeckId, Record<Language, string>>;

export function getDeckTitle(app: PreviewDriver, deckId: DeckId) {
  return DECK_TITLES[deckId][app.language];
}

/** Matches an accessible name that is `label`, with or without details after a comma. */
export function matchLabel(label: string) {
  return new RegExp(`^${label}(,|$)`);
}
