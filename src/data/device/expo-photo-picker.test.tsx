import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Size } from '../../domain/photo';
import { expoFileStore } from './expo-file-store';
import { createExpoPhotoPicker } from './expo-photo-picker';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { WEBP: 'webp' },
}));

const SCREEN_DENSITY = 3;
const RESULT_URI = 'file:///cache/ImageManipulator/result.webp';

const picker = createExpoPhotoPicker(expoFileStore);
const liveObjects = new Set<object>();

function createSharedObject<T extends object>(properties: T) {
  const sharedObject = { ...properties, release: () => liveObjects.delete(sharedObject) };
  liveObjects.add(sharedObject);
  return sharedObject;
}

function createContext(sourceSize: Size) {
  let size = sourceSize;
  const applySize = ({ width, height }: Size) => {
    size = { width, height };
    return context;
  };
  const context: object = createSharedObject({
    crop: applySize,
    resize: applySize,
    renderAsync: async () =>
      createSharedObject({ ...size, saveAsync: async () => ({ uri: RESULT_URI, ...size }) }),
  });
  return context;
}

/** Makes the parent choose a photo of `size` pixels, and returns the picker's copy of it. */
function choosePhoto(size: Size, isAnimated = false) {
  const original = new File(Paths.cache, 'ImagePicker/original');
  original.create({ intermediates: true, overwrite: true });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: original.uri }] });
  (Image.loadAsync as jest.Mock).mockImplementation(async () =>
    createSharedObject({
      width: size.width / SCREEN_DENSITY,
      height: size.height / SCREEN_DENSITY,
      isAnimated,
    }),
  );
  (ImageManipulator.manipulate as jest.Mock).mockImplementation((source) => {
    if (source.isAnimated) throw new Error('The drawable cannot be converted to a bitmap');
    return createContext(size);
  });
  return original;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Image.clearDiskCache).mockResolvedValue(true);
  liveObjects.clear();
});

it('returns null when the parent cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(picker.pickPhoto()).resolves.toBeNull();
});

it('reduces a photo by its size in pixels, not in points', async () => {
  choosePhoto({ width: 2250, height: 3000 });
  await expect(picker.pickPhoto()).resolves.toEqual({ uri: RESULT_URI, width: 900, height: 1200 });
});

it('accepts an animated image', async () => {
  choosePhoto({ width: 400, height: 500 }, true);
  await expect(picker.pickPhoto()).resolves.toMatchObject({ width: 400, height: 500 });
});

it('releases every bitmap', async () => {
  choosePhoto({ width: 2250, height: 3000 });
  await picker.pickPhoto();
  expect(liveObjects.size).toBe(0);
});

it("deletes the picker's copy of the original", async () => {
  const original = choosePhoto({ width: 2250, height: 3000 });
  await picker.pickPhoto();
  expect(original.exists).toBe(false);
});

it("deletes the image cache's copy of the original", async () => {
  choosePhoto({ width: 2250, height: 3000 });
  await picker.pickPhoto();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('rejects and deletes the original when it cannot be decoded', async () => {
  const original = choosePhoto({ width: 2250, height: 3000 });
  jest.mocked(Image.loadAsync).mockRejectedValue(new Error('Failed to load an image'));
  await expect(picker.pickPhoto()).rejects.toThrow('Failed to load an image');
  expect(original.exists).toBe(false);
});
