import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStableValue } from '@/hooks/use-stable-value';
import { applyCacheUpdates } from '@/offline/cache/cache-update';
import type { TypedKey } from '@/offline/cache/query-key';
import { usePendingCacheUpdates } from './use-mutation-queue';

export interface SavedQueryOptions<Data> extends UseQueryOptions<Data> {
  queryKey: TypedKey<Data>;
}

export interface SavedQuery<Data> {
  /** The server's data with the queued edits applied. */
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
  refetchIfStale(): void;
}

/** Applies the queued edits to the result of any query hook, such as `useInfiniteQuery`. */
export function usePendingEdits<Data>(
  queryKey: QueryKey,
  { data: serverData, error, isFetching, refetch }: Omit<SavedQuery<Data>, 'refetchIfStale'>,
): SavedQuery<Data> {
  const queryClient = useQueryClient();
  const updates = usePendingCacheUpdates(queryKey);
  const stableKey = useStableValue(queryKey);

  const data = useMemo(
    () => applyCacheUpdates(stableKey, serverData, updates),
    [stableKey, serverData, updates],
  );
  const refetchIfStale = useCallback(() => {
    void queryClient.refetchQueries({
      queryKey: stableKey,
      exact: true,
      stale: true,
      fetchStatus: 'idle',
    });
  }, [queryClient, stableKey]);

  // The server has no record whose creation is still queued, which is not a failure.
  const isUnsentRecord = serverData === undefined && data !== undefined;
  return { data, error: isUnsentRecord ? null : error, isFetching, refetch, refetchIfStale };
}

/** `useQuery` for screens: saved data at once, with the queued edits applied. */
export function useSavedQuery<Data>(options: SavedQueryOptions<Data>): SavedQuery<Data> {
  return usePendingEdits(options.queryKey, useQuery<Data>(options));
}
