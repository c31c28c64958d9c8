import { Stack, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useAppContext } from '../hooks/use-app-context';
import { useIsGateOpen } from '../hooks/use-gate-lock';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useStackOptions } from '../hooks/use-stack-options';
import { startGracePeriod } from '../use-cases/gate-access';
import { ParentalGateGuard } from './parental-gate-guard';

export function SettingsNavigator(): ReactElement {
  const { goHome } = useScreenNavigation();
  return (
    <ParentalGateGuard onLeave={goHome}>
      <SettingsStack />
    </ParentalGateGuard>
  );
}

function SettingsStack(): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const isGateOpen = useIsGateOpen();
  const { screenOptions, modalOptions } = useStackOptions();

  useEffect(() => {
    if (!isGateOpen) return;
    return navigation.addListener('beforeRemove', () => {
      startGracePeriod(context);
    });
  }, [context, isGateOpen, navigation]);

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="index" />
      <Stack.Screen name="record/[cardId]" options={modalOptions} />
      <Stack.Screen name="record-deck/[deckId]" options={modalOptions} />
      <Stack.Screen name="add-card/record" options={modalOptions} />
    </Stack>
  );
}
