import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../domain/photo';

/** Returns the window size inside the safe area. It is known at first render, unlike `onLayout`. */
export function useSafeSize(): Size {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  };
}
