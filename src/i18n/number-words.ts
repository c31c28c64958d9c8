import type { Language } from '../domain/language';

interface NumberVocabulary {
  /** The numbers from 0 that are not composed of a ten and a unit. */
  simple: string;
  /** From 20 to 90. */
  tens: string;
  separator: string;
}

const VOCABULARIES: Record<Language, NumberVocabulary> = {
  en: {
    simple: `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
      fifteen sixteen seventeen eighteen nineteen`,
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety',
    separator: '-',
  },
  es: {
    simple: `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
      quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés
      veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`,
    tens: 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa',
    separator: ' y ',
  },
};

/** Spells an integer from 0 to 99. */
export function spellNumber(value: number, language: Language): string {
  const { simple, tens, separator } = VOCABULARIES[language];
  const simpleWords = simple.split(/\s+/);
  const tensWord = tens.split(' ')[Math.floor(value / 10) - 2];
  const unitWords = value % 10 === 0 ? [] : [simpleWords[value % 10]];
  return simpleWords[value] ?? [tensWord, ...unitWords].join(separator);
}
