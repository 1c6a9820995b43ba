import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '@/providers/session-context';

/**
 * Loads a saved query into memory. Pass the result as `enabled` to a saved infinite query: it counts
 * the pages to refetch when a fetch starts, and would otherwise replace all saved pages with one.
 */
export function useIsRestored(queryKey: QueryKey): boolean {
  const { cache } = useSession();
  const queryHash = hashKey(queryKey);
  const [restoredHash, setRestoredHash] = useState<string>();

  useEffect(() => {
    void cache
      .restoreQueries(JSON.parse(queryHash) as QueryKey)
      .then(() => setRestoredHash(queryHash));
  }, [cache, queryHash]);

  return restoredHash === queryHash || cache.queryClient.getQueryData(queryKey) !== undefined;
}
