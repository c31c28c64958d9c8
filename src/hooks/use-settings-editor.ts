import { useState } from 'react';
import { useStore } from 'zustand';
import type { Problem } from '../domain/problem';
import type { Settings } from '../domain/settings';
import { updateSettings } from '../use-cases/update-settings';
import { useAppContext } from './use-app-context';

export interface SettingsEditor {
  settings: Settings;
  /** Why the latest change was not saved. */
  problem: Problem | null;
  changeSettings: (change: Partial<Settings>) => void;
}

export function useSettingsEditor(): SettingsEditor {
  const context = useAppContext();
  const settings = useStore(context.stores.settings);
  const [problem, setProblem] = useState<Problem | null>(null);
  return {
    settings,
    problem,
    changeSettings: (change) => {
      void updateSettings(context, change).then(setProblem);
    },
  };
}
