import { describe, expect, it } from 'vitest';

import { formatTimedPhones, lengthenVowels, parseTimedPhones } from './timed-phone';

const LABELS = `0 1000000 x^x-pau+ae=p@x_x/A:0_0_0/B:x-x-x@x-x
1000000 1500000 x^pau-ae+p=ax@1_1/A:0_0_0/B:1-1-1@1-2
1500000 1700000 pau^ae-p+ax=l@1_3/A:1_1_1/B:0-0-3@2-1
1700000 2500000 ae^p-ax+l=pau@2_2/A:1_1_1/B:0-0-3@2-1
`;
const MINIMUM = { stressed: 0.14, unstressed: 0.06, monosyllabic: 0.2 };

describe('parseTimedPhones', () => {
  it("reads a phone's name, stress and times", () => {
    const expected = { name: 'ae', isStressed: true, startSeconds: 0.1, endSeconds: 0.15 };
    expect(parseTimedPhones(LABELS)[1]).toMatchObject(expected);
  });

  it('is the inverse of formatTimedPhones', () => {
    expect(formatTimedPhones(parseTimedPhones(LABELS))).toBe(LABELS);
  });
});

describe('lengthenVowels', () => {
  it('lengthens only a vowel below its minimum and delays the later phones', () => {
    const phones = lengthenVowels(parseTimedPhones(LABELS), MINIMUM);
    expect(phones.map((phone) => Math.round(phone.endSeconds * 1000))).toEqual([
      100, 240, 260, 340,
    ]);
  });

  it('gives the only vowel of an utterance the monosyllabic minimum', () => {
    const phones = lengthenVowels(parseTimedPhones(LABELS).slice(0, 2), MINIMUM);
    expect(phones[1]?.endSeconds).toBeCloseTo(0.3);
  });
});
