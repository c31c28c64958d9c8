import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAppStartup } from '../hooks/use-app-startup';
import { useStackOptions } from '../hooks/use-stack-options';

export function RootNavigator(): ReactElement | null {
  const isReady = useAppStartup();
  const { screenOptions, modalOptions } = useStackOptions();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="index" />
        <Stack.Screen
          name="deck/[deckId]"
          // On iOS 26 a right swipe anywhere would otherwise close the viewer.
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="record/[cardId]" options={modalOptions} />
      </Stack>
    </GestureHandlerRootView>
  );
}
