import { expect, it } from 'vitest';
import { buildSearchIndex, searchCards } from './card-search';
import type { LibraryCard } from './library-card';

const INDEX = buildSearchIndex(
  [
    { wordEn: 'meat', wordEs: 'carne', value: null },
    { wordEn: 'race car', wordEs: 'auto de carreras', value: null },
    { wordEn: 'carrot', wordEs: 'zanahoria', value: null },
    { wordEn: 'car', wordEs: 'auto', value: null },
    { wordEn: 'pineapple', wordEs: 'piña', value: null },
    { wordEn: 'Jo’s cup (red)', wordEs: '', value: null },
    { wordEn: 'five', wordEs: 'cinco', value: 5 },
  ] as LibraryCard[],
  'en',
);

const searchWords = (query: string) => searchCards(INDEX, query).map((card) => card.wordEn);

it('ranks an exact match, then the shown words, then the other language', () => {
  expect(searchWords('car')).toEqual(['car', 'carrot', 'race car', 'meat']);
});

it.each([
  [' PINA ', 'pineapple'],
  ['pin\u0303a', 'pineapple'],
  ['race   car', 'race car'],
  ["jo's", 'Jo’s cup (red)'],
  ['(', 'Jo’s cup (red)'],
  ['5', 'five'],
])('finds "%s"', (query, expectedWord) => {
  expect(searchWords(query)).toEqual([expectedWord]);
});
