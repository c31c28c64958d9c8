import path from 'node:path';

import { type Language, LANGUAGES } from '../../src/domain/language';
import {
  CMU_DICTIONARY_PATH,
  type Phrase,
  type RecognizedIndexes,
  recognizePhrases,
} from './audio/recognition/pocketsphinx';
import { listReferencePhonemes, readDictionary } from './audio/recognition/reference-phonemes';
import { listCardVoices } from './card-voices';
import { loadCards } from './load-deck';
import { PROJECT_ROOT } from './paths';
import { runCommand } from './run-command';

const TARGET_PERCENT: Record<Language, number> = { en: 92, es: 85 };

function listPhrases(language: Language): Phrase[] {
  const dictionary = readDictionary(CMU_DICTIONARY_PATH);
  return loadCards()
    .flatMap(listCardVoices)
    .filter((voice) => voice.language === language)
    .map(({ parts, outputPath }) => ({
      text: parts.map((part) => part.text).join(', '),
      clipPath: path.join(PROJECT_ROOT, outputPath),
      references: listReferencePhonemes(parts, language, dictionary),
    }));
}

/** Returns a line for each phrase that was not recognized. */
function listMisses(phrases: Phrase[], recognizedIndexes: RecognizedIndexes): string[] {
  return phrases.flatMap(({ text, references }, index) => {
    const recognized = phrases[recognizedIndexes[index] ?? -1];
    // A word can be on two cards, such as the color and the fruit "orange".
    if (recognized?.references.some((phonemes) => references.includes(phonemes))) return [];
    return [`    ${text} [${references.join(' / ')}] -> ${recognized?.text ?? '(no match)'}`];
  });
}

function formatScore(missCount: number, phraseCount: number): string {
  const correctCount = phraseCount - missCount;
  return `${correctCount} of ${phraseCount} (${((100 * correctCount) / phraseCount).toFixed(1)}%)`;
}

/** Recognizes every built clip of `language` and returns the report. */
async function benchmarkLanguage(language: Language): Promise<string> {
  const phrases = listPhrases(language);
  const { stock, isolatedWord } = await recognizePhrases(phrases);
  const misses = listMisses(phrases, isolatedWord);
  return [
    `${language}: target ${TARGET_PERCENT[language]}%`,
    `  stock front end: ${formatScore(listMisses(phrases, stock).length, phrases.length)}`,
    `  isolated-word front end: ${formatScore(misses.length, phrases.length)}`,
    ...misses,
  ].join('\n');
}

runCommand(async () => {
  const reports = await Promise.all(LANGUAGES.map(benchmarkLanguage));
  console.log(reports.join('\n'));
});
