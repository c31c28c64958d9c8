import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LibraryCard } from '../domain/library-card';
import { playCardVoice } from '../use-cases/playback/play-card-audio';
import { useAppContext } from './use-app-context';

export interface VoicePreview {
  playingCardId: string | null;
  playVoice: (card: LibraryCard) => void;
  stopVoice: () => void;
}

/** Plays one card's voice at a time on a parent screen, whatever the sound switches say. */
export function useVoicePreview(): VoicePreview {
  const context = useAppContext();
  const [playingCardId, setPlayingCardId] = useState<string | null>(null);

  const stopVoice = useCallback(() => {
    context.playerPool.stopAll();
    setPlayingCardId(null);
  }, [context]);

  const playVoice = useCallback(
    (card: LibraryCard) => {
      context.playerPool.stopAll();
      setPlayingCardId(card.id);
      playCardVoice(context, card, () => {
        setPlayingCardId(null);
      });
    },
    [context],
  );

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = context.services.system.subscribeToAppStatus(stopVoice);
      return () => {
        unsubscribe();
        stopVoice();
      };
    }, [context, stopVoice]),
  );

  return { playingCardId, playVoice, stopVoice };
}
