import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_DRAFT_CUSTOM_CARD, type DraftCustomCard } from '../domain/custom-card';
import type { Language } from '../domain/language';
import { parseSettings, type Settings } from '../domain/settings';
import { createGateStore, type GateState } from './gate-store';
import { createLibraryStore, type LibraryState } from './library-store';
import { createRecordingStore, type RecordingState } from './recording-store';

export interface Stores {
  settings: StoreApi<Settings>;
  library: StoreApi<LibraryState>;
  recordings: StoreApi<RecordingState>;
  gate: StoreApi<GateState>;
  /** Outlives the form, so that leaving it loses nothing. */
  draftCustomCard: StoreApi<DraftCustomCard>;
}

export function createStores(defaultLanguage: Language): Stores {
  return {
    settings: createStore(() => parseSettings(undefined, defaultLanguage)),
    library: createLibraryStore(),
    recordings: createRecordingStore(),
    gate: createGateStore(),
    draftCustomCard: createStore(() => EMPTY_DRAFT_CUSTOM_CARD),
  };
}
