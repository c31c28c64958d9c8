import { describe, expect, it } from 'vitest';

import { listReferencePhonemes } from './reference-phonemes';

const DICTIONARY = new Map([
  ['white', ['W AY T', 'HH W AY T']],
  ['cat', ['K AE T']],
]);

describe('listReferencePhonemes', () => {
  it('accepts every dictionary variant of an English phrase', () => {
    expect(listReferencePhonemes([{ text: 'white cat' }], 'en', DICTIONARY)).toEqual([
      'W AY T K AE T',
      'HH W AY T K AE T',
    ]);
  });

  it('ignores the override of a word that the dictionary has', () => {
    const parts = [{ text: 'cat', pronunciation: 'K AA1 T' }];
    expect(listReferencePhonemes(parts, 'en', DICTIONARY)).toEqual(['K AE T']);
  });

  it('uses the override of a word that the dictionary lacks', () => {
    const parts = [{ text: 'toucan', pronunciation: 'T UW1 K AE2 N' }];
    expect(listReferencePhonemes(parts, 'en', DICTIONARY)).toEqual(['T UW K AE N']);
  });

  it('asks for an override when the dictionary lacks a word', () => {
    expect(() => listReferencePhonemes([{ text: 'toucan' }], 'en', DICTIONARY)).toThrow('CMUdict');
  });

  it("expects silence between a letter's name and its hint word", () => {
    const parts = [{ text: 'O', isLetter: true }, { text: 'oso' }];
    expect(listReferencePhonemes(parts, 'es', DICTIONARY)).toEqual(['OW SIL OW S OW']);
  });

  it('maps Spanish phones to the nearest English phonemes', () => {
    expect(listReferencePhonemes([{ text: 'leche' }], 'es', DICTIONARY)).toEqual(['L EY CH EY']);
  });
});
