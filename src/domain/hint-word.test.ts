import { expect, it } from 'vitest';
import { splitHintWord } from './hint-word';

it.each([
  ['balloon', 'B', ['', 'b', 'alloon']],
  ['fox', 'X', ['fo', 'x', '']],
  ['árbol', 'A', ['', 'á', 'rbol']],
  ['montaña', 'Ñ', ['monta', 'ñ', 'a']],
  ['ñandú', 'N', ['ña', 'n', 'dú']],
])('splits "%s" at %s', (word, letter, expected) => {
  expect(Object.values(splitHintWord(word, letter))).toEqual(expected);
});
