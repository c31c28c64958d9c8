import { expect, it } from 'vitest';
import { spellNumber } from './number-words';

it.each([
  [3, 'three', 'tres'],
  [16, 'sixteen', 'dieciséis'],
  [20, 'twenty', 'veinte'],
  [22, 'twenty-two', 'veintidós'],
  [40, 'forty', 'cuarenta'],
  [89, 'eighty-nine', 'ochenta y nueve'],
])('spells %i', (value, english, spanish) => {
  expect([spellNumber(value, 'en'), spellNumber(value, 'es')]).toEqual([english, spanish]);
});
