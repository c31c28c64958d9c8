import { deviceStorage } from './device-storage';

const mockManifest = { values: new Map<string, string>(), isDiskFull: false };

// As RNCAsyncStorage.mm does, this changes its memory before it writes to the disk.
jest.mock('@react-native-async-storage/async-storage', () => {
  const writeManifest = async () => {
    if (mockManifest.isDiskFull) throw new Error('Failed to write manifest file.');
  };
  return {
    getItem: async (key: string) => mockManifest.values.get(key) ?? null,
    setItem(key: string, value: string) {
      mockManifest.values.set(key, value);
      return writeManifest();
    },
    removeItem(key: string) {
      mockManifest.values.delete(key);
      return writeManifest();
    },
  };
});

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  mockManifest.values.clear();
  mockManifest.isDiskFull = false;
});

it('keeps the previous value after a rejected write', async () => {
  await deviceStorage.setItem('settings', 'old');
  mockManifest.isDiskFull = true;
  await expect(deviceStorage.setItem('settings', 'new')).rejects.toThrow('Failed to write');
  await expect(deviceStorage.getItem('settings')).resolves.toBe('old');
});

it('keeps a key absent after a rejected first write', async () => {
  mockManifest.isDiskFull = true;
  await expect(deviceStorage.setItem('settings', 'new')).rejects.toThrow('Failed to write');
  await expect(deviceStorage.getItem('settings')).resolves.toBeNull();
});
