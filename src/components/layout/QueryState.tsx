import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { getErrorCode } from '@/lib/app-error';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { SyncBanner } from '../sync/SyncBanner';
import { SkeletonGroup } from '../ui/Skeleton';
import { ErrorState } from './ErrorState';
import { NotEnrolledState } from './NotEnrolledState';

export interface QueryStateProps<Data> {
  query: SavedQuery<Data>;
  /** Placeholders in the shape of the content, for the first load only. */
  skeleton: ReactNode;
  errorTitle: string;
  children(data: Data): ReactNode;
}

/** Shows a query as loading, failed, or its data under the offline banner. */
export function QueryState<Data>({
  query,
  skeleton,
  errorTitle,
  children,
}: QueryStateProps<Data>): ReactElement {
  // A screen stays mounted behind others, so it refetches on focus.
  useFocusEffect(query.refetchIfStale);

  if (query.data !== undefined) {
    return (
      <>
        <SyncBanner hasRefreshError={query.error !== null} onRetry={query.refetch} />
        {children(query.data)}
      </>
    );
  }
  if (query.error && !query.isFetching) {
    const errorCode = getErrorCode(query.error);
    if (errorCode === 'not_enrolled') return <NotEnrolledState />;
    return <ErrorState title={errorTitle} errorCode={errorCode} onRetry={query.refetch} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
