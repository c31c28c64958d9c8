import { fireEvent, screen } from '@testing-library/react-native';
import { CARDS } from '../../src/data/generated/catalog';
import { advanceTime, launchApp, pressButton, setAppStatus } from '../drivers/app-driver';
import { goBack } from '../drivers/parent-driver';
import {
  collectWords,
  dragCard,
  getShownWord,
  sendTouch,
  swipeCard,
  swipeToWord,
  tapCard,
} from '../drivers/viewer-driver';
import { VOICE_MS } from '../fakes/fake-audio-output';
import { FakeDevice } from '../fakes/fake-device';

const ANIMALS = CARDS.filter((card) => card.deckId === 'animals');

async function openDeck(title: string, settings = {}) {
  const device = await launchApp(new FakeDevice().storeSettings(settings));
  await pressButton(title);
  return device;
}

describe('deck order', () => {
  it('wraps from the first card to the last', async () => {
    await openDeck('Numbers');
    await swipeCard('right');
    expect(getShownWord()).toBe('ten');
  });

  it('wraps from the last card to the first', async () => {
    await openDeck('Numbers');
    expect((await collectWords(11)).slice(-2)).toEqual(['ten', 'one']);
  });

  it('leaves Ñ out of the English alphabet', async () => {
    await openDeck('Alphabets');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ max: 26 });
  });

  it('moves the progress bar with the card', async () => {
    await openDeck('Numbers');
    await swipeCard('left');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 2, max: 10 });
  });

  it('starts at the first card on each entry', async () => {
    await openDeck('Animals');
    await swipeCard('left');
    await goBack();
    await pressButton('Animals');
    expect(getShownWord()).toBe('dog');
  });
});

describe('sound switches', () => {
  it('plays only the sound when the voice is off', async () => {
    const { audio } = await openDeck('Animals', { voiceOn: false });
    await advanceTime(5000);
    expect(audio.takePlayedClips()).toEqual(['sounds/dog']);
  });

  it('plays no effect when effects are off', async () => {
    const { audio } = await openDeck('Things', { effectsOn: false });
    await swipeToWord('clock');
    await advanceTime(5000);
    expect(audio.takePlayedClips().at(-1)).toBe('voices/en/clock');
  });

  it('plays no flip sound when it is off', async () => {
    const { audio } = await openDeck('Animals', { flipSoundOn: false });
    await swipeCard('left');
    expect(audio.takePlayedClips()).toEqual(['voices/en/dog', 'voices/en/cat']);
  });
});

describe('stopping playback', () => {
  it('restarts the sequence on a tap during the sound', async () => {
    const { audio } = await openDeck('Animals');
    await advanceTime(VOICE_MS + 400);
    await tapCard();
    expect(audio.listPlayingClips()).toEqual(['voices/en/dog']);
  });

  it('cancels the pending sound on a swipe during the gap', async () => {
    const { audio } = await openDeck('Animals');
    await advanceTime(VOICE_MS + 100);
    await swipeCard('left');
    await advanceTime(5000);
    expect(audio.takePlayedClips()).not.toContain('sounds/dog');
  });

  it('stops when the child leaves the deck', async () => {
    const { audio } = await openDeck('Animals');
    await goBack();
    expect(audio.listPlayingClips()).toEqual([]);
  });

  it('plays no sound after an interrupted voice', async () => {
    const { audio } = await openDeck('Animals');
    audio.interruptPlayback();
    await advanceTime(10_000);
    expect(audio.takePlayedClips()).toEqual(['voices/en/dog']);
  });

  it('releases every player in the background', async () => {
    const device = await openDeck('Animals');
    await setAppStatus(device, 'background');
    expect(device.audio.livePlayers.size).toBe(0);
  });

  it('plays nothing on return from the background', async () => {
    const device = await openDeck('Animals');
    await setAppStatus(device, 'background');
    device.audio.takePlayedClips();
    await setAppStatus(device, 'active');
    await advanceTime(10_000);
    expect(device.audio.takePlayedClips()).toEqual([]);
  });
});

describe('preloading', () => {
  it('loads no clip between a tap and its playback', async () => {
    const { audio } = await openDeck('Animals');
    await advanceTime(5000);
    audio.takePlayedClips();
    await tapCard();
    await advanceTime(5000);
    expect(audio.events.map(({ type }) => type)).toEqual(['play', 'play']);
  });

  it.each([-120, 120])('loads no clip after a flip of %i dp ends', async (deltaX) => {
    const { audio } = await openDeck('Animals');
    await dragCard(deltaX);
    audio.takePlayedClips();
    await advanceTime(5000);
    expect(audio.events[0]?.type).toBe('play');
    expect(audio.events.filter(({ type }) => type === 'load')).toEqual([]);
  });

  it('loads the clips again on return from the background, before any tap', async () => {
    const device = await openDeck('Animals');
    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    device.audio.takePlayedClips();
    await tapCard();
    expect(device.audio.events).toEqual([{ type: 'play', name: 'voices/en/dog' }]);
  });

  it('keeps six players through a long run of swipes', async () => {
    const { audio } = await openDeck('Animals');
    await collectWords(30);
    expect(audio.livePlayers.size).toBe(6);
  });
});

describe('rendering', () => {
  async function openDeckCountingCommits() {
    const onCommit = jest.fn();
    await launchApp(new FakeDevice().storeSettings({ showRecordButton: true }), { onCommit });
    await pressButton('Animals');
    await advanceTime(5000);
    onCommit.mockClear();
    return onCommit;
  }

  it('does not render while a finger drags', async () => {
    const onCommit = await openDeckCountingCommits();
    await sendTouch('down', { id: 0, x: 300, y: 300 });
    for (let x = 290; x > 100; x -= 10) await sendTouch('move', { id: 0, x, y: 300 });
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('commits at most twice for a swipe and its audio', async () => {
    const onCommit = await openDeckCountingCommits();
    await swipeCard('left');
    await advanceTime(5000);
    expect(getShownWord()).toBe('cat');
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(2);
  });

  it('mounts the photos of the current card and its two neighbors only', async () => {
    await openDeck('Animals');
    await collectWords(4);
    const photos = screen.getAllByTestId('card-photo', { includeHiddenElements: true });
    expect(photos.map((photo) => photo.props.source[0].uri)).toEqual(
      ANIMALS.slice(2, 5).map((card) => card.imageAsset),
    );
  });
});

describe('screen reader', () => {
  it.each([
    ['next', 'two'],
    ['previous', 'ten'],
  ])('turns the card with the "%s" action', async (actionName, expectedWord) => {
    await openDeck('Numbers');
    fireEvent(screen.getByTestId('card'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(screen.getByTestId('card')).toHaveAccessibleName(expectedWord);
  });
});
