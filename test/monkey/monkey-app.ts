import { MESSAGES } from '../../src/i18n/messages';
import { advanceTime, launchApp } from '../drivers/app-driver';
import { FakeDevice } from '../fakes/fake-device';
import { CardPointers } from './card-pointers';
import { monitorDevice } from './device-monitor';
import { selectSettings, storeFamilyData } from './family-data';
import { takeScreenSnapshot, type ScreenSnapshot } from './screen-snapshot';
import { countSubscriptions } from './subscription-counter';

export type MonkeyApp = Awaited<ReturnType<typeof launchMonkeyApp>>;

/** Launches the app at Home, with the settings of `seed` and a family's data stored. */
export async function launchMonkeyApp(seed: number) {
  const settings = selectSettings(seed);
  const messages = MESSAGES[settings.language];
  const device = new FakeDevice().storeSettings(settings);
  const expectedCards = storeFamilyData(device, settings.language);
  const subscriptionCounts = countSubscriptions();

  let snapshot: ScreenSnapshot | null = null;
  const onCommit = () => {
    snapshot = null;
  };
  await launchApp(device, { onCommit });
  await advanceTime(1000);

  return {
    device,
    settings,
    messages,
    expectedCards,
    pointers: new CardPointers(),
    deviceViolations: monitorDevice(device),
    /** The snapshot is cached until the next React commit. */
    getScreen: () => (snapshot ??= takeScreenSnapshot(messages)),
    countResources: () => ({
      ...subscriptionCounts,
      appStatus: device.system.listeners.size,
      timers: jest.getTimerCount(),
    }),
  };
}
