import { useSyncExternalStore } from 'react';
import { useAppContext } from './use-app-context';

export function useIsAppActive(): boolean {
  const { system } = useAppContext().services;
  return useSyncExternalStore(system.subscribeToAppStatus, system.getAppStatus) === 'active';
}
