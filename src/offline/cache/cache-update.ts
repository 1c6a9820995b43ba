import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { TypedKey } from './query-key';

/** How an edit changes the data of every query whose key starts with `queryKey`. */
export interface CacheUpdate {
  queryKey: QueryKey;
  updateData(data: unknown): unknown;
  /** The server derives nothing else from the edit, so its acknowledgement causes no refetch. */
  isExact?: boolean;
}

/** `updateData` must be idempotent: a refetch can return data that already holds the edit. */
export function createCacheUpdate<Data>(
  queryKey: TypedKey<Data>,
  updateData: NoInfer<(data: Data) => Data>,
): CacheUpdate {
  return { queryKey, updateData: (data) => (data === undefined ? data : updateData(data as Data)) };
}

/** Changes nothing, but causes a refetch once the server has the edit. */
export function createCacheInvalidation(queryKey: QueryKey): CacheUpdate {
  return { queryKey, updateData: (data) => data };
}

/** Gives a query its first data, for a record that was created on the phone. */
export function createCacheSeed<Data>(
  queryKey: TypedKey<Data>,
  initialData: NoInfer<Data>,
): CacheUpdate {
  return { queryKey, updateData: (data) => data ?? initialData };
}

export function applyCacheUpdates<Data>(
  queryKey: QueryKey,
  data: Data | undefined,
  updates: CacheUpdate[],
): Data | undefined {
  return updates
    .filter((update) => partialMatchKey(queryKey, update.queryKey))
    .reduce<unknown>((result, update) => update.updateData(result), data) as Data | undefined;
}
