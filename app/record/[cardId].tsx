import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GatedRecordingScreen } from '../../src/screens/gated-recording-screen';

export default function GatedRecordingRoute(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return <GatedRecordingScreen key={cardId} cardId={cardId} />;
}
