import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VoiceRecording } from '../domain/recording';

export interface RecordingState {
  /** By card id. It includes the recordings of cards whose record is unreadable. */
  recordings: ReadonlyMap<string, VoiceRecording>;
}

export function buildRecordingState(recordings: readonly VoiceRecording[]): RecordingState {
  return { recordings: new Map(recordings.map((recording) => [recording.cardId, recording])) };
}

export function createRecordingStore(): StoreApi<RecordingState> {
  return createStore(() => buildRecordingState([]));
}
