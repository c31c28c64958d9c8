import { expect, it } from 'vitest';
import { calculateMeterLevels, isSilent } from './recording';

it('keeps the peak of each meter bar, and fills a bar that had no sample', () => {
  const samples = [
    { elapsedMs: 50, levelDb: -30 },
    { elapsedMs: 100, levelDb: -160 },
    { elapsedMs: 350, levelDb: 3 },
  ];
  expect(calculateMeterLevels(samples)).toEqual([0.5, 0, 1]);
});

it('does not report a recording with one audible sample as silent', () => {
  const samples = [-160, -25, -160].map((levelDb, index) => ({ elapsedMs: index * 50, levelDb }));
  expect(isSilent(samples)).toBe(false);
});
