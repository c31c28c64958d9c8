import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runProgram } from '../../run-program';

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const ACOUSTIC_MODEL_DIRECTORY = path.join(MODEL_DIRECTORY, 'en-us');
const STOCK_PARAMETERS_PATH = path.join(ACOUSTIC_MODEL_DIRECTORY, 'feat.params');
export const CMU_DICTIONARY_PATH = path.join(MODEL_DIRECTORY, 'cmudict-en-us.dict');

/** The decoder expects silence around an utterance, and dither in that silence. */
const PADDING_FILTER = 'adelay=300,apad=pad_dur=0.3';
const DECODER_OPTIONS = ['-adcin', 'yes', '-cepext', '.raw', '-dither', 'yes', '-seed', '1'];
const FILE_OPTIONS = ['-dict', 'cards.dict', '-jsgf', 'cards.jsgf', '-ctl', 'cards.ctl'];

/** For each phrase's clip, the index of the phrase that was recognized, if any. */
export type RecognizedIndexes = (number | undefined)[];

interface Recognition {
  /** With the front end that the model ships with, which is meant for sentences from a microphone. */
  stock: RecognizedIndexes;
  /** With the front end of `writeIsolatedWordParameters`. */
  isolatedWord: RecognizedIndexes;
}

export interface Phrase {
  text: string;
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

/**
 * Writes front-end parameters for clean single words by one speaker. The cepstral mean runs across
 * clips, because the mean of one short word is its vowel, and subtracting it removes that vowel.
 */
async function writeIsolatedWordParameters(parametersPath: string): Promise<void> {
  const stockParameters = await readFile(STOCK_PARAMETERS_PATH, 'utf8');
  const parameters = stockParameters.replace('-cmn batch', '-cmn live');
  await writeFile(parametersPath, `${parameters}\n-remove_noise no\n-remove_silence no\n`);
}

async function decodeClips(directory: string, parametersPath: string): Promise<RecognizedIndexes> {
  const model = ['-hmm', ACOUSTIC_MODEL_DIRECTORY, '-featparams', parametersPath];
  const args = [...DECODER_OPTIONS, ...FILE_OPTIONS, ...model, '-cepdir', '.', '-hyp', 'cards.hyp'];
  await runProgram('pocketsphinx_batch', args, { cwd: directory });
  const hypotheses = await readFile(path.join(directory, 'cards.hyp'), 'utf8');
  return hypotheses
    .trimEnd()
    .split('\n')
    .map((line) => {
      const match = /^p(\d+) /.exec(line);
      return match ? Number(match[1]) : undefined;
    });
}

/** Recognizes each phrase's clip with a grammar that holds only `phrases`. */
export async function recognizePhrases(phrases: Phrase[]): Promise<Recognition> {
  const directory = await mkdtemp(path.join(tmpdir(), 'lorito-recognize-'));
  try {
    const parametersPath = path.join(directory, 'feat.params');
    await writeGrammar(phrases, directory);
    await writeRawClips(phrases, directory);
    await writeIsolatedWordParameters(parametersPath);
    return {
      stock: await decodeClips(directory, STOCK_PARAMETERS_PATH),
      isolatedWord: await decodeClips(directory, parametersPath),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}
