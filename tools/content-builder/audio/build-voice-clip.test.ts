import { describe, expect, it } from 'vitest';

import { resolveUtterance } from './build-voice-clip';
import { transcribeSpanish } from './spanish-phonemes';

describe('resolveUtterance', () => {
  it("leaves an English word to Festival's lexicon", () => {
    expect(resolveUtterance({ text: 'dog' }, 'en')).toBe('dog');
  });

  it('says the name of the English letter A, not the article', () => {
    expect(resolveUtterance({ text: 'A', isLetter: true }, 'en')).toEqual([
      [{ phones: ['ey'], isStressed: true }],
    ]);
  });

  it('says the name of a Spanish letter', () => {
    expect(resolveUtterance({ text: 'Ñ', isLetter: true }, 'es')).toEqual(transcribeSpanish('eñe'));
  });

  it("prefers a card's override to the letter's default name", () => {
    const part = { text: 'Y', isLetter: true, pronunciation: 'i griega' };
    expect(resolveUtterance(part, 'es')).toEqual(transcribeSpanish('i griega'));
  });

  it.each([
    ['en', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
    ['es', 'ABCDEFGHIJKLMNÑOPQRSTUVWXYZ'],
  ] as const)('has a distinct name for each letter in "%s"', (language, alphabet) => {
    const names = [...alphabet].map((text) =>
      JSON.stringify(resolveUtterance({ text, isLetter: true }, language)),
    );
    expect(new Set(names).size).toBe(alphabet.length);
  });

  it('rejects a letter that the language lacks', () => {
    expect(() => resolveUtterance({ text: 'Ñ', isLetter: true }, 'en')).toThrow('not a letter');
  });
});
