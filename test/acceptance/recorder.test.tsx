import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  findButton,
  getButton,
  launchApp,
  pressButton,
  pressDialogButton,
  setAppStatus,
} from '../drivers/app-driver';
import { passGate, recordVoice } from '../drivers/parent-driver';
import { hasRecordingIndicator } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';
import { readM4aLabel } from '../fakes/m4a';

async function openRecorder(device = new FakeDevice(), deckTitle = 'Animals') {
  await launchApp(device.storeSettings({ showRecordButton: true }));
  await pressButton(deckTitle);
  await pressButton('Record your voice');
  await passGate();
  device.audio.takePlayedClips();
  return device;
}

function readStoredLabel({ disk }: FakeDevice) {
  return readM4aLabel(disk.files.get('recordings/dog.m4a')!.bytes);
}

describe('recording', () => {
  it('asks for the permission at the first Record press only', async () => {
    const { microphone } = await openRecorder();
    expect(microphone.permissionRequestCount).toBe(0);
    await recordVoice(1000);
    await recordVoice(1000);
    expect(microphone.permissionRequestCount).toBe(1);
  });

  it('shows a running timer', async () => {
    await openRecorder();
    await pressButton('Record');
    await advanceTime(2100);
    expect(screen.getByRole('timer')).toHaveTextContent('2.1 / 5.0 s');
  });

  it('stops by itself at 5 seconds', async () => {
    const { microphone } = await openRecorder();
    await pressButton('Record');
    await advanceTime(5000);
    expect(microphone.isOpen).toBe(false);
    expect(getButton('Save')).toBeEnabled();
  });

  it('discards a recording under 300 ms', async () => {
    const { disk } = await openRecorder();
    await recordVoice(299);
    expect(screen.getByText('Too short — try again')).toBeOnTheScreen();
    expect(disk.temporaryFiles.size).toBe(0);
  });

  it('keeps the previous recording when the next is too short', async () => {
    const { audio } = await openRecorder();
    await recordVoice(1000);
    await recordVoice(100);
    await pressButton('Play');
    expect(audio.takePlayedClips()).toEqual(['capture-1']);
  });

  it('warns before a silent recording is saved', async () => {
    const { microphone } = await openRecorder();
    microphone.levelDb = -70;
    await recordVoice(1000);
    expect(screen.getByText(/We didn’t hear anything/)).toBeOnTheScreen();
    expect(getButton('Save anyway')).toBeEnabled();
  });

  it('asks for the letter alone on a letter card', async () => {
    await openRecorder(new FakeDevice(), 'Alphabets');
    expect(screen.getByText(/^Say only the letter/)).toBeOnTheScreen();
  });

  it('plays the saved recording when there is no new recording', async () => {
    const { audio } = await openRecorder(new FakeDevice().storeRecording('dog'));
    await pressButton('Play');
    expect(audio.takePlayedClips()).toEqual(['recording-dog']);
  });
});

