import type { Query, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from '@/lib/app-error';
import { calculateRetryDelayMs } from '@/lib/backoff';

const MAX_JITTER_FRACTION = 0.25;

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
  state,
}: {
  state: Pick<Query['state'], 'error' | 'errorUpdateCount' | 'errorUpdatedAt'>;
}): number | false {
  const isDropped = ['timeout', 'unreachable'].includes(getErrorCode(state.error));
  // Without jitter, every retry can fall into a periodic outage. It derives from the failure's time,
  // because a random value would restart the interval at each render.
  const jitterFraction = (MAX_JITTER_FRACTION * (state.errorUpdatedAt % 1000)) / 1000;
  return isDropped && calculateRetryDelayMs(state.errorUpdateCount) * (1 - jitterFraction);
}
