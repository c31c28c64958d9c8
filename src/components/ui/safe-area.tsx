import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SafeAreaProps {
  backgroundColor?: string;
  children: ReactNode;
}

/** Fills the screen. `SafeAreaView` applies its insets a frame late, which shifts the layout. */
export function SafeArea({ backgroundColor, children }: SafeAreaProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return <View style={{ flex: 1, backgroundColor, ...padding }}>{children}</View>;
}
