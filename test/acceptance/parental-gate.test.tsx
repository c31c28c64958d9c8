import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  advanceTime,
  findButton,
  getButton,
  launchApp,
  pressButton,
  setAppStatus,
} from '../drivers/app-driver';
import { answerGate, goBack, openSettings, passGate, recordVoice } from '../drivers/parent-driver';
import { getShownWord, swipeCard } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';

function isGateShown() {
  return screen.queryByText('For grown-ups') !== null;
}

async function failGate(attemptCount: number) {
  for (let count = 0; count < attemptCount; count += 1) {
    await pressButton('Parent settings');
    await answerGate('1');
  }
}

async function spendTimeInBackground(device: FakeDevice, durationMs: number) {
  await setAppStatus(device, 'background');
  await advanceTime(durationMs);
  await setAppStatus(device, 'active');
}

async function leaveSettingsForAnimals(device = new FakeDevice()) {
  await launchApp(device.storeSettings({ showRecordButton: true }));
  await openSettings();
  await goBack();
  await pressButton('Animals');
  return device;
}

describe('the gear', () => {
  it('opens Settings after the correct answer', async () => {
    await launchApp();
    await openSettings();
    expect(screen.getByText('Settings')).toBeOnTheScreen();
  });

  it('asks in Spanish when that is the language', async () => {
    await launchApp(new FakeDevice().storeSettings({ language: 'es' }));
    await pressButton('Ajustes para padres');
    expect(screen.getByTestId('gate-question')).toHaveTextContent(/^\D+ más \D+$/);
  });

  it('returns to Home after a wrong answer', async () => {
    await launchApp();
    await failGate(1);
    expect(getButton('Animals')).toBeOnTheScreen();
  });

  it('asks again straight after leaving Settings', async () => {
    await launchApp();
    await openSettings();
    await goBack();
    await pressButton('Parent settings');
    expect(isGateShown()).toBe(true);
  });

  it('disables the keypad for 30 seconds after three wrong answers', async () => {
    await launchApp();
    await failGate(3);
    await pressButton('Parent settings');
    await advanceTime(29_000);
    expect(getButton('Confirm')).toBeDisabled();
    await advanceTime(1000);
    expect(getButton('Confirm')).toBeEnabled();
  });

  it('counts only consecutive wrong answers', async () => {
    await launchApp();
    await failGate(2);
    await openSettings();
    await goBack();
    await failGate(2);
    await pressButton('Parent settings');
    expect(getButton('Confirm')).toBeEnabled();
  });
});

describe('deep links', () => {
  it.each(['/settings', '/settings/recordings', '/settings/record/dog', '/record/dog'])(
    'asks before %s',
    async (url) => {
      await launchApp(new FakeDevice(), { url });
      expect(isGateShown()).toBe(true);
      expect(screen.queryByText(/Settings|recordings|Your voice/, { hidden: true })).toBeNull();
    },
  );

  it('asks during the grace period too', async () => {
    await leaveSettingsForAnimals();
    await act(async () => router.push('/record/dog'));
    expect(isGateShown()).toBe(true);
  });

  it('asks again when Back leads from a linked deck to Settings', async () => {
    await launchApp();
    await openSettings();
    await act(async () => router.push('/deck/animals'));
    await act(async () => router.back());
    expect(isGateShown()).toBe(true);
  });
});

describe('time in the background', () => {
  it('keeps Settings open for under five minutes', async () => {
    const device = await launchApp();
    await openSettings();
    await spendTimeInBackground(device, 299_000);
    expect(isGateShown()).toBe(false);
  });

  it('covers Settings and its open dialog after five minutes', async () => {
    const device = await launchApp(new FakeDevice().storeRecording('dog'));
    await openSettings();
    await pressButton('Delete all recordings');
    await spendTimeInBackground(device, 300_000);
    expect(isGateShown()).toBe(true);
    expect(screen.queryByTestId('confirmation-dialog', { hidden: true })).toBeNull();
  });

  it('keeps an unsaved recording behind the gate', async () => {
    const device = await leaveSettingsForAnimals();
    await pressButton('Record your voice');
    await recordVoice(1000);
    await spendTimeInBackground(device, 300_000);
    expect(findButton('Save')).toBeNull();
    await passGate();
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('the record button', () => {
  it('returns to the card after a wrong answer', async () => {
    await launchApp(new FakeDevice().storeSettings({ showRecordButton: true }));
    await pressButton('Animals');
    await swipeCard('left');
    await pressButton('Record your voice');
    await answerGate('1');
    expect(getShownWord()).toBe('cat');
  });

  it('skips the gate within 60 seconds of leaving Settings', async () => {
    await leaveSettingsForAnimals();
    await advanceTime(59_000);
    await pressButton('Record your voice');
    expect(getButton('Record')).toBeOnTheScreen();
  });

  it('skips the gate within 60 seconds of a Save', async () => {
    await leaveSettingsForAnimals();
    await pressButton('Record your voice');
    await advanceTime(120_000);
    await recordVoice(1000);
    await pressButton('Save');
    await swipeCard('left');
    await pressButton('Record your voice');
    expect(getButton('Record')).toBeOnTheScreen();
  });

  it('asks after 60 seconds', async () => {
    await leaveSettingsForAnimals();
    await advanceTime(60_000);
    await pressButton('Record your voice');
    expect(isGateShown()).toBe(true);
  });

  it('asks after any time in the background', async () => {
    await spendTimeInBackground(await leaveSettingsForAnimals(), 1000);
    await pressButton('Record your voice');
    expect(isGateShown()).toBe(true);
  });

  it('always asks for a card that has a recording', async () => {
    await leaveSettingsForAnimals(new FakeDevice().storeRecording('dog'));
    await pressButton('Record your voice');
    expect(isGateShown()).toBe(true);
  });

  it('asks after the gear was opened and closed without an answer', async () => {
    await launchApp(new FakeDevice().storeSettings({ showRecordButton: true }));
    await pressButton('Parent settings');
    await pressButton('Close');
    await pressButton('Animals');
    await pressButton('Record your voice');
    expect(isGateShown()).toBe(true);
  });
});
