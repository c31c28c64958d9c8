import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditCardScreen } from '../../../src/screens/edit-card-screen';

export default function EditCardRoute(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return <EditCardScreen cardId={cardId} />;
}
