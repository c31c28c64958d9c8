import { describe, expect, it } from 'vitest';
import { normalizeWords, validateWords } from './custom-card';

describe('validateWords', () => {
  it('accepts a word in the other language only', () => {
    expect(validateWords({ wordEn: '', wordEs: 'abuela' }, 'en')).toEqual({ en: null, es: null });
  });

  it('reports two blank words on the field of the current language', () => {
    expect(validateWords({ wordEn: ' ', wordEs: '\u200B' }, 'es')).toEqual({
      en: null,
      es: 'empty',
    });
  });

  it.each(['a', 'e\u0301', '👵🏽', '👨‍👩‍👧', '🇲🇽', '❤️'])('counts %s as one character', (character) => {
    const validateRepeated = (count: number) =>
      validateWords({ wordEn: character.repeat(count), wordEs: '' }, 'en').en;
    expect([validateRepeated(30), validateRepeated(31)]).toEqual([null, 'tooLong']);
  });
});

it('trims, collapses spaces and composes accents', () => {
  expect(normalizeWords({ wordEn: '  Aunt \n Jo ', wordEs: 'ti\u0301a' })).toEqual({
    wordEn: 'Aunt Jo',
    wordEs: 'tía',
  });
});
