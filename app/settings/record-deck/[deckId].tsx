import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordDeckScreen } from '../../../src/screens/record-deck-screen';

export default function RecordDeckRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  return <RecordDeckScreen deckId={deckId} />;
}
