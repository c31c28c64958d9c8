import { advanceTime, launchApp, pressButton, setAppStatus } from '../drivers/app-driver';
import { goBack } from '../drivers/parent-driver';
import { getShownWord, sendTouch, swipeCard, tapCard } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';

async function openDeck(title: string, device = new FakeDevice()) {
  await launchApp(
    device.storeSettings({ autoForward: true, autoForwardSec: 3, showRecordButton: true }),
  );
  await pressButton(title);
  return device;
}

async function expectTurnAfter(durationMs: number) {
  const word = getShownWord();
  await advanceTime(durationMs - 1);
  expect(getShownWord()).toBe(word);
  await advanceTime(1);
  expect(getShownWord()).not.toBe(word);
}

describe('AutoForward', () => {
  it('waits for the interval when the audio is shorter', async () => {
    await openDeck('Numbers');
    await expectTurnAfter(3000);
  });

  it('waits for the audio when it is longer than the interval', async () => {
    await openDeck('Animals', new FakeDevice().storeRecording('dog', 4000));
    await expectTurnAfter(4000 + 300 + 1000);
  });

  it('restarts the interval after a swipe', async () => {
    await openDeck('Numbers');
    await advanceTime(2000);
    await swipeCard('left');
    await expectTurnAfter(3000);
  });

  it('turns one card when it advances during a swipe', async () => {
    await openDeck('Numbers');
    await advanceTime(2800);
    await sendTouch('down', { id: 0, x: 300, y: 300 });
    await advanceTime(500);
    await sendTouch('up', { id: 0, x: 100, y: 300 });
    expect(getShownWord()).toBe('two');
  });

  it('does not restart the interval after a tap', async () => {
    await openDeck('Numbers');
    await advanceTime(1899);
    await tapCard();
    await expectTurnAfter(1000);
  });

  it('advances when a finish event never comes', async () => {
    const device = new FakeDevice();
    device.audio.isFinishReported = false;
    await openDeck('Animals', device);
    await expectTurnAfter(6000);
  });

  it('pauses in the background and starts a new interval on return', async () => {
    const device = await openDeck('Numbers');
    await setAppStatus(device, 'background');
    await advanceTime(60_000);
    await setAppStatus(device, 'active');
    expect(getShownWord()).toBe('one');
    await expectTurnAfter(3000);
  });

  it('pauses while the Recording screen is open', async () => {
    const { audio } = await openDeck('Numbers');
    await pressButton('Record your voice');
    audio.takePlayedClips();
    await advanceTime(60_000);
    expect(audio.takePlayedClips()).toEqual([]);
    await pressButton('Close');
    expect(getShownWord()).toBe('one');
  });

  it('lets the screen sleep after the viewer closes', async () => {
    const { system } = await openDeck('Numbers');
    await goBack();
    expect(system.isKeepingAwake).toBe(false);
  });

  it('neither advances nor keeps the screen awake by default', async () => {
    const { system } = await launchApp();
    await pressButton('Numbers');
    await advanceTime(60_000);
    expect(getShownWord()).toBe('one');
    expect(system.isKeepingAwake).toBe(false);
  });
});
