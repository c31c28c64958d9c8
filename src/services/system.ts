/** `inactive` is iOS only: a system dialog, an incoming call or the app switcher is on top. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface System {
  /** Returns the device's preferred BCP 47 language tag. */
  getLanguageTag: () => string;
  getAppStatus: () => AppStatus;
  /** Returns the function that unsubscribes. */
  subscribeToAppStatus: (listener: (status: AppStatus) => void) => () => void;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  openSettings: () => Promise<void>;
}
