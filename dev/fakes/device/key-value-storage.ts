import type { KeyValueStorage } from '@/device/key-value-storage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** Async-storage as on Android: a row over 2 MB cannot be read, and all rows share 6 MB. */
export function createFakeKeyValueStorage(): KeyValueStorage {
  const rows = new Map<string, string>();

  function readRow(key: string): string | null {
    const value = rows.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_ROW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  return {
    getItem: async (key) => readRow(key),
    async setItem(key, value) {
      const totalBytes = [...new Map(rows).set(key, value)]
        .flat()
        .reduce((sum, text) => sum + Buffer.byteLength(text), 0);
      if (totalBytes > MAX_TOTAL_BYTES) throw new Error('database or disk is full (SQLITE_FULL)');
      rows.set(key, value);
    },
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)] as const),
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error('Invalid key: keys is empty');
      for (const key of keys) rows.delete(key);
    },
    getAllKeys: async () => [...rows.keys()],
  };
}
