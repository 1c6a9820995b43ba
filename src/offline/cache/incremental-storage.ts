import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { QueryStorage } from './query-storage';

/** By query name, the field that changes every few seconds while a student reads. */
const VOLATILE_FIELDS: Record<string, string> = {
  'course-content': 'positions',
  dashboard: 'lastMaterialPosition',
};
const PATCH_PREFIX = 'patch';

type Fields = Record<string, unknown>;

const getPatchKey = (queryKey: QueryKey): QueryKey => [PATCH_PREFIX, ...queryKey];

/** Returns the query's volatile field if no other field of `data` differs from `storedData`. */
function createPatch(queryKey: QueryKey, storedData: Fields, data: Fields): Fields | undefined {
  const field = VOLATILE_FIELDS[String(queryKey[0])];
  if (!field) return undefined;
  const isOnlyChange = Object.keys(data).every(
    (key) => key === field || data[key] === storedData[key],
  );
  return isOnlyChange ? { [field]: data[field] } : undefined;
}

/**
 * Skips the write of unchanged data, and stores a change to a volatile field beside the rest. The
 * query client keeps the reference of each unchanged value, so references are compared.
 */
export function createIncrementalStorage(storage: QueryStorage): QueryStorage {
  const storedDataByKey = new Map<string, unknown>();

  return {
    listQueryKeys: () => storage.listQueryKeys().filter(([name]) => name !== PATCH_PREFIX),

    async readQuery(queryKey) {
      const [baseData, patch] = await Promise.all([
        storage.readQuery(queryKey),
        storage.readQuery(getPatchKey(queryKey)),
      ]);
      const data = baseData && patch ? { ...baseData, ...patch } : baseData;
      if (!storedDataByKey.has(hashKey(queryKey))) storedDataByKey.set(hashKey(queryKey), data);
      return data;
    },

    async writeQuery(queryKey, data) {
      const storedData = storedDataByKey.get(hashKey(queryKey));
      if (data === storedData) return;
      const patch = storedData && createPatch(queryKey, storedData as Fields, data as Fields);
      if (patch) {
        await storage.writeQuery(getPatchKey(queryKey), patch);
      } else {
        await storage.writeQuery(queryKey, data);
        await storage.removeQuery(getPatchKey(queryKey));
      }
      storedDataByKey.set(hashKey(queryKey), data);
    },

    async removeQuery(queryKey) {
      storedDataByKey.set(hashKey(queryKey), undefined);
      await storage.removeQuery(getPatchKey(queryKey));
      await storage.removeQuery(queryKey);
    },
  };
}
