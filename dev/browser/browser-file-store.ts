import { Asset } from 'expo-asset';
import { createStore, del, entries, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/file-store';

interface StoredFile {
  blob: Blob;
  modifiedAt: number;
}

/** A document directory in IndexedDB. It is mirrored in memory, as `resolveUri` is synchronous. */
export function createBrowserFileStore(): FileStore {
  const database = createStore('lorito', 'files');
  const files = new Map<string, StoredFile>();
  const objectUrls = new WeakMap<StoredFile, string>();
  const loading = entries<string, StoredFile>(database).then((storedEntries) => {
    for (const [path, file] of storedEntries) files.set(path, file);
  });

  const getFile = async (path: string): Promise<StoredFile> => {
    await loading;
    const file = files.get(path);
    if (!file) throw new Error(`File "${path}" does not exist`);
    return file;
  };

  return {
    resolveUri(path) {
      const file = files.get(path);
      if (!file) return 'data:,';
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(file.blob);
      objectUrls.set(file, objectUrl);
      return objectUrl;
    },
    listFiles: (directory) =>
      loading.then(() => [...files.keys()].filter((path) => path.startsWith(`${directory}/`))),
    hasFile: (path) => loading.then(() => files.has(path)),
    readBytes: async (path) => new Uint8Array(await (await getFile(path)).blob.arrayBuffer()),
    readAssetText: async (assetId) => (await fetch(Asset.fromModule(assetId).uri)).text(),
    getModifiedAt: async (path) => (await getFile(path)).modifiedAt,

    async importFile(sourceUri, path) {
      const file = { blob: await (await fetch(sourceUri)).blob(), modifiedAt: Date.now() };
      await set(path, file, database);
      files.set(path, file);
    },
    async moveFile(sourcePath, targetPath) {
      const file = await getFile(sourcePath);
      await database('readwrite', (store) => {
        // `add` aborts the transaction if the target exists.
        store.add(file, targetPath);
        store.delete(sourcePath);
        return promisifyRequest(store.transaction);
      });
      files.delete(sourcePath);
      files.set(targetPath, file);
    },
    async deleteFile(path) {
      await del(path, database);
      files.delete(path);
    },
    deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
      return Promise.resolve();
    },
    // Object URLs end with the page. The app awaits this before it resolves any path.
    deleteAllTemporaryFiles: () => loading,
    async getAvailableBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
