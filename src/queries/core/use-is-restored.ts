import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStableValue } from '@/hooks/use-stable-value';
import { useSession } from '@/session/session-context';

/** Loads the saved copy of a query into memory, and returns true once there is none left to load. */
export function useIsRestored(queryKey: QueryKey): boolean {
  const { cache } = useSession();
  const stableKey = useStableValue(queryKey);
  const [restoredKey, setRestoredKey] = useState<QueryKey>();

  useEffect(() => {
    void cache.restoreQueries(stableKey).then(() => setRestoredKey(stableKey));
  }, [cache, stableKey]);

  return restoredKey === stableKey || cache.queryClient.getQueryData(queryKey) !== undefined;
}
