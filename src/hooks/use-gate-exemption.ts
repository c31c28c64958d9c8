import { useEffect, useState } from 'react';
import { clearGateExemption } from '../use-cases/gate-access';
import { useAppContext } from './use-app-context';

/** Consumes the exemption that the record button requested. A deep link has none. */
export function useGateExemption(cardId: string): boolean {
  const context = useAppContext();
  const [isExempt] = useState(() => context.stores.gate.getState().exemptCardId === cardId);
  useEffect(() => {
    clearGateExemption(context);
  }, [context]);
  return isExempt;
}
