export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  /** A rejected write leaves the previous value. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}
