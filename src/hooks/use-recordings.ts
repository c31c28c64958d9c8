import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LibraryCard } from '../domain/library-card';
import { compareNewestFirst } from '../domain/newest-first';
import type { VoiceRecording } from '../domain/recording';
import { useAppContext } from './use-app-context';
import { useLibrary } from './use-library';

export interface RecordedCard {
  card: LibraryCard;
  recording: VoiceRecording;
}

export function useRecordings(): ReadonlyMap<string, VoiceRecording> {
  return useStore(useAppContext().stores.recordings, (state) => state.recordings);
}

export function useRecording(cardId: string): VoiceRecording | undefined {
  return useStore(useAppContext().stores.recordings, (state) => state.recordings.get(cardId));
}

/** Returns the cards that have a recording, latest recording first. */
export function useRecordedCards(): RecordedCard[] {
  const recordings = useRecordings();
  const cardsById = useLibrary((library) => library.cardsById);
  return useMemo(
    () =>
      [...recordings.values()].sort(compareNewestFirst).flatMap((recording) => {
        const card = cardsById.get(recording.cardId);
        return card ? [{ card, recording }] : [];
      }),
    [cardsById, recordings],
  );
}
