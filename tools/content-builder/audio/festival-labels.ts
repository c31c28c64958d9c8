import { writeFile } from 'node:fs/promises';

import type { Language } from '../../../src/domain/language';
import { runProgram } from '../run-program';
import type { Pronunciation, Syllable } from './pronunciation';
import { VELAR_FRICATIVE } from './spanish-phonemes';
import { VOICES } from './voices';

/** Text for Festival's own lexicon, or the exact phones to speak. */
export type Utterance = string | Pronunciation;

function formatSyllable({ phones, isStressed }: Syllable): string {
  // The velar fricative is synthesized as k, which has the same place of articulation.
  const names = phones.map((phone) => (phone === VELAR_FRICATIVE ? 'k' : phone));
  return `((${names.join(' ')}) ${isStressed ? 1 : 0})`;
}

/** Returns a token that is in no lexicon, so that no spelling rule applies to it. */
function createToken(wordIndex: number): string {
  return `zzq${'a'.repeat(wordIndex + 1)}`;
}

function formatUtterance(utterance: Utterance): string {
  if (typeof utterance === 'string') {
    return `(set! utterance (Utterance Text ${JSON.stringify(`${utterance.toLowerCase()}.`)}))`;
  }
  const entries = utterance.map(
    (word, index) =>
      `(lex.add.entry '("${createToken(index)}" nil (${word.map(formatSyllable).join(' ')})))`,
  );
  const tokens = utterance.map((_, index) => createToken(index));
  return [...entries, formatUtterance(tokens.join(' '))].join('\n');
}

/** Writes the HTS context labels of `utterance` to `labelPath`. Festival makes no audio. */
export async function writeLabels(
  utterance: Utterance,
  language: Language,
  labelPath: string,
): Promise<void> {
  const scriptPath = `${labelPath}.scm`;
  const script = [
    VOICES[language].festivalSetup,
    "(Parameter.set 'Synth_Method 'None)",
    formatUtterance(utterance),
    `(hts_dump_feats (utt.synth utterance) hts_feats_list ${JSON.stringify(labelPath)})`,
  ];
  await writeFile(scriptPath, script.join('\n'));
  await runProgram('festival', ['--heap', '500000', '--batch', scriptPath]);
}
