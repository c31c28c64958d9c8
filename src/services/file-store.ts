/** A `path` is relative to the document directory. A `uri` is absolute. */
export interface FileStore {
  /** Returns the current URI of `path`, for a player or an image. It must not be stored. */
  resolveUri: (path: string) => string;
  /** Returns the paths of the files in `directory`, or none if it does not exist. */
  listFiles: (directory: string) => Promise<string[]>;
  hasFile: (path: string) => Promise<boolean>;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Reads a bundled text file. */
  readAssetText: (assetId: number) => Promise<string>;
  /** Returns epoch milliseconds. */
  getModifiedAt: (path: string) => Promise<number>;
  /** Copies a temporary file to `path`. A failure can leave a partial file. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  /** Renames atomically. Rejects if `targetPath` exists. */
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Deletes the draft recordings and photos that an earlier run left. */
  deleteAllTemporaryFiles: () => Promise<void>;
  getAvailableBytes: () => Promise<number>;
}
