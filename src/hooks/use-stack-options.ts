import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme/colors';

export interface StackOptions {
  screenOptions: NativeStackNavigationOptions;
  /**
   * Looks like a modal but is a pushed screen. The gate cannot cover a native modal, and iOS can
   * fail to dismiss one while a dialog on top of it is still closing.
   */
  modalOptions: NativeStackNavigationOptions;
}

export function useStackOptions(): StackOptions {
  const isMotionReduced = useReducedMotion();
  return {
    screenOptions: {
      headerShown: false,
      contentStyle: { backgroundColor: colors.background },
      animation: isMotionReduced ? 'fade' : 'default',
      animationDuration: 220,
    },
    modalOptions: {
      gestureEnabled: false,
      animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    },
  };
}
