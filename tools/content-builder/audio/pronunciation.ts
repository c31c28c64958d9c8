export interface Syllable {
  /** Names from the voice's Festival phone set. */
  phones: string[];
  isStressed: boolean;
}

/** The syllables of each word of a phrase. */
export type Pronunciation = Syllable[][];

export function listPhones(pronunciation: Pronunciation): string[] {
  return pronunciation.flat().flatMap((syllable) => syllable.phones);
}

/**
 * Splits `phonemes` into one syllable for each match of `vowel`. A syllable starts with the longest
 * run of consonants that, joined by spaces, matches `onset`.
 */
export function splitSyllables(phonemes: string[], vowel: RegExp, onset: RegExp): string[][] {
  const vowelIndexes = phonemes.flatMap((phoneme, index) => (vowel.test(phoneme) ? [index] : []));
  const startIndexes = vowelIndexes.map((vowelIndex, syllableIndex) => {
    const previousVowelIndex = vowelIndexes[syllableIndex - 1];
    if (previousVowelIndex === undefined) return 0;
    let start = previousVowelIndex + 1;
    while (start < vowelIndex && !onset.test(phonemes.slice(start, vowelIndex).join(' '))) start++;
    return start;
  });
  return startIndexes.map((start, index) => phonemes.slice(start, startIndexes[index + 1]));
}
