import { describe, expect, it } from 'vitest';

import { editRecording } from './build-sound';
import { createSilence, getDurationSeconds } from './samples';
import type { RecordedSound } from './sound-entry';

const SOURCE = createSilence(4).map((_, index) => Math.sin(index / 10));
const SOUND: RecordedSound = {
  kind: 'animal',
  source: { path: 'dog.wav', author: null, license: 'CC0-1.0' },
  trim: { startSeconds: 1, endSeconds: 1.5 },
};

describe('editRecording', () => {
  it('keeps only the trimmed excerpt', () => {
    expect(getDurationSeconds(editRecording(SOURCE, SOUND))).toBeCloseTo(0.5);
  });

  it('repeats the excerpt with a gap between repetitions', () => {
    const sound = { ...SOUND, repeat: { count: 3, gapSeconds: 0.2 } };
    expect(getDurationSeconds(editRecording(SOURCE, sound))).toBeCloseTo(1.9);
  });

  it('rejects a trim that ends after the source', () => {
    const sound = { ...SOUND, trim: { startSeconds: 3, endSeconds: 5 } };
    expect(() => editRecording(SOURCE, sound)).toThrow('trim.endSeconds 5 exceeds');
  });

  it('rejects a result longer than 3 seconds', () => {
    expect(() => editRecording(SOURCE, { ...SOUND, trim: undefined })).toThrow('shorter trim');
  });
});
