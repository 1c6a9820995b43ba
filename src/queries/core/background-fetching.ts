import type { Query, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from '@/lib/app-error';
import { calculateRetryDelayMs } from '@/lib/backoff';
import { memoizeByReference } from '@/lib/memoize-by-reference';

const MAX_JITTER_FRACTION = 0.25;

/**
 * Spreads the retries of queries that failed together, and keeps them out of step with a periodic
 * outage. One value per error, because a changed `refetchInterval` restarts its timer.
 */
const getJitterFactor = memoizeByReference(
  (_error: Error) => 1 - MAX_JITTER_FRACTION * Math.random(),
);

/** True for the data that screens show, as opposed to files and device state. */
export function isSavedQuery(query: Query): boolean {
  return !query.meta?.isMemoryOnly;
}

/** Resolves once no query that matches `predicate` is fetching. */
export async function waitForQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  const isIdle = (): boolean => queryClient.isFetching({ predicate }) === 0;
  if (isIdle()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe(() => {
      if (!isIdle()) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * A `refetchInterval` that repeats a query whose connection dropped. In a tunnel the phone often
 * keeps reporting a network, so no reconnection would refresh it.
 */
export function getRecoveryDelayMs({
  state: { error, errorUpdateCount },
}: {
  state: Pick<Query['state'], 'error' | 'errorUpdateCount'>;
}): number | false {
  if (!error || !['timeout', 'unreachable'].includes(getErrorCode(error))) return false;
  return calculateRetryDelayMs(errorUpdateCount) * getJitterFactor(error);
}
