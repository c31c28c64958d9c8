import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import type { Deck } from '../domain/deck';
import { buildDeckOrder } from '../domain/deck-order';
import { ViewerSession } from '../use-cases/playback/viewer-session';
import { useAppContext } from './use-app-context';
import { useLibrary } from './use-library';
import { useLanguage } from './use-settings';

/** Returns a session of `deck` that runs while the screen is focused. */
export function useViewerSession(deck: Deck): ViewerSession {
  const context = useAppContext();
  const language = useLanguage();
  const cards = useLibrary((library) => library.cards);
  const hiddenCardIds = useLibrary((library) => library.hiddenCardIds);

  const session = useMemo(() => {
    const order = buildDeckOrder(deck, { cards, hiddenCardIds }, language);
    return new ViewerSession(context, deck.id, order);
  }, [cards, context, deck, hiddenCardIds, language]);

  useFocusEffect(useCallback(() => session.open(), [session]));
  return session;
}
