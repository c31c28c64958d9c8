import { useCallback, useRef, useState } from 'react';
import type { Problem } from '../domain/problem';
import type { AppContext } from '../use-cases/app-context';
import { useAppContext } from './use-app-context';

type Task = (context: AppContext) => Promise<Problem | null>;

export interface TaskRunner {
  isPending: boolean;
  /** The problem of the latest task. */
  problem: Problem | null;
  /** Does nothing while an earlier task is pending, so a double tap runs it once. */
  runTask: (task: Task, onSuccess?: () => void) => void;
  clearProblem: () => void;
}

export function useTask(): TaskRunner {
  const context = useAppContext();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  const runTask = useCallback<TaskRunner['runTask']>(
    (task, onSuccess) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setIsPending(true);
      setProblem(null);
      void task(context).then((result) => {
        isRunning.current = false;
        setIsPending(false);
        setProblem(result);
        if (result === null) onSuccess?.();
      });
    },
    [context],
  );
  const clearProblem = (): void => {
    setProblem(null);
  };
  return { isPending, problem, runTask, clearProblem };
}
