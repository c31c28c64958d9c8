import { screen } from '@testing-library/react-native';
import { CARDS } from '../../src/data/generated/catalog';
import {
  advanceTime,
  findButton,
  getButton,
  launchApp,
  pressButton,
  pressDialogButton,
  selectOption,
  toggleSwitch,
} from '../drivers/app-driver';
import { goBack, openSettings, passGate, recordVoice } from '../drivers/parent-driver';
import {
  collectWords,
  getShownWord,
  hasRecordingIndicator,
  swipeCard,
  swipeToWord,
  tapCard,
} from '../drivers/viewer-driver';
import { VOICE_MS } from '../fakes/fake-audio-output';
import { FakeDevice } from '../fakes/fake-device';

const listDeckCards = (deckId: string) => CARDS.filter((card) => card.deckId === deckId);

async function openBallRecorder(device = new FakeDevice()) {
  await launchApp(device.storeSettings({ showRecordButton: true }));
  await pressButton('Things');
  await swipeToWord('ball');
  await pressButton('Record your voice');
  await passGate();
  return device;
}

async function recordBall() {
  const device = await openBallRecorder();
  await recordVoice(2000);
  await pressButton('Save');
  await advanceTime(5000);
  device.audio.takePlayedClips();
  return device;
}

describe('acceptance checks', () => {
  it('1: plays the English word, then the animal sound after 300 ms', async () => {
    const { audio } = await launchApp();
    await pressButton('Animals');
    await advanceTime(VOICE_MS + 299);
    expect(audio.takePlayedClips()).toEqual(['voices/en/dog']);
    await advanceTime(1);
    expect(audio.takePlayedClips()).toEqual(['sounds/dog']);
  });

  it('2: plays only the voice when animal sounds are off', async () => {
    const { audio } = await launchApp();
    await openSettings();
    await toggleSwitch('Animal sounds');
    await goBack();
    await pressButton('Animals');
    await advanceTime(5000);
    expect(audio.takePlayedClips()).toEqual(['voices/en/dog']);
  });

  it('3: swipes to card 2 with the flip sound, and back to card 1', async () => {
    const [first, second] = listDeckCards('food');
    const { audio } = await launchApp();
    await pressButton('Food');
    audio.takePlayedClips();

    await swipeCard('left');
    expect(getShownWord()).toBe(second!.wordEn);
    expect(audio.takePlayedClips()).toEqual(['sounds/flip', `voices/en/${second!.id}`]);

    await swipeCard('right');
    expect(getShownWord()).toBe(first!.wordEn);
  });

  it('4: shows the indicator after a save, and plays the recording on a tap', async () => {
    const { audio } = await recordBall();
    expect(hasRecordingIndicator()).toBe(true);
    await tapCard();
    expect(audio.takePlayedClips()).toEqual(['capture-1']);
  });

  it('5: leaves the built-in voice and effect on other cards', async () => {
    const { audio } = await recordBall();
    await swipeToWord('clock');
    await advanceTime(5000);
    expect(audio.takePlayedClips().slice(-2)).toEqual(['voices/en/clock', 'sounds/clock']);
    expect(hasRecordingIndicator()).toBe(false);
  });

  it('6: returns to the built-in voice after a confirmed deletion', async () => {
    const { audio, disk } = await recordBall();
    await pressButton('Record your voice');
    await passGate();
    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(hasRecordingIndicator()).toBe(false);
    expect(audio.takePlayedClips()).toEqual(['voices/en/ball']);
    expect(disk.listPaths()).toEqual([]);
  });

  it('7: keeps the recording after a change to Spanish', async () => {
    const { audio } = await recordBall();
    await goBack();
    await openSettings();
    await selectOption('Español');
    await goBack();
    await pressButton('Cosas');
    expect(getShownWord()).toBe('pelota');
    expect(audio.takePlayedClips()).toEqual(['capture-1']);
  });

  it('7: orders the Dictionary by the Spanish words after a change to Spanish', async () => {
    await launchApp();
    await openSettings();
    await selectOption('Español');
    await goBack();
    await pressButton('Diccionario');

    const expectedWords = CARDS.filter((card) => card.letter === null && card.value === null)
      .map((card) => card.wordEs)
      .sort(new Intl.Collator('es').compare);
    expect(await collectWords(8)).toEqual(expectedWords.slice(0, 8));
  });

  it('8: advances without a touch and keeps the screen awake for 60 seconds', async () => {
    const { system } = await launchApp();
    await openSettings();
    await toggleSwitch('Move on by itself');
    await pressButton('Less time per card');
    await goBack();
    await pressButton('Colors');

    const colorCards = listDeckCards('colors');
    for (let index = 1; index <= 12; index += 1) {
      await advanceTime(5220);
      expect(getShownWord()).toBe(colorCards[index % colorCards.length]!.wordEn);
      expect(system.isKeepingAwake).toBe(true);
    }
  });

  it('9: shows no record button without a microphone', async () => {
    const device = new FakeDevice().storeSettings({ showRecordButton: true });
    device.microphone.isConnected = false;
    await launchApp(device);
    await pressButton('Animals');
    expect(getShownWord()).toBe('dog');
    expect(findButton('Record your voice')).toBeNull();
  });

  it('10: explains a denied permission and saves nothing', async () => {
    const device = new FakeDevice();
    device.microphone.answerPermissionPrompt = async () => false;
    await openBallRecorder(device);
    await pressButton('Record');

    expect(
      screen.getByText('Microphone access is off. You can allow it in system settings'),
    ).toBeOnTheScreen();
    expect(getButton('Open settings')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
    expect(device.disk.listPaths()).toEqual([]);
  });

  it('11: shuffles anew on each entry', async () => {
    await launchApp();
    await pressButton('Shuffle');
    const firstWords = await collectWords(10);
    await goBack();
    await pressButton('Shuffle');
    expect(await collectWords(10)).not.toEqual(firstWords);
  });

  it('12: shows Ñ and Spanish hint words in the Spanish alphabet', async () => {
    await launchApp(new FakeDevice().storeSettings({ language: 'es' }));
    await pressButton('Abecedario');
    const expectedWords = listDeckCards('alphabets').map((card) => card.hintWordEs);
    expect(await collectWords(27)).toEqual(expectedWords);

    await swipeToWord(CARDS.find((card) => card.letter === 'Ñ')!.hintWordEs!);
    expect(screen.getByText('Ññ')).toBeOnTheScreen();
  });
});
