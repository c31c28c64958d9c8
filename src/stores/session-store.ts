import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeckId } from '../domain/deck';

/** One visit to a deck. */
export interface Session {
  deckId: DeckId;
  order: string[];
  index: number;
  /** `index` before it wraps around. The flip animation needs a value that never jumps. */
  position: number;
  playback: 'idle' | 'voice' | 'sfx';
}

export function createSessionStore(deckId: DeckId, order: string[]): StoreApi<Session> {
  return createStore<Session>(() => ({ deckId, order, index: 0, position: 0, playback: 'idle' }));
}
