import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

/**
 * An image beside text that names it. It loads at mount, so that the hidden neighbors of a card are
 * decoded before they show. Its file is on the device, so it needs no disk cache.
 */
export function Picture(props: ImageProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory"
      draggable={false}
      loading="eager"
      {...props}
    />
  );
}
