import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { QueryStorage } from './query-storage';
import { attachPages, isPaged, PAGE_PREFIX, removePages, writePages } from './stored-pages';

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

async function readData(storage: QueryStorage, queryKey: QueryKey): Promise<unknown> {
  const [baseData, patch] = await Promise.all([
    storage.readQuery(queryKey),
    storage.readQuery(getPatchKey(queryKey)),
  ]);
  if (isPaged(baseData)) return attachPages(storage, queryKey, baseData);
  return baseData && patch ? { ...baseData, ...patch } : baseData;
}

async function writeChanges(
  storage: QueryStorage,
  queryKey: QueryKey,
  data: unknown,
  storedData: unknown,
): Promise<void> {
  if (data === storedData) return;
  if (isPaged(data)) return writePages(storage, queryKey, data, storedData);
  const patch = storedData && createPatch(queryKey, storedData as Fields, data as Fields);
  if (patch) return storage.writeQuery(getPatchKey(queryKey), patch);
  await storage.writeQuery(queryKey, data);
  await storage.removeQuery(getPatchKey(queryKey));
}

/**
 * Writes only what has changed: nothing, a volatile field, or the changed pages of a list. The
 * query client keeps the reference of each unchanged value, so references are compared.
 */
export function createIncrementalStorage(storage: QueryStorage): QueryStorage {
  const storedDataByKey = new Map<string, unknown>();

  return {
    listQueryKeys: () =>
      storage.listQueryKeys().filter(([name]) => name !== PATCH_PREFIX && name !== PAGE_PREFIX),

    async readQuery(queryKey) {
      const data = await readData(storage, queryKey);
      if (!storedDataByKey.has(hashKey(queryKey))) storedDataByKey.set(hashKey(queryKey), data);
      return data;
    },

    async writeQuery(queryKey, data) {
      await writeChanges(storage, queryKey, data, storedDataByKey.get(hashKey(queryKey)));
      storedDataByKey.set(hashKey(queryKey), data);
    },

    async removeQuery(queryKey) {
      storedDataByKey.set(hashKey(queryKey), undefined);
      await storage.removeQuery(getPatchKey(queryKey));
      await storage.removeQuery(queryKey);
      await removePages(storage, queryKey);
    },
  };
}
