import {
  hashKey,
  partialMatchKey,
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { Device } from '@/device/device';
import { getErrorCode, isAccessErrorCode } from '@/lib/app-error';
import { createFailureLogger } from '@/lib/logger';
import type { ResponseStorage } from '@/services/revalidate-response';
import { writeFileAtomically } from '../atomic-write';
import type { CacheUpdate } from './cache-update';
import { createIncrementalStorage } from './incremental-storage';
import { openQueryStorage } from './query-storage';
import { openResponseStorage } from './response-storage';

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
  responseStorage: ResponseStorage;
  /** Loads the saved queries whose key starts with `queryKey` into memory. */
  restoreQueries(queryKey: QueryKey): Promise<void>;
  /** Writes an edit that the server has acknowledged into memory and storage. */
  commitUpdates(updates: CacheUpdate[]): Promise<void>;
  removeQueries(queryKey: QueryKey): Promise<void>;
  listSavedKeys(queryKey: QueryKey): QueryKey[];
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Calls `listener` after each `writeFile`. Returns `unsubscribe`. */
  subscribeToFileWrites(listener: (path: string) => void): () => void;
  waitForWrites(): Promise<void>;
  /** Once this resolves, a response that was still in flight writes nothing to storage. */
  close(): Promise<void>;
}

/** False for files and tokens, which never become stale, and for a failed query. */
function hasMutableData({ state, options }: Query): boolean {
  return state.status === 'success' && Number.isFinite((options as QueryObserverOptions).staleTime);
}

export async function openPersistedCache(device: Device, scope: string): Promise<PersistedCache> {
  const storage = createIncrementalStorage(await openQueryStorage(device, scope));
  const writeMutex = new Mutex();
  const fileListeners = new Set<(path: string) => void>();
  // The saved copy of a forbidden query stays readable while its removal waits for other writes.
  const pendingRemovalHashes = new Set<string>();
  let isClosed = false;

  const queryCache = new QueryCache({
    onSuccess: (_data, query) => void saveQuery(query as Query),
    onError(error, query) {
      if (!isAccessErrorCode(getErrorCode(error))) return;
      const isNewError = query.state.data !== undefined || query.state.errorUpdateCount === 1;
      query.setState({ data: undefined });
      pendingRemovalHashes.add(query.queryHash);
      void saveQuery(query as Query).then(() => pendingRemovalHashes.delete(query.queryHash));
      // Any list can hold the record that the user may no longer see.
      if (isNewError)
        void queryClient.invalidateQueries({ predicate: hasMutableData }, { cancelRefetch: false });
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        // A request fails at once when offline, so no query waits in a paused state.
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        async persister(queryFn, context, query) {
          if (!query.meta?.isMemoryOnly) await restoreQuery(query.queryKey);
          return queryFn(context);
        },
      },
    },
  });

  async function runWrite(writeData: () => Promise<unknown>): Promise<void> {
    if (!isClosed) await writeMutex.runExclusive(writeData);
  }

  async function saveQuery({ queryKey, meta, state: { data } }: Query): Promise<void> {
    if (meta?.isMemoryOnly) return;
    // The server holds this data, so a full disk must not fail the request that fetched it.
    await runWrite(() =>
      data === undefined ? storage.removeQuery(queryKey) : storage.writeQuery(queryKey, data),
    ).catch(createFailureLogger('save a query'));
  }

  async function restoreQuery(queryKey: QueryKey): Promise<void> {
    if (queryClient.getQueryData(queryKey) !== undefined) return;
    if (pendingRemovalHashes.has(hashKey(queryKey))) return;
    const savedData = await storage
      .readQuery(queryKey)
      .catch(createFailureLogger('restore a query'));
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
    await Promise.allSettled(
      queryCache.findAll({ queryKey }).flatMap((query) => query.promise ?? []),
    );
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
    responseStorage: await openResponseStorage(device.fileSystem, `${scope}/responses`, runWrite),
    restoreQueries,
    listSavedKeys,
    async commitUpdates(updates) {
      for (const update of updates) await commitUpdate(update);
    },
    async removeQueries(queryKey) {
      queryClient.removeQueries({ queryKey });
      await runWrite(() => Promise.all(listSavedKeys(queryKey).map(storage.removeQuery)));
    },
    writeFile: (path, content) =>
      runWrite(async () => {
        await writeFileAtomically(device.fileSystem, path, content);
        fileListeners.forEach((listener) => listener(path));
      }),
    subscribeToFileWrites(listener) {
      fileListeners.add(listener);
      return () => void fileListeners.delete(listener);
    },
    waitForWrites: () => writeMutex.waitForUnlock(),
    async close() {
      isClosed = true;
      await writeMutex.waitForUnlock();
    },
  };
}
