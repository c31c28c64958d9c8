import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme/colors';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: useReducedMotion() ? 'fade' : 'default',
  };
}
