import {
  addGateFailure,
  calculateRemainingMs,
  GRACE_PERIOD_MS,
  isCorrectAnswer,
  type GateQuestion,
} from '../domain/parental-gate';
import type { AppContext } from './app-context';

/** Returns whether `answer` is correct, and counts it toward the lockout if it is not. */
export function submitGateAnswer(
  context: AppContext,
  question: GateQuestion,
  answer: string,
): boolean {
  const isCorrect = isCorrectAnswer(question, answer);
  context.stores.gate.setState((attempts) =>
    isCorrect ? { failureCount: 0 } : addGateFailure(attempts, Date.now()),
  );
  return isCorrect;
}

export function startGracePeriod(context: AppContext): void {
  context.stores.gate.setState({ graceStartedAt: Date.now() });
}

/** Decides, when the record button is pressed, whether its screen may skip the gate. */
export function requestGateExemption(context: AppContext, cardId: string): void {
  const { gate, recordings } = context.stores;
  const remainingMs = calculateRemainingMs(
    gate.getState().graceStartedAt,
    GRACE_PERIOD_MS,
    Date.now(),
  );
  // A card with a recording always asks, so a child can never replace or erase one.
  const isExempt = remainingMs > 0 && !recordings.getState().recordings.has(cardId);
  gate.setState({ exemptCardId: isExempt ? cardId : null });
}

export function clearGateExemption(context: AppContext): void {
  context.stores.gate.setState({ exemptCardId: null });
}
