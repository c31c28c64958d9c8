import { useEffect, useState } from 'react';
import { clearGateExemption, requestGateExemption } from '../use-cases/gate-access';
import { useAppContext } from './use-app-context';
import { useScreenNavigation } from './use-screen-navigation';

/** Returns the action of the viewer's record button. */
export function useOpenRecorder(): (cardId: string) => void {
  const context = useAppContext();
  const { openScreen } = useScreenNavigation();
  return (cardId) => {
    requestGateExemption(context, cardId);
    openScreen(`/record/${cardId}`);
  };
}

/** Consumes the exemption that the record button requested. A deep link has none. */
export function useGateExemption(cardId: string): boolean {
  const context = useAppContext();
  const [isExempt] = useState(() => context.stores.gate.getState().exemptCardId === cardId);
  useEffect(() => {
    clearGateExemption(context);
  }, [context]);
  return isExempt;
}
