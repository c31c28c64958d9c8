import { describe, expect, it } from 'vitest';

import { planPitchContour } from './pitch-contour';

/** Creates phones of 100 ms each. A trailing 1 marks stress. */
function createPhones(names: string) {
  return names.split(' ').map((name, index) => ({
    name: name.replace('1', ''),
    isStressed: name.endsWith('1'),
    context: '',
    startSeconds: index / 10,
    endSeconds: (index + 1) / 10,
  }));
}

describe('planPitchContour', () => {
  it('peaks inside the stressed vowel', () => {
    const [, peak] = planPitchContour(createPhones('b ax l uw1 n'));
    expect(peak?.seconds).toBeCloseTo(0.34);
  });

  it('ends the fall before a final obstruent', () => {
    expect(planPitchContour(createPhones('m ih1 l k')).at(-1)?.seconds).toBeCloseTo(0.3);
  });

  it('peaks inside the first vowel when none is stressed', () => {
    const [, peak] = planPitchContour(createPhones('dh ax'));
    expect(peak?.seconds).toBeCloseTo(0.14);
  });
});
