import { createStore, type StoreApi } from 'zustand/vanilla';
import type { GateAttempts } from '../domain/parental-gate';

export interface GateState extends GateAttempts {
  /** When the parent last left Settings or saved a recording. Backgrounding clears it. */
  graceStartedAt: number | null;
  /** The card whose Recording screen the record button has just opened without the gate. */
  exemptCardId: string | null;
}

export function createGateStore(): StoreApi<GateState> {
  return createStore<GateState>(() => ({
    failureCount: 0,
    lockedOutAt: null,
    graceStartedAt: null,
    exemptCardId: null,
  }));
}
