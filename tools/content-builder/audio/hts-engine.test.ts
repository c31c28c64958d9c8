import { describe, expect, it } from 'vitest';

import { parseTimedPhones } from './hts-engine';

const LABELS = `0 1000000 x^x-pau+g=a1@x_x/A:0_0_0/B:x-x-x@x-x
1000000 2000000 x^pau-a1+t=o1@1_2/A:0_0_0/B:1-0-2@1-2
2000000 3500000 pau^a1-t+o1=pau@1_2/A:1_0_2/B:0-0-2@2-1
`;

describe('parseTimedPhones', () => {
  it('returns the name, stress and times of each phone except the pauses', () => {
    expect(parseTimedPhones(LABELS)).toEqual([
      { name: 'a1', isStressed: true, startSeconds: 0.1, endSeconds: 0.2 },
      { name: 't', isStressed: false, startSeconds: 0.2, endSeconds: 0.35 },
    ]);
  });
});
