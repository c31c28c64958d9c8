export const SAMPLE_RATE = 44_100;

/** A sample this far below the clip's peak counts as silence. */
const SILENCE_BELOW_PEAK_DB = 45;

/** Mono audio at `SAMPLE_RATE`, where full scale is ±1. */
export type Samples = Float32Array;

export interface TimeRange {
  startSeconds: number;
  endSeconds: number;
}

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function getDurationSeconds(samples: Samples): number {
  return samples.length / SAMPLE_RATE;
}

export function createSilence(seconds: number): Samples {
  return new Float32Array(toSampleCount(seconds));
}

/** Returns the part of `range` that lies inside `samples`. */
export function sliceSamples(samples: Samples, range: TimeRange): Samples {
  const startIndex = Math.max(0, toSampleCount(range.startSeconds));
  return samples.slice(startIndex, toSampleCount(range.endSeconds));
}

/** Concatenates `segments`, with `gapSeconds` of silence between neighbors. */
export function joinSamples(segments: Samples[], gapSeconds = 0): Samples {
  const gapCount = toSampleCount(gapSeconds);
  const totalCount = segments.reduce((sum, segment) => sum + gapCount + segment.length, -gapCount);
  const result = new Float32Array(totalCount);
  let offset = 0;
  for (const segment of segments) {
    result.set(segment, offset);
    offset += segment.length + gapCount;
  }
  return result;
}

export function applyGain(samples: Samples, gainDb: number): Samples {
  const factor = 10 ** (gainDb / 20);
  return samples.map((sample) => sample * factor);
}

export function applyFades(samples: Samples, inSeconds: number, outSeconds: number): Samples {
  const inCount = toSampleCount(inSeconds);
  const outCount = toSampleCount(outSeconds);
  return samples.map((sample, index) => {
    const remainingCount = samples.length - index;
    return sample * Math.min(1, (index + 1) / inCount, remainingCount / outCount);
  });
}

/** Returns the sample peak in dBFS, or -Infinity for digital silence. */
export function measurePeakDb(samples: Samples): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Returns the range from the first to the last sample that is not silence. */
export function findAudibleRange(samples: Samples): TimeRange {
  const threshold = 10 ** ((measurePeakDb(samples) - SILENCE_BELOW_PEAK_DB) / 20);
  const isAudible = (sample: number): boolean => Math.abs(sample) >= threshold;
  return {
    startSeconds: samples.findIndex(isAudible) / SAMPLE_RATE,
    endSeconds: (samples.findLastIndex(isAudible) + 1) / SAMPLE_RATE,
  };
}

/** Returns a generator of uniform white noise in [-1, 1). Every generator yields the same values. */
export function createNoiseGenerator(): () => number {
  let state = 1;
  return () => {
    // The linear congruential generator of Numerical Recipes.
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return state / 2 ** 31;
  };
}
