import { useFocusEffect } from 'expo-router';
import { useScreenNavigation } from '../hooks/use-screen-navigation';

/** Returns to Home from an unknown route, deck or card. */
export function NotFoundScreen(): null {
  useFocusEffect(useScreenNavigation().goHome);
  return null;
}
