import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  advanceTime,
  getButton,
  launchApp,
  pressButton,
  setAppStatus,
} from '../drivers/app-driver';
import { goBack } from '../drivers/parent-driver';
import { dragCard, getShownWord, sendTouch, swipeCard, tapCard } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';

const PALM = { id: 7, x: 80, y: 600 };

async function openNumbers() {
  const device = await launchApp();
  await pressButton('Numbers');
  await advanceTime(2000);
  device.audio.takePlayedClips();
  return device;
}

async function pressAtOnce(names: string[]) {
  const buttons = names.map((name) => getButton(name));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  await advanceTime(0);
}

function countViewers() {
  return screen.queryAllByTestId('card', { includeHiddenElements: true }).length;
}

describe('touches on the card', () => {
  it('speaks on a tap while a palm rests on the card', async () => {
    const { audio } = await openNumbers();
    await sendTouch('down', PALM);
    await tapCard();
    expect(audio.takePlayedClips()).toEqual(['voices/en/number-1']);
  });

  it('turns the card on a swipe while a palm rests on it', async () => {
    await openNumbers();
    await sendTouch('down', PALM);
    await advanceTime(500);
    await swipeCard('left');
    expect(getShownWord()).toBe('two');
  });

  it('speaks on a long, wobbly press', async () => {
    const { audio } = await openNumbers();
    await sendTouch('down', { id: 0, x: 200, y: 300 });
    await sendTouch('move', { id: 0, x: 170, y: 315 });
    await advanceTime(3000);
    await sendTouch('up', { id: 0, x: 220, y: 280 });
    expect(audio.takePlayedClips()).toEqual(['voices/en/number-1']);
  });

  it.each([
    ['short', -40, 0],
    ['diagonal', -50, 80],
    ['long', -900, 0],
  ])('turns exactly one card on a %s swipe', async (_name, deltaX, deltaY) => {
    await openNumbers();
    await dragCard(deltaX, deltaY);
    await advanceTime(1000);
    expect(getShownWord()).toBe('two');
  });

  it('shows the current card again when a swipe ends while the viewer is paused', async () => {
    const device = await openNumbers();
    await sendTouch('down', { id: 0, x: 700, y: 300 });
    await sendTouch('move', { id: 0, x: 50, y: 300 });
    await setAppStatus(device, 'inactive');
    await sendTouch('up', { id: 0, x: 50, y: 300 });
    await setAppStatus(device, 'active');
    await advanceTime(1000);
    expect(getAnimatedStyle(screen.getByTestId('card-face'))).toMatchObject({ opacity: 1 });
  });

  it('speaks only the last card after rapid swipes', async () => {
    const { audio } = await openNumbers();
    for (let count = 0; count < 4; count += 1) {
      await dragCard(-100);
      await advanceTime(120);
    }
    await advanceTime(2000);
    expect(getShownWord()).toBe('five');
    expect(audio.takePlayedClips().filter((name) => name !== 'sounds/flip')).toEqual([
      'voices/en/number-5',
    ]);
  });
});

describe('navigation', () => {
  it('opens one viewer on five fast taps', async () => {
    await launchApp();
    await pressAtOnce(Array(5).fill('Animals'));
    expect(countViewers()).toBe(1);
  });

  it('opens one viewer when two tiles are pressed at once', async () => {
    await launchApp();
    await pressAtOnce(['Animals', 'Food']);
    expect(countViewers()).toBe(1);
  });

  it('navigates once when Back and the record button are pressed at once', async () => {
    await launchApp(new FakeDevice().storeSettings({ showRecordButton: true }));
    await pressButton('Animals');
    await pressAtOnce(['Back', 'Record your voice']);
    expect(getButton('Parent settings')).toBeOnTheScreen();
  });

  it('opens a deck again after returning to Home', async () => {
    await openNumbers();
    await goBack();
    await pressButton('Animals');
    expect(getShownWord()).toBe('dog');
  });

  if (Platform.OS === 'android') {
    it('returns to Home on the back button', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await openNumbers();
      await act(async () => void addEventListener.mock.lastCall![1]({} as never));
      expect(getButton('Parent settings')).toBeOnTheScreen();
    });
  }
});
