import { describe, expect, it } from 'vitest';

import { createNoiseGenerator, createSilence, getDurationSeconds, toSampleCount } from './samples';
import { replaceStopWithFricative } from './velar-fricative';

const SPEECH = createSilence(0.5).map(createNoiseGenerator());
const STOP = { startSeconds: 0.2, endSeconds: 0.3 };

describe('replaceStopWithFricative', () => {
  it('replaces a 100 ms stop with a 130 ms fricative', () => {
    expect(getDurationSeconds(replaceStopWithFricative(SPEECH, STOP))).toBeCloseTo(0.53, 3);
  });

  it('leaves the speech before the stop unchanged', () => {
    const count = toSampleCount(0.19);
    expect(replaceStopWithFricative(SPEECH, STOP).slice(0, count)).toEqual(SPEECH.slice(0, count));
  });

  it('returns the same samples on every call', () => {
    expect(replaceStopWithFricative(SPEECH, STOP)).toEqual(replaceStopWithFricative(SPEECH, STOP));
  });
});
