import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import type { AppStatus, System } from '../../services/system';

const KEEP_AWAKE_TAG = 'auto-forward';

/** `unknown` occurs only at launch, when the app is about to become active. */
function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export const deviceSystem: System = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getAppStatus: () => toAppStatus(AppState.currentState),
  subscribeToAppStatus(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(toAppStatus(state));
    });
    return () => {
      subscription.remove();
    };
  },
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  openSettings: () => Linking.openSettings(),
};
