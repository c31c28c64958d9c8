import { expect, it } from 'vitest';
import { calculateWordFontSize } from './word-fit';

const BOX = { width: 300, height: 200, maxFontSize: 70 };

it('gives a short word the maximum size', () => {
  expect(calculateWordFontSize('dog', BOX)).toBe(70);
});

it('shrinks a long word instead of splitting it', () => {
  expect(calculateWordFontSize('a'.repeat(20), BOX)).toBe(25);
});

it('sizes a long phrase for two lines', () => {
  expect(calculateWordFontSize('aaaaaaaaaa aaaaaaaaaa', BOX)).toBe(50);
});

it('keeps a phrase on one line in a low box', () => {
  expect(calculateWordFontSize('aaaaaaaaaa aaaaaaaaaa', { ...BOX, height: 40 })).toBe(24);
});
