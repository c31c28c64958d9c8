import type { Deck } from '../../src/domain/deck';

export type DeckDefinition = Omit<Deck, 'coverImage'>;

export const DECK_DEFINITIONS: readonly DeckDefinition[] = [
  { id: 'alphabets', titleEn: 'Alphabets', titleEs: 'Abecedario', kind: 'fixed' },
  { id: 'numbers', titleEn: 'Numbers', titleEs: 'Números', kind: 'fixed' },
  { id: 'colors', titleEn: 'Colors', titleEs: 'Colores', kind: 'fixed' },
  { id: 'shapes', titleEn: 'Shapes', titleEs: 'Formas', kind: 'fixed' },
  { id: 'food', titleEn: 'Food', titleEs: 'Comida', kind: 'fixed' },
  { id: 'animals', titleEn: 'Animals', titleEs: 'Animales', kind: 'fixed' },
  { id: 'things', titleEn: 'Things', titleEs: 'Cosas', kind: 'fixed' },
  { id: 'dictionary', titleEn: 'Dictionary', titleEs: 'Diccionario', kind: 'sortedAll' },
  { id: 'shuffle', titleEn: 'Shuffle', titleEs: 'Sorpresa', kind: 'randomAll' },
];