describe('saving and deleting', () => {
  it('stores the file and an index entry with a relative path', async () => {
    const { disk } = await openRecorder();
    await recordVoice(2000);
    await pressButton('Save');
    expect(disk.listPaths()).toEqual(['recordings/dog.m4a']);
    expect(disk.readJson('recordingIndex')).toEqual([
      {
        cardId: 'dog',
        fileUri: 'recordings/dog.m4a',
        durationMs: 2000,
        createdAt: new Date().toISOString(),
      },
    ]);
  });

  it('plays the new audio, then the card’s sound, after a replacement', async () => {
    const { audio } = await openRecorder(new FakeDevice().storeRecording('dog'));
    await recordVoice(1000);
    await pressButton('Save');
    await advanceTime(5000);
    expect(audio.takePlayedClips()).toEqual(['capture-1', 'sounds/dog']);
  });

  it('keeps the previous recording when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = await openRecorder(new FakeDevice().storeRecording('dog'));
    await recordVoice(1000);
    device.disk.isFull = true;
    await pressButton('Save');
    expect(screen.getByText('Not enough space to save')).toBeOnTheScreen();
    expect(readStoredLabel(device)).toBe('recording-dog');
  });

  it('saves the same recording on a second attempt after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = await openRecorder();
    await recordVoice(1000);
    device.disk.selectFault = ({ name }) => (name === 'moveFile' ? 'failure' : undefined);
    await pressButton('Save');
    expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
    device.disk.selectFault = () => undefined;
    await pressButton('Save');
    expect(readStoredLabel(device)).toBe('capture-1');
  });

  it('removes the temporary file on Cancel', async () => {
    const { disk } = await openRecorder();
    await recordVoice(1000);
    await pressButton('Cancel');
    expect(disk.temporaryFiles.size).toBe(0);
    expect(hasRecordingIndicator()).toBe(false);
  });

  it('keeps the recording when the deletion is cancelled', async () => {
    const device = await openRecorder(new FakeDevice().storeRecording('dog'));
    await pressButton('Delete');
    await pressDialogButton('Cancel');
    expect(readStoredLabel(device)).toBe('recording-dog');
  });

  it('discards an unsaved recording and keeps the saved recording', async () => {
    const { audio } = await openRecorder(new FakeDevice().storeRecording('dog'));
    await recordVoice(1000);
    await pressButton('Discard');
    await pressButton('Play');
    expect(audio.takePlayedClips()).toEqual(['recording-dog']);
  });
});

describe('the microphone', () => {
  it('closes on Cancel during a recording', async () => {
    const { microphone } = await openRecorder();
    await pressButton('Record');
    await pressButton('Cancel');
    expect(microphone.isOpen).toBe(false);
  });

  it('closes in the background and reports the interruption', async () => {
    const device = await openRecorder();
    await pressButton('Record');
    await setAppStatus(device, 'background');
    expect(device.microphone.isOpen).toBe(false);
    expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
  });

  it('reports an interruption by a call', async () => {
    const { microphone } = await openRecorder();
    await pressButton('Record');
    await act(async () => microphone.interruptCapture());
    expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
  });

  it('stays closed when the screen closes during the permission prompt', async () => {
    const { microphone } = await openRecorder();
    microphone.answerPermissionPrompt = () => new Promise((grant) => setTimeout(grant, 1000, true));
    await pressButton('Record');
    await pressButton('Cancel');
    await advanceTime(1000);
    expect(microphone.isOpen).toBe(false);
  });

  it('records after a permission prompt that backgrounded the app, as on Android', async () => {
    const device = await openRecorder();
    device.microphone.answerPermissionPrompt = async () => {
      device.system.setAppStatus('background');
      device.system.setAppStatus('active');
      return true;
    };
    await pressButton('Record');
    expect(getButton('Stop')).toBeOnTheScreen();
  });

  it('clears the permission message on return from system settings', async () => {
    const device = await openRecorder();
    device.microphone.answerPermissionPrompt = async () => false;
    await pressButton('Record');
    await pressButton('Open settings');
    expect(device.system.openSettingsCount).toBe(1);

    await setAppStatus(device, 'background');
    device.microphone.isPermitted = true;
    await setAppStatus(device, 'active');
    expect(findButton('Open settings')).toBeNull();
  });

  it.each([{ isConnected: false }, { isBusy: true }])('reports %j', async (condition) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { microphone } = await openRecorder();
    Object.assign(microphone, condition);
    await pressButton('Record');
    expect(screen.getByText(/isn’t connected, or another app/)).toBeOnTheScreen();
  });

  it('reports a recording that left no audio', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { microphone } = await openRecorder();
    microphone.isFileEmpty = true;
    await recordVoice(2000);
    expect(screen.getByText('That didn’t record. Please try again.')).toBeOnTheScreen();
  });
});
