import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardDetailsScreen } from '../../../src/screens/card-details-screen';

export default function CardDetailsRoute(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return <CardDetailsScreen cardId={cardId} />;
}
