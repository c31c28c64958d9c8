import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '../run-program';
import {
  formatTimedPhones,
  isPause,
  lengthenVowels,
  parseTimedPhones,
  type TimedPhone,
} from './timed-phone';
import type { Voice } from './voices';

/** Speech rate 0.85, postfilter 0.3, and -9 dB so that the 16-bit output does not clip. */
const ENGINE_OPTIONS = ['-r', '0.85', '-b', '0.3', '-g', '-9'];

/** Copies a model with spectral global variance off, since it adds a thump to single words. */
async function copyModel(modelPath: string, copyPath: string): Promise<void> {
  const model = await readFile(modelPath);
  model.write('USE_GV[MCP]:0', model.indexOf('USE_GV[MCP]:'));
  await writeFile(copyPath, model);
}

/** Synthesizes `labelPath` to `wavePath` and returns the times of its phones, without pauses. */
export async function runHtsEngine(
  voice: Voice,
  labelPath: string,
  wavePath: string,
): Promise<TimedPhone[]> {
  const modelPath = path.join(path.dirname(wavePath), path.basename(voice.modelPath));
  const durationPath = `${wavePath}.lab`;
  const synthesize = async (inputArgs: string[]): Promise<TimedPhone[]> => {
    const files = ['-m', modelPath, '-od', durationPath, '-ow', wavePath];
    await runProgram('hts_engine', [...ENGINE_OPTIONS, ...files, ...inputArgs]);
    return parseTimedPhones(await readFile(durationPath, 'utf8'));
  };

  await copyModel(voice.modelPath, modelPath);
  let phones = await synthesize([labelPath]);
  const lengthenedLabels = formatTimedPhones(lengthenVowels(phones, voice.minVowelSeconds));
  if (lengthenedLabels !== formatTimedPhones(phones)) {
    await writeFile(labelPath, lengthenedLabels);
    // With -vp the engine takes the phone times from the labels instead of its model.
    phones = await synthesize(['-vp', labelPath]);
  }
  return phones.filter((phone) => !isPause(phone));
}
