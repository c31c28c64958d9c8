import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '../run-program';
import type { TimeRange } from './samples';

/** Speech rate 0.85, postfilter 0.3, and -9 dB so that the 16-bit output does not clip. */
const ENGINE_OPTIONS = ['-r', '0.85', '-b', '0.3', '-g', '-9'];
const LABEL_TICKS_PER_SECOND = 1e7;
const LABEL = /^(?<start>\d+) (?<end>\d+) [^-]+-(?<name>[^+]+)\+.*?\/B:(?<stress>\w)/gm;

export interface TimedPhone extends TimeRange {
  name: string;
  isStressed: boolean;
}

/** Parses the duration labels of `hts_engine -od`, without the pauses. */
export function parseTimedPhones(labels: string): TimedPhone[] {
  return [...labels.matchAll(LABEL)]
    .map(({ groups = {} }) => ({
      name: groups.name ?? '',
      isStressed: groups.stress === '1',
      startSeconds: Number(groups.start) / LABEL_TICKS_PER_SECOND,
      endSeconds: Number(groups.end) / LABEL_TICKS_PER_SECOND,
    }))
    .filter((phone) => phone.name !== 'pau');
}

/** Copies a model with spectral global variance off, since it adds a thump to single words. */
async function copyModel(modelPath: string, copyPath: string): Promise<void> {
  const model = await readFile(modelPath);
  model.write('USE_GV[MCP]:0', model.indexOf('USE_GV[MCP]:'));
  await writeFile(copyPath, model);
}

/** Synthesizes `labelPath` to `wavePath` and returns the times of its phones. */
export async function runHtsEngine(
  modelPath: string,
  labelPath: string,
  wavePath: string,
): Promise<TimedPhone[]> {
  const modelCopyPath = path.join(path.dirname(wavePath), path.basename(modelPath));
  const durationPath = `${wavePath}.lab`;
  await copyModel(modelPath, modelCopyPath);
  const files = ['-m', modelCopyPath, '-od', durationPath, '-ow', wavePath, labelPath];
  await runProgram('hts_engine', [...ENGINE_OPTIONS, ...files]);
  return parseTimedPhones(await readFile(durationPath, 'utf8'));
}
