import { useEffect, useRef, useState } from 'react';
import {
  calculateRemainingMs,
  createGateQuestion,
  LOCKOUT_MS,
  MAX_ANSWER_LENGTH,
  type GateQuestion,
} from '../domain/parental-gate';
import type { AppContext } from '../use-cases/app-context';
import { submitGateAnswer } from '../use-cases/gate-access';
import { useAppContext } from './use-app-context';

export interface GateChallenge {
  question: GateQuestion;
  answer: string;
  /** 0 when the keypad accepts input. */
  lockoutSeconds: number;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  submitAnswer: () => void;
}

/** One question with one attempt. */
export function useGateChallenge(onPass: () => void, onFail: () => void): GateChallenge {
  const context = useAppContext();
  const hasSubmitted = useRef(false);
  const [question] = useState(createGateQuestion);
  const [answer, setAnswer] = useState('');
  const [lockoutSeconds, setLockoutSeconds] = useState(() => getLockoutSeconds(context));
  const isLockedOut = lockoutSeconds > 0;

  useEffect(() => {
    if (!isLockedOut) return;
    const timer = setInterval(() => {
      setLockoutSeconds(getLockoutSeconds(context));
    }, 250);
    return () => {
      clearInterval(timer);
    };
  }, [context, isLockedOut]);

  return {
    question,
    answer,
    lockoutSeconds,
    appendDigit: (digit) => {
      setAnswer((digits) => (digits + digit).slice(0, MAX_ANSWER_LENGTH));
    },
    deleteDigit: () => {
      setAnswer((digits) => digits.slice(0, -1));
    },
    submitAnswer: () => {
      if (hasSubmitted.current) return;
      hasSubmitted.current = true;
      if (submitGateAnswer(context, question, answer)) onPass();
      else onFail();
    },
  };
}

function getLockoutSeconds(context: AppContext): number {
  const { lockedOutAt } = context.stores.gate.getState();
  return Math.ceil(calculateRemainingMs(lockedOutAt, LOCKOUT_MS, Date.now()) / 1000);
}
