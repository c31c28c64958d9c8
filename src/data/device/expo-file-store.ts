/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous throw into a rejection. */
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../../services/file-store';

/** The cache directories of the recorder (Android, iOS), the picker and the manipulator. */
const TEMPORARY_DIRECTORIES = ['Audio', 'ExpoAudio', 'ImagePicker', 'ImageManipulator'];

/** Returns a new object on each call, because `move` changes the `uri` of its receiver. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileStore: FileStore = {
  resolveUri: (path) => getFile(path).uri,

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },

  hasFile: async (path) => getFile(path).exists,

  readBytes: async (path) => getFile(path).bytes(),

  async readAssetText(assetId) {
    // On Android this copies the resource out of the app package. It uses no network.
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return new File(asset.localUri ?? asset.uri).text();
  },

  async getModifiedAt(path) {
    const { lastModified } = getFile(path);
    if (lastModified === null) throw new Error(`File "${path}" has no modification time`);
    return lastModified;
  },

  async importFile(sourceUri, path) {
    const target = getFile(path);
    target.parentDirectory.create({ idempotent: true, intermediates: true });
    await new File(sourceUri).copy(target);
  },

  // `overwrite` is not set: it deletes the target before the move, which is not atomic.
  moveFile: async (sourcePath, targetPath) => getFile(sourcePath).move(getFile(targetPath)),

  async deleteFile(path) {
    deleteIfPresent(getFile(path));
  },

  async deleteTemporaryFile(uri) {
    deleteIfPresent(new File(uri));
  },

  async deleteAllTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
