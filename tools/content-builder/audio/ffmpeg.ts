import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '../run-program';
import { SAMPLE_RATE, type Samples } from './samples';

const RAW_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const AAC_FORMAT = [
  ['-c:a', 'aac', '-b:a', '64k'],
  // At this bit rate the default coder adds clicks, which can exceed the peak limit.
  ['-aac_coder', 'fast', '-aac_tns', '0', '-aac_pns', '0'],
  ['-fflags', '+bitexact', '-flags:a', '+bitexact'],
].flat();
// EBU R128 measures 400 ms blocks, which is longer than some clips, so the clip is looped.
const LOUDNESS_FILTER = 'aloop=loop=7:size=2000000,ebur128=framelog=verbose';

function runFfmpeg(args: string[], samples?: Samples): ReturnType<typeof runProgram> {
  const input = samples ? Buffer.from(samples.slice().buffer) : '';
  return runProgram('ffmpeg', ['-hide_banner', '-nostats', ...args], { input });
}

function parseSamples(stdout: Buffer): Samples {
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

function parseLoudness(stderr: string): number {
  const matches = [...stderr.matchAll(/^\s+I:\s+(\S+) LUFS/gm)];
  const loudnessLufs = Number(matches.at(-1)?.[1]);
  if (Number.isNaN(loudnessLufs)) {
    throw new Error(`ffmpeg reported no integrated loudness:\n${stderr}`);
  }
  return loudnessLufs;
}

/** Decodes `filePath` to mono samples, through the ffmpeg filter chain `filter`. */
export async function decodeAudio(filePath: string, filter = 'anull'): Promise<Samples> {
  const args = ['-v', 'error', '-i', filePath, '-af', filter, ...RAW_FORMAT, '-'];
  return parseSamples((await runFfmpeg(args)).stdout);
}

/** Decodes `filePath` and measures its integrated loudness in one pass. Rejects on any bad frame. */
export async function decodeAudioWithLoudness(
  filePath: string,
): Promise<{ samples: Samples; loudnessLufs: number }> {
  const outputs = [...RAW_FORMAT, '-', '-af', LOUDNESS_FILTER, '-f', 'null', '-'];
  const { stdout, stderr } = await runFfmpeg(['-xerror', '-i', filePath, ...outputs]);
  return { samples: parseSamples(stdout), loudnessLufs: parseLoudness(stderr) };
}

/** Returns the integrated loudness of `samples` in LUFS. */
export async function measureLoudness(samples: Samples): Promise<number> {
  const args = [...RAW_FORMAT, '-i', '-', '-af', LOUDNESS_FILTER, '-f', 'null', '-'];
  return parseLoudness((await runFfmpeg(args, samples)).stderr);
}

/** Attenuates only the peaks of `samples` that exceed `ceilingDb`. */
export async function limitPeaks(samples: Samples, ceilingDb: number): Promise<Samples> {
  const filter = `alimiter=limit=${ceilingDb}dB:attack=3:release=15:level=false:latency=true`;
  const args = ['-v', 'error', ...RAW_FORMAT, '-i', '-', '-af', filter, ...RAW_FORMAT, '-'];
  return parseSamples((await runFfmpeg(args, samples)).stdout);
}

/** Writes `samples` as mono AAC. Equal samples give equal bytes. */
export async function encodeAudio(samples: Samples, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const input = [...RAW_FORMAT, '-i', '-'];
  await runFfmpeg(['-v', 'error', '-y', ...input, ...AAC_FORMAT, outputPath], samples);
}
