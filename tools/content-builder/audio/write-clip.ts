import { type ClipKind, MAX_PEAK_DB, TARGET_LOUDNESS_LUFS } from './audio-limits';
import { encodeAudio, limitPeaks, measureLoudness } from './ffmpeg';
import {
  applyFades,
  applyGain,
  findAudibleRange,
  measurePeakDb,
  type Samples,
  sliceSamples,
} from './samples';

const LEAD_SECONDS = 0.025;
const TAIL_SECONDS = 0.04;
const FADE_IN_SECONDS = 0.002;
/** Leaves headroom, because AAC encoding can raise a peak. */
const PEAK_CEILING_DB = MAX_PEAK_DB - 1.5;
/** The limiter lowers the loudness, so it leaves room for a second, smaller gain. */
const LIMITER_CEILING_DB = PEAK_CEILING_DB - 2;

/** Removes the silence around `samples`, except for a short lead and tail. */
export function trimSilence(samples: Samples): Samples {
  const { startSeconds, endSeconds } = findAudibleRange(samples);
  const range = {
    startSeconds: startSeconds - LEAD_SECONDS,
    endSeconds: endSeconds + TAIL_SECONDS,
  };
  return applyFades(sliceSamples(samples, range), FADE_IN_SECONDS, TAIL_SECONDS);
}

async function normalizeLoudness(samples: Samples, kind: ClipKind): Promise<Samples> {
  return applyGain(samples, TARGET_LOUDNESS_LUFS[kind] - (await measureLoudness(samples)));
}

/** Trims `samples`, levels them to the loudness target of `kind`, and encodes them. */
export async function writeClip(
  samples: Samples,
  kind: ClipKind,
  outputPath: string,
): Promise<void> {
  if (measurePeakDb(samples) === -Infinity) {
    throw new Error(`The audio for "${outputPath}" is empty or silent`);
  }
  let clip = await normalizeLoudness(trimSilence(samples), kind);
  // A voice must reach its target. A percussive sound keeps its attack and stays below its target.
  if (kind === 'voice' && measurePeakDb(clip) > PEAK_CEILING_DB) {
    clip = await normalizeLoudness(await limitPeaks(clip, LIMITER_CEILING_DB), kind);
  }
  const attenuationDb = Math.min(0, PEAK_CEILING_DB - measurePeakDb(clip));
  await encodeAudio(applyGain(clip, attenuationDb), outputPath);
}
