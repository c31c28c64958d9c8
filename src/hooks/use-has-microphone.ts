import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAppContext } from './use-app-context';
import { useIsAppActive } from './use-is-app-active';

/** No unplug event exists, so this checks on each focus and foreground. Null until the first. */
export function useHasMicrophone(): boolean | null {
  const { microphone } = useAppContext().services;
  const isAppActive = useIsAppActive();
  const [hasMicrophone, setHasMicrophone] = useState<boolean | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (isAppActive) microphone.isAvailable().then(setHasMicrophone, console.warn);
    }, [isAppActive, microphone]),
  );
  return hasMicrophone;
}
