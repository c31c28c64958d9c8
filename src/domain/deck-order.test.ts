import { describe, expect, it } from 'vitest';
import type { Deck } from './deck';
import { buildDeckOrder, canHideCard, wrapIndex } from './deck-order';
import type { LibraryCard } from './library-card';

const DICTIONARY = { id: 'dictionary', kind: 'sortedAll' } as Deck;
const SHUFFLE = { id: 'shuffle', kind: 'randomAll' } as Deck;
const FOOD = { id: 'food', kind: 'fixed' } as Deck;

function createCard(word: string, fields = {}) {
  const card = { id: word, deckId: 'food', wordEn: word, wordEs: word, letter: null, ...fields };
  return card as LibraryCard;
}

function createCollection(cards: LibraryCard[], hiddenCardIds: string[] = []) {
  return { cards, hiddenCardIds: new Set(hiddenCardIds) };
}

function sortInSpanish(words: string[]) {
  return buildDeckOrder(DICTIONARY, createCollection(words.map((word) => createCard(word))), 'es');
}

describe('buildDeckOrder', () => {
  it('sorts ñ after n in Spanish', () => {
    expect(sortInSpanish(['oso', 'ñandú', 'nube'])).toEqual(['nube', 'ñandú', 'oso']);
  });

  it('ignores accents and case at the first level', () => {
    expect(sortInSpanish(['avión', 'Bruno', 'árbol', 'araña'])).toEqual([
      'araña',
      'árbol',
      'avión',
      'Bruno',
    ]);
  });

  it('leaves letters and numbers out of the Dictionary', () => {
    const cards = ['alphabets', 'numbers', 'colors'].map((deckId) =>
      createCard(deckId, { deckId }),
    );
    expect(buildDeckOrder(DICTIONARY, createCollection(cards), 'en')).toEqual(['colors']);
  });

  it('produces every permutation about equally often when shuffling', () => {
    const collection = createCollection(['a', 'b', 'c'].map((word) => createCard(word)));
    const counts = new Map<string, number>();
    for (let run = 0; run < 60_000; run += 1) {
      const order = buildDeckOrder(SHUFFLE, collection, 'en').join('');
      counts.set(order, (counts.get(order) ?? 0) + 1);
    }
    // The standard deviation is 91. A naive shuffle is off by 1,111.
    expect([...counts.values()].map((count) => Math.abs(count - 10_000) < 700)).toEqual(
      Array(6).fill(true),
    );
  });

  it('shows the first card when every card of a deck is hidden', () => {
    const collection = createCollection([createCard('a'), createCard('b')], ['a', 'b']);
    expect(buildDeckOrder(FOOD, collection, 'en')).toEqual(['a']);
  });
});

it('refuses to hide the last letter of the English alphabet while only Ñ would remain', () => {
  const deckId = 'alphabets';
  const letterA = createCard('A', { deckId, letter: 'A', hintWordEn: 'ant', hintWordEs: 'ala' });
  const letterEnye = createCard('Ñ', { deckId, letter: 'Ñ', hintWordEn: null, hintWordEs: 'piña' });
  expect(canHideCard(letterA, createCollection([letterA, letterEnye]))).toBe(false);
});

it.each([
  [-1, 9],
  [10, 0],
  [-21, 9],
])('wraps the index %i to %i in ten cards', (index, expected) => {
  expect(wrapIndex(index, 10)).toBe(expected);
});
