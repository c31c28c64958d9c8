import path from 'node:path';

import { type Language, LANGUAGES } from '../../src/domain/language';
import { CMU_DICTIONARY_PATH, recognizePhrases } from './audio/recognition/pocketsphinx';
import { listReferencePhonemes, readDictionary } from './audio/recognition/reference-phonemes';
import { listCardVoices } from './card-voices';
import { loadCards } from './load-deck';
import { PROJECT_ROOT } from './paths';
import { runCommand } from './run-command';

const TARGET_PERCENT: Record<Language, number> = { en: 92, es: 85 };

/** Recognizes every built clip of `language` and returns the score, then one line for each miss. */
async function benchmarkLanguage(language: Language): Promise<string> {
  const dictionary = readDictionary(CMU_DICTIONARY_PATH);
  const phrases = loadCards()
    .flatMap(listCardVoices)
    .filter((voice) => voice.language === language)
    .map(({ parts, outputPath }) => ({
      text: parts.map((part) => part.text).join(', '),
      clipPath: path.join(PROJECT_ROOT, outputPath),
      references: listReferencePhonemes(parts, language, dictionary),
    }));
  const recognizedIndexes = await recognizePhrases(phrases);
  const misses = phrases.flatMap(({ text, references }, index) => {
    const recognized = phrases[recognizedIndexes[index] ?? -1];
    // A word can be on two cards, such as the color and the fruit "orange".
    if (recognized?.references.some((phonemes) => references.includes(phonemes))) return [];
    return [`  ${text} [${references.join(' / ')}] -> ${recognized?.text ?? '(no match)'}`];
  });
  const correctCount = phrases.length - misses.length;
  const percent = ((100 * correctCount) / phrases.length).toFixed(1);
  const score = `${correctCount} of ${phrases.length} recognized (${percent}%)`;
  return [`${language}: ${score}, target ${TARGET_PERCENT[language]}%`, ...misses].join('\n');
}

runCommand(async () => {
  const reports = await Promise.all(LANGUAGES.map(benchmarkLanguage));
  console.log(reports.join('\n'));
});
