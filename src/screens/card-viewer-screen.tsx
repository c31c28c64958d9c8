import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeArea } from '../components/ui/safe-area';
import { CardStage } from '../components/viewer/card-stage';
import { VIEWER_HEADER_HEIGHT, ViewerHeader } from '../components/viewer/viewer-header';
import { findDeck } from '../data/decks';
import type { Deck } from '../domain/deck';
import { useLibrary } from '../hooks/use-library';
import { useSafeSize } from '../hooks/use-safe-size';
import { useViewerSession } from '../hooks/use-viewer-session';
import { colors } from '../theme/colors';
import { deckColors } from '../theme/deck-colors';
import { spacing } from '../theme/spacing';
import { NotFoundScreen } from './not-found-screen';

export function CardViewerScreen({ deckId }: { deckId: string }): ReactElement {
  const deck = findDeck(deckId);
  const isLibraryLoaded = useLibrary((library) => library.isLoaded);
  if (!deck) return <NotFoundScreen />;
  return (
    <LinearGradient colors={[deckColors[deck.id].tint, colors.background]} style={styles.screen}>
      {isLibraryLoaded && <DeckViewer key={deck.id} deck={deck} />}
    </LinearGradient>
  );
}

function DeckViewer({ deck }: { deck: Deck }): ReactElement {
  const session = useViewerSession(deck);
  const { width, height } = useSafeSize();
  const stageSize = {
    width: width - 2 * (width > height ? spacing.xxl : spacing.lg),
    height: height - VIEWER_HEADER_HEIGHT - spacing.xxl,
  };
  return (
    <SafeArea>
      <ViewerHeader session={session} color={deckColors[deck.id].text} />
      <CardStage session={session} size={stageSize} />
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
