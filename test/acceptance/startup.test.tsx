import { screen } from '@testing-library/react-native';
import { advanceTime, findButton, getButton, launchApp, pressButton } from '../drivers/app-driver';
import { getShownWord } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';

describe('startup', () => {
  it('shows nine decks and the gear', async () => {
    await launchApp();
    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Parent settings',
      ...'Alphabets Numbers Colors Shapes Food Animals Things Dictionary Shuffle'.split(' '),
    ]);
  });

  it('stores nothing on a fresh install', async () => {
    const { disk } = await launchApp();
    expect([...disk.values.keys(), ...disk.listPaths()]).toEqual([]);
  });

  it('configures the audio mode', async () => {
    const { audio } = await launchApp();
    expect(audio.isConfigured).toBe(true);
  });

  it.each([
    ['es-MX', 'Animales'],
    ['es-419', 'Animales'],
    ['fr-FR', 'Animals'],
  ])('follows the device locale %s at first launch', async (languageTag, expectedTitle) => {
    const device = new FakeDevice();
    device.system.languageTag = languageTag;
    await launchApp(device);
    expect(getButton(expectedTitle)).toBeOnTheScreen();
  });

  it('shows no deck until the stored language is known', async () => {
    const device = new FakeDevice().storeSettings({ language: 'es' });
    const services = device.createServices();
    const readItem = services.storage.getItem;
    services.storage.getItem = (key) =>
      new Promise((resolve) => setTimeout(() => resolve(readItem(key)), 500));
    jest.spyOn(device, 'createServices').mockReturnValue(services);

    await launchApp(device);
    expect(findButton('Animals')).toBeNull();
    await advanceTime(500);
    expect(getButton('Animales')).toBeOnTheScreen();
  });

  it('shows Home while the recordings are still being reconciled', async () => {
    const device = new FakeDevice().storeRecording('dog');
    device.disk.selectFault = ({ name }) => (name === 'listFiles' ? 'kill' : undefined);
    await launchApp(device);
    await pressButton('Animals');
    expect(device.audio.takePlayedClips()).toEqual(['recording-dog']);
  });

  it('starts with defaults when the settings are corrupt', async () => {
    const device = new FakeDevice();
    device.disk.values.set('settings', '{"language":');
    await launchApp(device);
    expect(getButton('Animals')).toBeOnTheScreen();
  });

  it('starts with defaults when no read succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = new FakeDevice();
    device.disk.selectFault = () => 'failure';
    await launchApp(device);
    await pressButton('Animals');
    expect(getShownWord()).toBe('dog');
  });

  it.each(['/no/such/route', '/deck/dinosaurs'])('goes Home from %s', async (url) => {
    await launchApp(new FakeDevice(), { url });
    expect(getButton('Parent settings')).toBeOnTheScreen();
  });

  it('offers a way Home after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const device = new FakeDevice().storePhotoOverride('dog');
    const services = device.createServices();
    services.files.resolveUri = () => {
      throw new Error('Render failure');
    };
    jest.spyOn(device, 'createServices').mockReturnValue(services);

    await launchApp(device);
    await pressButton('Animals');
    await pressButton('Go to the decks');
    await pressButton('Numbers');
    expect(getShownWord()).toBe('one');
  });
});
