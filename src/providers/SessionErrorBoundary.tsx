import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { useSession } from '@/session/session-context';

/** A saved response that a screen cannot render would fail every restart, so it is fetched again. */
export function SessionErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { queryClient } = useSession().cache;
  const refetchSavedQueries = (): Promise<void> =>
    queryClient.refetchQueries({
      predicate: ({ meta, options }) => !meta?.isMemoryOnly && options.queryFn !== undefined,
    });
  return <ErrorBoundary prepareRestart={refetchSavedQueries}>{children}</ErrorBoundary>;
}
