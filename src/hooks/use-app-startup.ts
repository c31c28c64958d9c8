import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadFamilyData, loadStartupState } from '../use-cases/load-app-state';
import { watchAppStatus } from '../use-cases/watch-app-status';
import { useAppContext } from './use-app-context';

const FONT_ASSETS = {
  Fredoka_600SemiBold,
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

/** Returns true once Home can render with its fonts and in the stored language. */
export function useAppStartup(): boolean {
  const context = useAppContext();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStartupState(context).then(() => {
      setIsStateLoaded(true);
    });
    return watchAppStatus(context);
  }, [context]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    void loadFamilyData(context);
  }, [context, isReady]);

  return isReady;
}
