import { describe, expect, it } from 'vitest';

import { getDurationSeconds, measurePeakDb } from './samples';
import { RECIPE_NAMES, synthesizeSound } from './sound-recipes';

describe('synthesizeSound', () => {
  it('keeps the flip sound within 300 ms', () => {
    expect(getDurationSeconds(synthesizeSound('flip'))).toBeLessThanOrEqual(0.3);
  });

  it.each(RECIPE_NAMES)('lets "%s" decay by 30 dB before it ends', (name) => {
    const samples = synthesizeSound(name);
    expect(measurePeakDb(samples.slice(-100))).toBeLessThan(measurePeakDb(samples) - 30);
  });
});
