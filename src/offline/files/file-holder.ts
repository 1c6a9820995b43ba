import { hashKey, partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { applyCacheUpdates, type CacheUpdate } from '../cache/cache-update';
import type { PersistedCache } from '../cache/persisted-cache';
import type { TypedKey } from '../cache/query-key';

/** Declares the files that the data of each query under `queryKey` refers to. */
export interface FileHolder {
  /** Names the stored list of the holder's file keys, so it is part of the stored format. */
  name: string;
  queryKey: QueryKey;
  listFileKeys(data: unknown): string[];
}

export function defineFileHolder<Data>(
  name: string,
  queryKey: TypedKey<Data>,
  listFileKeys: (data: NoInfer<Data>) => string[],
): FileHolder {
  return { name, queryKey, listFileKeys };
}

/** The file keys in the holder's loaded queries, with the queued edits' `updates` applied. */
export function listHeldFileKeys(
  { queryClient }: PersistedCache,
  holder: FileHolder,
  updates: CacheUpdate[],
): string[] {
  // An update can seed a query that no screen has opened.
  const queryKeys = [...queryClient.getQueryCache().getAll(), ...updates]
    .map(({ queryKey }) => queryKey)
    .filter((queryKey) => partialMatchKey(queryKey, holder.queryKey));
  return uniqBy(queryKeys, (queryKey) => hashKey(queryKey))
    .map((queryKey) => applyCacheUpdates(queryKey, queryClient.getQueryData(queryKey), updates))
    .flatMap((data) => (data === undefined ? [] : holder.listFileKeys(data)));
}

/** Loads the holder's saved queries. Resolves to false while a saved or observed one has no data. */
export async function restoreHolder(
  cache: PersistedCache,
  { queryKey }: FileHolder,
): Promise<boolean> {
  const { queryClient } = cache;
  const observedQueries = queryClient.getQueriesData({ queryKey, type: 'active' });
  if (observedQueries.some(([, data]) => data === undefined)) return false;

  // `removeQueries` removes a query from memory before it removes the saved copy.
  await cache.waitForWrites();
  await cache.restoreQueries(queryKey);
  return cache.listSavedKeys(queryKey).every((key) => queryClient.getQueryData(key) !== undefined);
}
