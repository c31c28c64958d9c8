import { expect, it } from 'vitest';
import type { LibraryCard } from './library-card';
import { listWordSuggestions } from './word-suggestions';

function listSuggestedWords(wordEn: string, wordEs: string) {
  return listWordSuggestions([{ wordEn, wordEs } as LibraryCard]).map((word) => word.wordEn);
}

it.each([
  ['grandma', ''],
  ['', 'Abuela'],
])('leaves out a word that a card has as "%s" or "%s"', (wordEn, wordEs) => {
  expect(listSuggestedWords(wordEn, wordEs)).not.toContain('Grandma');
});

it('still suggests "papá" beside a card for "papa"', () => {
  expect(listSuggestedWords('potato', 'papa')).toContain('Daddy');
});
