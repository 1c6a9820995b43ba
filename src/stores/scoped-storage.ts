import type { KeyValueStorage } from '@/device/key-value-storage';
import { parseStoredValue, serializeStoredValue } from './stored-format';

/** Versioned values under one key prefix, one row per value. */
interface ScopedStorage<Value> {
  listKeys(): Promise<string[]>;
  readValue(key: string): Promise<Value | undefined>;
  readAllValues(): Promise<Value[]>;
  writeValue(key: string, value: Value): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

export function createScopedStorage<Value>(
  storage: KeyValueStorage,
  scope: string,
): ScopedStorage<Value> {
  const prefix = `${scope}/`;

  async function listKeys(): Promise<string[]> {
    const allKeys = await storage.getAllKeys();
    return allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    listKeys,
    async readValue(key) {
      const text = await storage.getItem(prefix + key);
      return text === null ? undefined : (parseStoredValue(text, prefix + key) as Value);
    },
    async readAllValues() {
      const rows = await storage.multiGet((await listKeys()).map((key) => prefix + key));
      return rows.flatMap(([key, text]) =>
        text === null ? [] : [parseStoredValue(text, key) as Value],
      );
    },
    writeValue: (key, value) => storage.setItem(prefix + key, serializeStoredValue(value)),
    async removeValues(keys) {
      // Android rejects an empty key list.
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
    },
  };
}
