import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardViewerScreen } from '../../src/screens/card-viewer-screen';

export default function CardViewerRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  return <CardViewerScreen deckId={deckId} />;
}
