import { useFocusEffect, useRouter, type Href } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';

export interface ScreenNavigation {
  openScreen: (href: Href) => void;
  goBack: () => void;
  goHome: () => void;
}

/** Navigates at most once each time the screen is focused, so fast taps open one screen. */
export function useScreenNavigation(): ScreenNavigation {
  const router = useRouter();
  const hasNavigated = useRef(false);

  useFocusEffect(
    useCallback(() => {
      hasNavigated.current = false;
      return () => {
        hasNavigated.current = true;
      };
    }, []),
  );

  return useMemo(() => {
    const navigateOnce = (navigate: () => void): void => {
      if (hasNavigated.current) return;
      hasNavigated.current = true;
      navigate();
    };
    return {
      openScreen: (href) => {
        navigateOnce(() => {
          router.push(href);
        });
      },
      goBack: () => {
        navigateOnce(router.back);
      },
      goHome: () => {
        navigateOnce(() => {
          router.dismissTo('/');
        });
      },
    };
  }, [router]);
}
