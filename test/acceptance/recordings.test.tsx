import { screen } from '@testing-library/react-native';
import { CARDS } from '../../src/data/generated/catalog';
import {
  advanceTime,
  findButton,
  getButton,
  launchApp,
  pressButton,
  pressDialogButton,
  setAppStatus,
} from '../drivers/app-driver';
import { goBack, openSettings, passGate, recordVoice } from '../drivers/parent-driver';
import { hasRecordingIndicator } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';

async function openSettingsRow(name: string | RegExp, device = new FakeDevice()) {
  await launchApp(device);
  await openSettings();
  await pressButton(name);
  return device;
}

describe('the record button', () => {
  it('is hidden by default', async () => {
    await launchApp();
    await pressButton('Animals');
    expect(findButton('Record your voice')).toBeNull();
  });

  it('hides on foreground after the microphone is unplugged', async () => {
    const device = await launchApp(new FakeDevice().storeSettings({ showRecordButton: true }));
    await pressButton('Animals');
    await setAppStatus(device, 'background');
    device.microphone.isConnected = false;
    await setAppStatus(device, 'active');
    expect(findButton('Record your voice')).toBeNull();
  });

  it('hides on focus after the microphone is unplugged', async () => {
    const device = await launchApp(new FakeDevice().storeSettings({ showRecordButton: true }));
    await pressButton('Animals');
    await pressButton('Record your voice');
    await passGate();
    device.microphone.isConnected = false;
    await pressButton('Cancel');
    expect(findButton('Record your voice')).toBeNull();
  });
});

describe('an unplayable recording', () => {
  it('gives way to the built-in voice in the same showing when its file is missing', async () => {
    const { audio, disk } = await launchApp(new FakeDevice().storeRecording('dog'));
    disk.files.clear();
    await pressButton('Animals');
    await advanceTime(5000);
    expect(audio.takePlayedClips()).toEqual(['voices/en/dog', 'sounds/dog']);
    expect(hasRecordingIndicator()).toBe(false);
    expect(disk.readJson('recordingIndex')).toEqual([]);
  });

  it('is set aside, not deleted, when it cannot be decoded', async () => {
    const { audio, disk } = await launchApp(new FakeDevice().storeRecording('dog'));
    disk.writeFile('recordings/dog.m4a', Buffer.from('noise'));
    await pressButton('Animals');
    expect(audio.takePlayedClips()).toEqual(['voices/en/dog']);
    expect(disk.listPaths()).toEqual(['recordings/dog.m4a.corrupt']);
  });

  it('is set aside when its header is valid and only its audio fails', async () => {
    const { audio, disk } = await launchApp(new FakeDevice().storeRecording('dog'));
    audio.canDecode = (name) => name !== 'recording-dog';
    await pressButton('Animals');
    await advanceTime(5000);
    expect(disk.listPaths()).toEqual(['recordings/dog.m4a.corrupt']);
  });

  it('keeps its entry when no clip at all can play', async () => {
    const { audio } = await launchApp(new FakeDevice().storeRecording('dog'));
    audio.canDecode = () => false;
    await pressButton('Animals');
    await advanceTime(5000);
    expect(hasRecordingIndicator()).toBe(true);
  });

  it('keeps its entry after a playback timeout', async () => {
    const { audio } = await launchApp(new FakeDevice().storeRecording('dog'));
    audio.isFinishReported = false;
    await pressButton('Animals');
    await advanceTime(10_000);
    expect(hasRecordingIndicator()).toBe(true);
  });
});

describe('My recordings', () => {
  const createDevice = () => new FakeDevice().storeRecording('dog', 1100).storeRecording('ball');

  it('shows the word, deck and duration', async () => {
    await openSettingsRow(/^My recordings/, createDevice());
    expect(screen.getByText('dog')).toBeOnTheScreen();
    expect(screen.getByText('Animals · 1.1 s')).toBeOnTheScreen();
  });

  it('plays one recording at a time', async () => {
    const { audio } = await openSettingsRow(/^My recordings/, createDevice());
    await pressButton('Play dog');
    await pressButton('Play ball');
    expect(audio.listPlayingClips()).toEqual(['recording-ball']);
  });

  it('deletes one recording after a confirmation', async () => {
    const { disk } = await openSettingsRow(/^My recordings/, createDevice());
    await pressButton('Delete dog');
    expect(screen.getByText('“dog” will go back to the built-in voice.')).toBeOnTheScreen();
    await pressDialogButton('Delete');
    expect(findButton('Play dog')).toBeNull();
    expect(disk.listPaths()).toEqual(['recordings/ball.m4a']);
  });

  it('mounts only a window of 400 entries', async () => {
    const device = new FakeDevice();
    for (const card of CARDS) device.storeRecording(card.id);
    await openSettingsRow(`My recordings, ${CARDS.length}`, device);
    expect(screen.getAllByRole('button', { name: /^Play/ }).length).toBeLessThan(40);
  });

  it('leads to Record a deck when it is empty', async () => {
    await openSettingsRow('My recordings');
    expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
    await pressButton('Record a deck');
    expect(getButton('Numbers, 0 of 10 recorded')).toBeOnTheScreen();
  });

  it('deletes all recordings after a confirmation', async () => {
    const { disk } = await openSettingsRow('Delete all recordings', createDevice());
    await pressDialogButton('Delete');
    expect(disk.listPaths()).toEqual([]);
    expect(getButton('Delete all recordings')).toBeDisabled();
  });
});

describe('Record a deck', () => {
  async function openNumbers(device = new FakeDevice()) {
    await openSettingsRow('Record a deck', device);
    await pressButton(/^Numbers/);
    return device;
  }

  it('takes three taps a card', async () => {
    const { disk } = await openNumbers();
    await recordVoice(1000);
    await pressButton('Save and next');
    expect(disk.listPaths()).toEqual(['recordings/number-1.m4a']);
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('leaves out the cards that have a recording', async () => {
    await openNumbers(new FakeDevice().storeRecording('number-1'));
    expect(screen.getByText('1 of 9')).toBeOnTheScreen();
    expect(screen.getByText('two')).toBeOnTheScreen();
  });

  it('does not carry a recording over to the next card on Skip', async () => {
    await openNumbers();
    await recordVoice(1000);
    await pressButton('Skip');
    expect(screen.getByText('two')).toBeOnTheScreen();
    expect(getButton('Save and next')).toBeDisabled();
  });

  it('keeps what was saved when the parent leaves midway', async () => {
    await openNumbers();
    await recordVoice(1000);
    await pressButton('Save and next');
    await pressButton('Done');
    await goBack(2);
    await pressButton('Numbers');
    expect(hasRecordingIndicator()).toBe(true);
  });

  it('asks before Done discards an unsaved recording', async () => {
    await openNumbers();
    await recordVoice(1000);
    await pressButton('Done');
    await pressDialogButton('Cancel');
    expect(getButton('Save and next')).toBeEnabled();
    await pressButton('Done');
    await pressDialogButton('Discard');
    expect(getButton('Numbers, 0 of 10 recorded')).toBeOnTheScreen();
  });

  it('says how many cards were skipped at the end', async () => {
    await openNumbers();
    for (let count = 0; count < 10; count += 1) await pressButton('Skip');
    expect(screen.getByText(/^You skipped 10 cards/)).toBeOnTheScreen();
  });
});
