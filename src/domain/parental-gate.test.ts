import { expect, it } from 'vitest';
import { calculateRemainingMs, createGateQuestion, isCorrectAnswer } from './parental-gate';

it('asks only sums whose answer has two different digits', () => {
  const answers = Array.from({ length: 5000 }, createGateQuestion).map(
    ({ firstAddend, secondAddend }) => String(firstAddend + secondAddend),
  );
  expect(answers.filter((answer) => !/^(\d)(?!\1)\d$/.test(answer))).toEqual([]);
});

it.each(['', '2', '021', '210'])('rejects "%s" for 14 + 7', (answer) => {
  expect(isCorrectAnswer({ firstAddend: 14, secondAddend: 7 }, answer)).toBe(false);
});

it('ends a period when the clock is set back', () => {
  expect(calculateRemainingMs(10_000, 30_000, 5000)).toBe(0);
});
