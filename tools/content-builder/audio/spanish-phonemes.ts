import { type Pronunciation, splitSyllables, type Syllable } from './pronunciation';

/** The Spanish j. The Catalan voice lacks it, so `velar-fricative.ts` synthesizes it. */
export const VELAR_FRICATIVE = 'x';

/**
 * Latin-American spelling rules. At each index the first matching pattern wins. Vowels keep their
 * accent, and `tS` stays one phoneme, until the word is syllabified.
 */
const SPELLING_RULES: [pattern: RegExp, phonemes: string[]][] = [
  [/ch/y, ['tS']],
  [/sh/y, ['S']],
  [/ll|y(?=[aeiouáéíóú])/y, ['j']],
  [/y/y, ['i']],
  [/rr|(?<=^|[lns])r/y, ['rr']],
  [/qu|c(?![eiéí])/y, ['k']],
  [/sc(?=[eiéí])|[cz]|^x/y, ['s']],
  [/x/y, ['k', 's']],
  [/gu(?=[eiéí])/y, ['g']],
  [/j|g(?=[eiéí])/y, [VELAR_FRICATIVE]],
  [/ü/y, ['u']],
  [/v/y, ['b']],
  [/ñ/y, ['J']],
  [/n(?=[bpv])/y, ['m']],
  [/h/y, []],
];
const SELF_SPELLED_LETTER = /[abdefgiklmnoprstuwáéíóú]/;
const VOWEL = /^[aeiouáéíóú]$/;
const ACCENTED_VOWEL = /[áéíóú]/;
const GLIDES: Partial<Record<string, string>> = { i: 'j', u: 'w' };
const ONSET = /^([jw]|([pbfkg] [lr]|[td] r|(?![jw])\w+)( [jw])?)$/;
const UNSTRESSED_WORDS = new Set(['a', 'al', 'con', 'de', 'del', 'el', 'en', 'la', 'para', 'y']);

function spellPhonemes(word: string, index = 0): string[] {
  if (index === word.length) return [];
  for (const [pattern, phonemes] of SPELLING_RULES) {
    pattern.lastIndex = index;
    if (pattern.test(word)) return [...phonemes, ...spellPhonemes(word, pattern.lastIndex)];
  }
  const letter = word.charAt(index);
  if (!SELF_SPELLED_LETTER.test(letter)) {
    throw new Error(`Spanish word "${word}" has the unsupported character "${letter}"`);
  }
  return [letter, ...spellPhonemes(word, index + 1)];
}

function isVowel(phoneme: string | undefined): boolean {
  return VOWEL.test(phoneme ?? '');
}

/** An unaccented i or u beside another vowel is a glide. In "iu" and "ui" the first one is. */
function markGlides(phonemes: string[]): string[] {
  const result: string[] = [];
  for (const [index, phoneme] of phonemes.entries()) {
    const isBesideVowel = isVowel(phonemes[index + 1]) || isVowel(result.at(-1));
    result.push(isBesideVowel ? (GLIDES[phoneme] ?? phoneme) : phoneme);
  }
  return result;
}

function findStressedIndex(word: string, syllables: string[][]): number {
  const accentedIndex = syllables.findIndex((syllable) => ACCENTED_VOWEL.test(syllable.join('')));
  if (accentedIndex !== -1) return accentedIndex;
  return Math.max(0, syllables.length - (/[aeiouns]$/.test(word) ? 2 : 1));
}

/** Unstressed Catalan a, e and o are reduced, so Spanish always takes their stressed phones. */
function toVoicePhones(phoneme: string, isStressed: boolean): string[] {
  if (phoneme === 'tS') return ['t', 'S'];
  if (!isVowel(phoneme)) return [phoneme];
  const vowel = phoneme.normalize('NFD').charAt(0);
  return [isStressed || 'aeo'.includes(vowel) ? `${vowel}1` : vowel];
}

function transcribeWord(word: string, hasStress: boolean): Syllable[] {
  const syllables = splitSyllables(markGlides(spellPhonemes(word)), VOWEL, ONSET);
  if (syllables.length === 0) throw new Error(`Spanish word "${word}" has no vowel`);
  const stressedIndex = hasStress ? findStressedIndex(word, syllables) : -1;
  return syllables.map((phonemes, index) => {
    const isStressed = index === stressedIndex;
    return {
      phones: phonemes.flatMap((phoneme) => toVoicePhones(phoneme, isStressed)),
      isStressed,
    };
  });
}

/** Transcribes Spanish `text` into syllables of the Catalan voice's phones. */
export function transcribeSpanish(text: string): Pronunciation {
  const words = text
    .normalize('NFC')
    .toLowerCase()
    .trim()
    .split(/[\s-]+/);
  return words.map((word, index) =>
    transcribeWord(word, index === words.length - 1 || !UNSTRESSED_WORDS.has(word)),
  );
}
