import type { Language } from '../../../src/domain/language';

/** Each letter's name in the language's override format: CMU phonemes, or Spanish spelling. */
const LETTER_NAMES: Record<Language, Partial<Record<string, string>>> = {
  en: {
    A: 'EY1',
    B: 'B IY1',
    C: 'S IY1',
    D: 'D IY1',
    E: 'IY1',
    F: 'EH1 F',
    G: 'JH IY1',
    H: 'EY1 CH',
    I: 'AY1',
    J: 'JH EY1',
    K: 'K EY1',
    L: 'EH1 L',
    M: 'EH1 M',
    N: 'EH1 N',
    O: 'OW1',
    P: 'P IY1',
    Q: 'K Y UW1',
    R: 'AA1 R',
    S: 'EH1 S',
    T: 'T IY1',
    U: 'Y UW1',
    V: 'V IY1',
    W: 'D AH1 B AH0 L Y UW0',
    X: 'EH1 K S',
    Y: 'W AY1',
    Z: 'Z IY1',
  },
  es: {
    A: 'a',
    B: 'be',
    C: 'ce',
    D: 'de',
    E: 'e',
    F: 'efe',
    G: 'ge',
    H: 'hache',
    I: 'i',
    J: 'jota',
    K: 'ka',
    L: 'ele',
    M: 'eme',
    N: 'ene',
    Ñ: 'eñe',
    O: 'o',
    P: 'pe',
    Q: 'cu',
    R: 'erre',
    S: 'ese',
    T: 'te',
    U: 'u',
    V: 'uve',
    W: 'doble u',
    X: 'equis',
    Y: 'ye',
    Z: 'zeta',
  },
};

export function getLetterName(letter: string, language: Language): string {
  const name = LETTER_NAMES[language][letter.toUpperCase()];
  if (name === undefined) throw new Error(`"${letter}" is not a letter of language "${language}"`);
  return name;
}
