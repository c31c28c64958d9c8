import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProvider } from './hooks/use-app-context';
import type { Services } from './services/services';

// `useAppStartup` hides it.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={require.context('../app')} />
    </AppProvider>
  );
}
