import { describe, expect, it } from 'vitest';

import { findClipProblems } from './check-audio-file';
import { applyGain, createSilence, joinSamples } from './samples';

function createTone(seconds: number) {
  return createSilence(seconds).map((_, index) => 0.2 * Math.sin(index / 10));
}

const GOOD_CLIP = { samples: createTone(0.5), loudnessLufs: -20 };

describe('findClipProblems', () => {
  it('accepts a clip within every limit', () => {
    expect(findClipProblems(GOOD_CLIP, 'voice')).toEqual([]);
  });

  it('reports a silent clip', () => {
    const clip = { samples: createSilence(0.5), loudnessLufs: -70 };
    expect(findClipProblems(clip, 'voice')).toEqual([expect.stringContaining('is silent')]);
  });

  it('reports a peak above -3 dBFS', () => {
    const clip = { ...GOOD_CLIP, samples: applyGain(GOOD_CLIP.samples, 12) };
    expect(findClipProblems(clip, 'voice')).toEqual(['peak -2.0 dBFS exceeds -3 dBFS']);
  });

  it('reports more than 50 ms of leading silence', () => {
    const clip = { ...GOOD_CLIP, samples: joinSamples([createSilence(0.06), GOOD_CLIP.samples]) };
    expect(findClipProblems(clip, 'voice')).toEqual(['leading silence 0.060 s exceeds 0.05 s']);
  });

  it('reports a voice more than 1.5 LU from its target', () => {
    const clip = { ...GOOD_CLIP, loudnessLufs: -21.6 };
    expect(findClipProblems(clip, 'voice')).toEqual(['loudness -21.6 LUFS is outside -20 ±1.5 LU']);
  });

  it('accepts a percussive sound below its loudness target', () => {
    expect(findClipProblems({ ...GOOD_CLIP, loudnessLufs: -28 }, 'sound')).toEqual([]);
  });

  it('reports a sound longer than 3 seconds', () => {
    const clip = { ...GOOD_CLIP, samples: createTone(3.1) };
    expect(findClipProblems(clip, 'sound')).toEqual(['duration 3.10 s exceeds 3 s']);
  });
});
