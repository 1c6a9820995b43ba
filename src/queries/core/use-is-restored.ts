import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '@/session/session-context';

/** Loads the saved copy of a query into memory, and returns true once there is none left to load. */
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
