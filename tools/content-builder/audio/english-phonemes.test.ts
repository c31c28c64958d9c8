import { describe, expect, it } from 'vitest';

import { parseCmuPhonemes } from './english-phonemes';
import { listPhones } from './pronunciation';

function listSyllables(phonemes: string): string[] {
  return parseCmuPhonemes(phonemes)
    .flat()
    .map((syllable) => syllable.phones.join(' '));
}

describe('parseCmuPhonemes', () => {
  it('starts a syllable with the longest valid onset', () => {
    expect(listSyllables('AA1 S T R IH0 CH')).toEqual(['aa', 's t r ih ch']);
  });

  it('never starts a syllable with NG', () => {
    expect(listSyllables('S IH1 NG ER0')).toEqual(['s ih ng', 'er']);
  });

  it('reads an unstressed AH as schwa', () => {
    expect(listPhones(parseCmuPhonemes('AH0 B AH1 V'))).toEqual(['ax', 'b', 'ah', 'v']);
  });

  it('stresses only the syllable with primary stress', () => {
    const syllables = parseCmuPhonemes('K AE2 NG G ER0 UW1').flat();
    expect(syllables.map((syllable) => syllable.isStressed)).toEqual([false, false, true]);
  });

  it('splits words at a vertical bar', () => {
    expect(parseCmuPhonemes('R EH1 D | K AA1 R')).toHaveLength(2);
  });

  it('rejects a vowel without a stress digit', () => {
    expect(() => parseCmuPhonemes('D AO G')).toThrow('"AO" in "D AO G"');
  });

  it('rejects a word without a vowel', () => {
    expect(() => parseCmuPhonemes('S T')).toThrow('have no vowel');
  });
});
