import { readFileSync } from 'node:fs';

import type { Language } from '../../../../src/domain/language';
import type { SpokenPart } from '../build-voice-clip';
import { getLetterName } from '../letter-names';
import { listPhones } from '../pronunciation';
import { transcribeSpanish } from '../spanish-phonemes';

/** The pronunciations of each word, as space-separated CMU phonemes without stress. */
export type Dictionary = Map<string, string[]>;

/** The nearest English phonemes. Every other Spanish phone is its own name in upper case. */
const SPANISH_PHONES: Partial<Record<string, string>> = {
  a1: 'AA',
  e1: 'EY',
  i: 'IY',
  i1: 'IY',
  o1: 'OW',
  u: 'UW',
  u1: 'UW',
  j: 'Y',
  J: 'N Y',
  rr: 'R',
  S: 'SH',
  x: 'HH',
};

export function readDictionary(dictionaryPath: string): Dictionary {
  const dictionary: Dictionary = new Map();
  const lines = readFileSync(dictionaryPath, 'utf8').matchAll(/^([^\s(]+)\S* (.+)$/gm);
  for (const [, word = '', phonemes = ''] of lines) {
    dictionary.set(word, [...(dictionary.get(word) ?? []), phonemes]);
  }
  return dictionary;
}

/** Returns every concatenation that takes one alternative from each element of `sequence`. */
function combineAlternatives(sequence: string[][], separator = ' '): string[] {
  return sequence.reduce((prefixes, alternatives) =>
    prefixes.flatMap((prefix) =>
      alternatives.map((alternative) => prefix + separator + alternative),
    ),
  );
}

function listSpanishReferences(part: SpokenPart): string[] {
  const text = part.pronunciation ?? (part.isLetter ? getLetterName(part.text, 'es') : part.text);
  const phonemes = listPhones(transcribeSpanish(text)).map(
    (phone) => SPANISH_PHONES[phone] ?? phone.toUpperCase(),
  );
  return [phonemes.join(' ').replaceAll('T SH', 'CH')];
}

/** Prefers the dictionary to the card's override, so that a wrong override can show as a miss. */
function listEnglishReferences(part: SpokenPart, dictionary: Dictionary): string[] {
  const words = part.text.toLowerCase().split(/[\s-]+/);
  const references = combineAlternatives(words.map((word) => dictionary.get(word) ?? []));
  if (references.length > 0) return references;
  if (part.pronunciation !== undefined) return [part.pronunciation.replace(/\d|\| /g, '')];
  throw new Error(`"${part.text}" is not in CMUdict: set its card's English pronunciation`);
}

/** Returns the phoneme strings that count as a correct pronunciation of `parts`. */
export function listReferencePhonemes(
  parts: SpokenPart[],
  language: Language,
  dictionary: Dictionary,
): string[] {
  return combineAlternatives(
    parts.map((part) =>
      language === 'es' ? listSpanishReferences(part) : listEnglishReferences(part, dictionary),
    ),
    // The acoustic model's silence phone stands for the pause between parts.
    ' SIL ',
  );
}
