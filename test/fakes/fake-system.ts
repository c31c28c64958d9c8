import type { AppStatus, System } from '../../src/services/system';

export class FakeSystem implements System {
  readonly listeners = new Set<(status: AppStatus) => void>();
  languageTag = 'en-US';
  isKeepingAwake = false;
  openSettingsCount = 0;
  private appStatus: AppStatus = 'active';

  setAppStatus(status: AppStatus) {
    this.appStatus = status;
    for (const listener of [...this.listeners]) listener(status);
  }

  getLanguageTag = () => this.languageTag;

  getAppStatus = () => this.appStatus;

  subscribeToAppStatus = (listener: (status: AppStatus) => void) => {
    const subscription = (status: AppStatus) => listener(status);
    this.listeners.add(subscription);
    return () => void this.listeners.delete(subscription);
  };

  setKeepAwake = async (isEnabled: boolean) => {
    this.isKeepingAwake = isEnabled;
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };
}
