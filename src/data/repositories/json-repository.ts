import type { KeyValueStorage } from '../../services/key-value-storage';

/** The JSON value under one storage key. */
export interface JsonRepository<Value> {
  /** Rejects only if storage fails. Missing or corrupt JSON is parsed as `undefined`. */
  read: () => Promise<Value>;
  /** Reads first, so nothing is written over a value that cannot be read. Returns the new value. */
  update: (change: (value: Value) => Value) => Promise<Value>;
}

export function createJsonRepository<Value>(
  storage: KeyValueStorage,
  key: string,
  parseValue: (json: unknown) => Value,
): JsonRepository<Value> {
  const read = async (): Promise<Value> => parseValue(parseJson(await storage.getItem(key)));
  return {
    read,
    async update(change) {
      const value = change(await read());
      await storage.setItem(key, JSON.stringify(value));
      return value;
    },
  };
}

export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
