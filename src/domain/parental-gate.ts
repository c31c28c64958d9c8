/** More than the answer has, so that random key presses rarely end on exactly two digits. */
export const MAX_ANSWER_LENGTH = 4;

/** After this long in the background, an open parent screen asks again. */
export const RELOCK_AFTER_MS = 5 * 60_000;

/** How long after leaving Settings, or after a Save, the record button may skip the gate. */
export const GRACE_PERIOD_MS = 60_000;

export const LOCKOUT_MS = 30_000;

const MAX_FAILURE_COUNT = 3;

export interface GateQuestion {
  firstAddend: number;
  secondAddend: number;
}

export interface GateAttempts {
  /** Consecutive wrong answers since the last correct answer or lockout. */
  failureCount: number;
  /** Epoch milliseconds, or null before the first lockout. */
  lockedOutAt: number | null;
}

/** Returns a sum with a two-digit answer that repeating one key cannot produce. */
export function createGateQuestion(): GateQuestion {
  const firstAddend = getRandomInteger(11, 89);
  const secondAddend = getRandomInteger(3, 9);
  const hasEqualDigits = (firstAddend + secondAddend) % 11 === 0;
  return hasEqualDigits ? createGateQuestion() : { firstAddend, secondAddend };
}

export function isCorrectAnswer(question: GateQuestion, answer: string): boolean {
  return answer === String(question.firstAddend + question.secondAddend);
}

export function addGateFailure(attempts: GateAttempts, now: number): GateAttempts {
  const failureCount = attempts.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount, lockedOutAt: null }
    : { failureCount: 0, lockedOutAt: now };
}

/** Returns what is left of a period. Setting the clock back before `startedAt` ends the period. */
export function calculateRemainingMs(
  startedAt: number | null,
  durationMs: number,
  now: number,
): number {
  if (startedAt === null || now < startedAt) return 0;
  return Math.max(0, startedAt + durationMs - now);
}

function getRandomInteger(min: number, max: number): number {
  return min + Math.floor(Math.random() * (max - min + 1));
}
