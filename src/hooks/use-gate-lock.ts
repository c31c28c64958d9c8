import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { calculateRemainingMs, RELOCK_AFTER_MS } from '../domain/parental-gate';
import { useAppContext } from './use-app-context';

/** `relocked` keeps the parent screen mounted behind the gate, so that nothing entered is lost. */
export type GateStatus = 'locked' | 'open' | 'relocked';

export const GateStatusContext = createContext<GateStatus>('open');

export function useIsGateOpen(): boolean {
  return use(GateStatusContext) === 'open';
}

export interface GateLock {
  status: GateStatus;
  unlock: () => void;
}

/** The status lives as long as the calling component, so each visit to a parent screen asks. */
export function useGateLock(isInitiallyOpen: boolean): GateLock {
  const { system } = useAppContext().services;
  const [status, setStatus] = useState<GateStatus>(isInitiallyOpen ? 'open' : 'locked');

  useEffect(() => {
    if (status !== 'open') return;
    // Timers do not run in the background, so the time away is measured on return.
    let leftAt: number | null = null;
    return system.subscribeToAppStatus((appStatus) => {
      if (appStatus === 'background') leftAt ??= Date.now();
      if (appStatus !== 'active' || leftAt === null) return;
      if (calculateRemainingMs(leftAt, RELOCK_AFTER_MS, Date.now()) === 0) setStatus('relocked');
      leftAt = null;
    });
  }, [status, system]);

  // A deep link can put a child's screen on top, from which Back would return here.
  useFocusEffect(
    useCallback(
      () => () => {
        setStatus((current) => (current === 'open' ? 'relocked' : current));
      },
      [],
    ),
  );

  return {
    status,
    unlock: () => {
      setStatus('open');
    },
  };
}
