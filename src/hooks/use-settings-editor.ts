import { useState } from 'react';
import { useStore } from 'zustand';
import type { Problem } from '../domain/problem';
import { stepAutoForwardSec, type Settings } from '../domain/settings';
import { deleteAllRecordings } from '../use-cases/recordings/delete-recording';
import { updateSettings } from '../use-cases/update-settings';
import { useAppContext } from './use-app-context';

export interface SettingsEditor {
  settings: Settings;
  /** The problem of the latest action. */
  problem: Problem | null;
  changeSettings: (change: Partial<Settings>) => void;
  stepInterval: (deltaSec: number) => void;
  deleteAllRecordings: () => void;
}

/** Unlike `useTask`, it queues every action, so that no quick tap is dropped. */
export function useSettingsEditor(): SettingsEditor {
  const context = useAppContext();
  const settings = useStore(context.stores.settings);
  const [problem, setProblem] = useState<Problem | null>(null);
  return {
    settings,
    problem,
    changeSettings: (change) => {
      void updateSettings(context, (stored) => ({ ...stored, ...change })).then(setProblem);
    },
    stepInterval: (deltaSec) => {
      void updateSettings(context, (stored) => stepAutoForwardSec(stored, deltaSec)).then(
        setProblem,
      );
    },
    deleteAllRecordings: () => {
      void deleteAllRecordings(context).then(setProblem);
    },
  };
}
