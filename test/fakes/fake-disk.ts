import { readFileSync } from 'node:fs';
import type { FileStore } from '../../src/services/file-store';
import type { KeyValueStorage } from '../../src/services/key-value-storage';

export type Fault = 'failure' | 'kill';

export interface Operation {
  name: keyof FileStore | keyof KeyValueStorage;
  /** The storage key, path or URI. */
  target: string;
}

/** The key-value storage and the files of a device. It outlives a run of the app. */
export class FakeDisk {
  readonly values = new Map<string, string>();
  readonly files = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  readonly temporaryFiles = new Map<string, Uint8Array>();
  documentUri = 'file:///container-1/Documents/';
  isFull = false;
  /** Decides, before each operation, whether it fails or the process dies. */
  selectFault: (operation: Operation) => Fault | undefined = () => undefined;
  onKill: () => void = () => undefined;
  private processId = 0;
  private temporaryFileCount = 0;

  writeFile(path: string, bytes: Uint8Array) {
    this.files.set(path, { bytes, modifiedAt: Date.now() });
  }

  writeTemporaryFile(bytes: Uint8Array) {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  readUri(uri: string) {
    const path = uri.replace(this.documentUri, '');
    return this.temporaryFiles.get(uri) ?? this.files.get(path)?.bytes;
  }

  readJson(key: string) {
    return JSON.parse(this.values.get(key) ?? 'null');
  }

  listPaths() {
    return [...this.files.keys()].sort();
  }

  /** Starts a process. The operations of any earlier one never settle. */
  connect(): { storage: KeyValueStorage; files: FileStore } {
    this.processId += 1;
    const { processId } = this;
    const run: RunOperation = async (operation, apply, onFault) => {
      if (processId !== this.processId) return new Promise(() => undefined);
      const fault = this.selectFault(operation);
      const needsSpace = operation.name === 'setItem' || operation.name === 'importFile';
      if (!fault && !(this.isFull && needsSpace)) return apply();

      onFault?.();
      if (fault !== 'kill') throw new Error(`Fake fault in ${operation.name}(${operation.target})`);
      this.processId += 1;
      this.onKill();
      return new Promise(() => undefined);
    };
    return { storage: this.createStorage(run), files: this.createFileStore(run) };
  }

  private createStorage(run: RunOperation): KeyValueStorage {
    const { values } = this;
    return {
      getItem: (key) => run({ name: 'getItem', target: key }, () => values.get(key) ?? null),
      setItem: (key, value) =>
        run({ name: 'setItem', target: key }, () => void values.set(key, value)),
      removeItem: (key) => run({ name: 'removeItem', target: key }, () => void values.delete(key)),
      getAllKeys: () => run({ name: 'getAllKeys', target: '' }, () => [...values.keys()]),
    };
  }

  private createFileStore(run: RunOperation): FileStore {
    const { files, temporaryFiles } = this;
    return {
      resolveUri: (path) => this.documentUri + path,
      listFiles: (directory) =>
        run({ name: 'listFiles', target: directory }, () =>
          this.listPaths().filter((path) => path.startsWith(`${directory}/`)),
        ),
      hasFile: (path) => run({ name: 'hasFile', target: path }, () => files.has(path)),
      readBytes: (path) => run({ name: 'readBytes', target: path }, () => this.getFile(path).bytes),
      // In tests an asset id is the file's path from the project root.
      readAssetText: async (assetId) => readFileSync(`.${assetId}`, 'utf8'),
      getModifiedAt: (path) =>
        run({ name: 'getModifiedAt', target: path }, () => this.getFile(path).modifiedAt),
      importFile: (uri, path) =>
        run(
          { name: 'importFile', target: path },
          () => this.copyTemporaryFile(uri, path),
          () => this.writeFile(path, Buffer.from('partial')),
        ),
      moveFile: (path, targetPath) =>
        run({ name: 'moveFile', target: path }, () => {
          this.assertAbsent(targetPath);
          files.set(targetPath, this.getFile(path));
          files.delete(path);
        }),
      deleteFile: (path) =>
        run({ name: 'deleteFile', target: path }, () => void files.delete(path)),
      deleteTemporaryFile: (uri) =>
        run({ name: 'deleteTemporaryFile', target: uri }, () => void temporaryFiles.delete(uri)),
      deleteAllTemporaryFiles: () =>
        run({ name: 'deleteAllTemporaryFiles', target: '' }, () => temporaryFiles.clear()),
      getAvailableBytes: async () => (this.isFull ? 0 : 2 ** 32),
    };
  }

  private copyTemporaryFile(uri: string, path: string) {
    const bytes = this.temporaryFiles.get(uri);
    if (!bytes) throw new Error(`Temporary file "${uri}" does not exist`);
    this.assertAbsent(path);
    this.writeFile(path, bytes);
  }

  private getFile(path: string) {
    const file = this.files.get(path);
    if (!file) throw new Error(`File "${path}" does not exist`);
    return file;
  }

  private assertAbsent(path: string) {
    if (this.files.has(path)) throw new Error(`File "${path}" already exists`);
  }
}

type RunOperation = <Result>(
  operation: Operation,
  apply: () => Result,
  onFault?: () => void,
) => Promise<Result>;
