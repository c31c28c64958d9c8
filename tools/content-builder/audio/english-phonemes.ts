import { type Pronunciation, splitSyllables, type Syllable } from './pronunciation';

const VOWEL = /^(AA|AE|AH|AO|AW|AY|EH|ER|EY|IH|IY|OW|OY|UH|UW)[012]$/;
const CONSONANT = /^([BDFGKLMNPRSTVWYZ]|CH|DH|HH|JH|NG|SH|TH|ZH)$/;
const ONSET =
  /^((S )?[PK] [LR]|[BFG] [LR]|(S )?T R|(D|TH) R|(S )?K W|[BFKMP] Y|S [PTK]|(?!NG)\w+)$/;

function toSyllable(phonemes: string[]): Syllable {
  return {
    phones: phonemes.map((phoneme) =>
      phoneme === 'AH0' ? 'ax' : phoneme.replace(/\d/, '').toLowerCase(),
    ),
    // Festival has one stress level. Secondary stress would take the accent from the primary one.
    isStressed: phonemes.some((phoneme) => phoneme.endsWith('1')),
  };
}

function parseWord(word: string): Syllable[] {
  const phonemes = word.trim().split(/\s+/);
  const invalidPhoneme = phonemes.find((name) => !VOWEL.test(name) && !CONSONANT.test(name));
  if (invalidPhoneme !== undefined) {
    throw new Error(
      `"${invalidPhoneme}" in "${word}" is not a CMU consonant or a vowel with a stress digit`,
    );
  }
  const syllables = splitSyllables(phonemes, VOWEL, ONSET);
  if (syllables.length === 0) throw new Error(`CMU phonemes "${word}" have no vowel`);
  return syllables.map(toSyllable);
}

/** Parses CMU phonemes with stress digits, where `|` separates words: `R EH1 D | K AA1 R`. */
export function parseCmuPhonemes(phonemes: string): Pronunciation {
  return phonemes.split('|').map(parseWord);
}
