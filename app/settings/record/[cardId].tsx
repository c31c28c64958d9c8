import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordingScreen } from '../../../src/screens/recording-screen';

export default function RecordingRoute(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return <RecordingScreen cardId={cardId} />;
}
