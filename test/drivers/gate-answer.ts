import { LANGUAGES } from '../../src/domain/language';
import { spellNumber } from '../../src/i18n/number-words';

const NUMBERS_BY_WORD = new Map(
  LANGUAGES.flatMap((language) =>
    Array.from({ length: 100 }, (_, value) => [spellNumber(value, language), value] as const),
  ),
);

/** Reads the gate's question as a parent does, in either language. */
export function solveGateQuestion(question: string) {
  const addends = question.toLowerCase().split(/ (?:plus|más) /);
  return String(addends.reduce((sum, words) => sum + (NUMBERS_BY_WORD.get(words) ?? NaN), 0));
}
