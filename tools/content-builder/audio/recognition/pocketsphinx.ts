import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runProgram } from '../../run-program';

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
export const CMU_DICTIONARY_PATH = path.join(MODEL_DIRECTORY, 'cmudict-en-us.dict');

/** The decoder expects silence around an utterance, and dither in that silence. */
const PADDING_FILTER = 'adelay=300,apad=pad_dur=0.3';
const DECODER_OPTIONS = [
  ['-adcin', 'yes', '-cepext', '.raw'],
  ['-dither', 'yes', '-seed', '1'],
  // These two stages are for live microphones. The clips are trimmed and have no noise.
  ['-remove_noise', 'no', '-remove_silence', 'no'],
].flat();

export interface Phrase {
  clipPath: string;
  /** Each accepted pronunciation, as space-separated CMU phonemes. */
  references: string[];
}

/** Writes a closed grammar in which phrase `index` is the single word `p<index>`. */
async function writeGrammar(phrases: Phrase[], directory: string): Promise<void> {
  const words = phrases.map((_, index) => `p${index}`);
  const entries = phrases.flatMap(({ references }, index) =>
    references.map(
      (phonemes, variant) => `p${index}${variant === 0 ? '' : `(${variant + 1})`} ${phonemes}\n`,
    ),
  );
  const grammar = `#JSGF V1.0;\ngrammar cards;\npublic <card> = ${words.join(' | ')};\n`;
  await writeFile(path.join(directory, 'cards.dict'), entries.join(''));
  await writeFile(path.join(directory, 'cards.jsgf'), grammar);
  await writeFile(path.join(directory, 'cards.ctl'), `${words.join('\n')}\n`);
}

async function writeRawClips(phrases: Phrase[], directory: string): Promise<void> {
  for (const [index, { clipPath }] of phrases.entries()) {
    const output = ['-ar', '16000', '-f', 's16le', path.join(directory, `p${index}.raw`)];
    await runProgram('ffmpeg', ['-v', 'error', '-i', clipPath, '-af', PADDING_FILTER, ...output]);
  }
}

/** Returns, for each phrase's clip, the index of the phrase that was recognized, if any. */
export async function recognizePhrases(phrases: Phrase[]): Promise<(number | undefined)[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'lorito-recognize-'));
  try {
    await writeGrammar(phrases, directory);
    await writeRawClips(phrases, directory);
    const model = ['-hmm', path.join(MODEL_DIRECTORY, 'en-us'), '-dict', 'cards.dict'];
    const files = ['-jsgf', 'cards.jsgf', '-ctl', 'cards.ctl', '-cepdir', '.', '-hyp', 'cards.hyp'];
    await runProgram('pocketsphinx_batch', [...DECODER_OPTIONS, ...model, ...files], {
      cwd: directory,
    });
    const hypotheses = await readFile(path.join(directory, 'cards.hyp'), 'utf8');
    return phrases.map((_, index) => {
      const match = new RegExp(`^p(\\d+) \\(p${index} `, 'm').exec(hypotheses);
      return match ? Number(match[1]) : undefined;
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}
