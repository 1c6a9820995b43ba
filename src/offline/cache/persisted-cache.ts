import {
  partialMatchKey,
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { Device } from '@/device/device';
import type { CacheUpdate } from './cache-update';
import { openQueryStorage } from './query-storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isMemoryOnly` excludes a query from storage. Required when its key holds typed text. */
    queryMeta: { isMemoryOnly?: boolean };
  }
}

const STALE_TIME_MS = 30_000;

/** A query cache that saves each result, and restores it when the query is first used. */
export interface PersistedCache {
  queryClient: QueryClient;
  /** Loads the saved queries whose key starts with `queryKey` into memory. */
  restoreQueries(queryKey: QueryKey): Promise<void>;
  /** Writes an edit that the server has acknowledged into memory and storage. */
  commitUpdates(updates: CacheUpdate[]): Promise<void>;
  removeQueries(queryKey: QueryKey): Promise<void>;
  listSavedKeys(queryKey: QueryKey): QueryKey[];
  close(): Promise<void>;
}

export async function openPersistedCache(device: Device, scope: string): Promise<PersistedCache> {
  const storage = await openQueryStorage(device, scope);
  const writeMutex = new Mutex();
  let isClosed = false;

  const queryCache = new QueryCache({
    onSuccess: (_data, query) => void saveQuery(query as Query),
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        // The API client fails at once when offline, so no query waits in a paused state.
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        async persister(queryFn, context, query) {
          await restoreQuery(query.queryKey);
          return queryFn(context);
        },
      },
    },
  });

  async function saveQuery(query: Query): Promise<void> {
    if (isClosed || query.meta?.isMemoryOnly) return;
    // The server holds this data, so a full disk must not fail the request that fetched it.
    await writeMutex
      .runExclusive(() => storage.writeQuery(query.queryKey, query.state.data))
      .catch(console.warn);
  }

  async function restoreQuery(queryKey: QueryKey): Promise<void> {
    if (queryClient.getQueryData(queryKey) !== undefined) return;
    const savedData = await storage.readQuery(queryKey).catch(console.warn);
    if (!savedData || queryClient.getQueryData(queryKey) !== undefined) return;
    // An `updatedAt` of 0 makes restored data stale, so its first use refreshes it.
    queryClient.setQueryData(queryKey, savedData, { updatedAt: 0 });
  }

  function listSavedKeys(queryKey: QueryKey): QueryKey[] {
    return storage.listQueryKeys().filter((savedKey) => partialMatchKey(savedKey, queryKey));
  }

  async function restoreQueries(queryKey: QueryKey): Promise<void> {
    await Promise.all(listSavedKeys(queryKey).map(restoreQuery));
  }

  async function commitUpdate(update: CacheUpdate): Promise<void> {
    const { queryKey } = update;
    await restoreQueries(queryKey);
    // A response to a request that started before the edit would overwrite it.
    await Promise.allSettled(queryCache.findAll({ queryKey }).map((query) => query.promise));
    if (update.updateData(undefined) !== undefined) queryCache.build(queryClient, { queryKey });

    for (const query of queryCache.findAll({ queryKey })) {
      const data = update.updateData(query.state.data);
      if (data === query.state.data) continue;
      queryClient.setQueryData(query.queryKey, data, { updatedAt: query.state.dataUpdatedAt });
      await saveQuery(query);
    }
  }

  return {
    queryClient,
    restoreQueries,
    listSavedKeys,
    async commitUpdates(updates) {
      for (const update of updates) await commitUpdate(update);
    },
    async removeQueries(queryKey) {
      queryClient.removeQueries({ queryKey });
      await writeMutex.runExclusive(() =>
        Promise.all(listSavedKeys(queryKey).map(storage.removeQuery)),
      );
    },
    async close() {
      isClosed = true;
      await writeMutex.waitForUnlock();
    },
  };
}
