import { useFocusEffect, useNavigation, useRouter, type Href } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';

export interface ScreenNavigation {
  openScreen: (href: Href) => void;
  goBack: () => void;
  goHome: () => void;
}

/** Navigates only from the focused screen, so that fast taps open or close one screen. */
export function useScreenNavigation(): ScreenNavigation {
  const router = useRouter();
  const navigation = useNavigation();
  const hasQueuedAction = useRef(false);

  useFocusEffect(
    useCallback(() => {
      hasQueuedAction.current = false;
    }, []),
  );

  return useMemo(() => {
    // The router queues its actions, so the screen is still focused after the first tap.
    const queueOnce = (navigate: () => void): void => {
      if (hasQueuedAction.current || !navigation.isFocused()) return;
      hasQueuedAction.current = true;
      navigate();
    };
    return {
      openScreen: (href) => {
        queueOnce(() => {
          router.push(href);
        });
      },
      goBack: () => {
        if (navigation.isFocused()) navigation.goBack();
      },
      goHome: () => {
        queueOnce(() => {
          router.dismissTo('/');
        });
      },
    };
  }, [navigation, router]);
}
