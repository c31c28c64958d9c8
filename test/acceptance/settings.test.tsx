import { fireEvent, screen } from '@testing-library/react-native';
import appConfig from '../../app.json';
import { CREDITS, LICENSES } from '../../src/data/generated/credits';
import {
  getButton,
  launchApp,
  pressButton,
  relaunchApp,
  selectOption,
  toggleSwitch,
} from '../drivers/app-driver';
import { openSettings } from '../drivers/parent-driver';
import { FakeDevice } from '../fakes/fake-device';

async function launchSettings(device = new FakeDevice()) {
  await launchApp(device);
  await openSettings();
  return device;
}

describe('Settings', () => {
  it('stores every field under "settings"', async () => {
    const { disk } = await launchSettings();
    await toggleSwitch('Flip sound');
    expect(disk.readJson('settings')).toEqual({
      language: 'en',
      voiceOn: true,
      animalSoundOn: true,
      effectsOn: true,
      flipSoundOn: false,
      autoForward: false,
      autoForwardSec: 6,
      showRecordButton: false,
    });
  });

  it('changes its own text with the language', async () => {
    await launchSettings();
    await selectOption('Español');
    expect(screen.getByText('Ajustes')).toBeOnTheScreen();
  });

  it('keeps the language across a restart', async () => {
    const device = await launchSettings();
    await selectOption('Español');
    await relaunchApp(device);
    expect(getButton('Animales')).toBeOnTheScreen();
  });

  it.each([
    [3, 'Less time per card'],
    [15, 'More time per card'],
  ])('stops the interval at %i seconds', async (autoForwardSec, buttonName) => {
    await launchSettings(new FakeDevice().storeSettings({ autoForwardSec }));
    expect(getButton(buttonName)).toBeDisabled();
  });

  it('counts each of several taps that come before the first write ends', async () => {
    await launchSettings();
    const button = getButton('More time per card');
    for (let count = 0; count < 4; count += 1) fireEvent.press(button);
    expect(await screen.findByText('10 s')).toBeOnTheScreen();
  });

  it('reports a failed write and keeps showing the stored value', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { disk } = await launchSettings();
    disk.selectFault = ({ name }) => (name === 'setItem' ? 'failure' : undefined);
    await toggleSwitch('Voice');
    expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Voice' })).toBeChecked();
  });

  it('keeps the other stored fields when the read at start failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = new FakeDevice().storeSettings({ autoForwardSec: 12 });
    device.disk.selectFault = ({ target }) => (target === 'settings' ? 'failure' : undefined);
    await launchSettings(device);
    device.disk.selectFault = () => undefined;
    await toggleSwitch('Voice');
    expect(device.disk.readJson('settings')).toMatchObject({ autoForwardSec: 12, voiceOn: false });
  });

  it('explains Guided Access and app pinning', async () => {
    await launchSettings();
    expect(screen.getByText('Guided Access (iPhone, iPad)')).toBeOnTheScreen();
    expect(screen.getByText('App pinning (Android)')).toBeOnTheScreen();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await launchSettings();
    await pressButton('About Lorito');
  });

  it('shows the version and the privacy statement', () => {
    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText(/never connects to the internet/)).toBeOnTheScreen();
  });

  it('lists the credits', async () => {
    await pressButton('Credits');
    const { titleEn, author } = CREDITS.find((credit) => credit.author !== null)!;
    expect(screen.getByText(`Photo: ${titleEn}`)).toBeOnTheScreen();
    expect(screen.getAllByText(author!, { exact: false })).not.toHaveLength(0);
  });

  it('shows the text of a license', async () => {
    await pressButton(LICENSES.find(({ id }) => id.startsWith('OFL'))!.name);
    expect(screen.getByText(/^PERMISSION & CONDITIONS/)).toBeOnTheScreen();
  });
});
