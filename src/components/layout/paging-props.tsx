import type { FlashListProps } from '@shopify/flash-list';
import type { PagedQuery } from '@/queries/core/use-paged-query';
import { Spinner } from '../ui/Spinner';
import { ErrorNotice } from './ErrorNotice';

type PagingProps = Pick<
  FlashListProps<unknown>,
  'onEndReached' | 'onEndReachedThreshold' | 'ListFooterComponent'
>;

/** Makes a `QueryList` load the next page as the user scrolls, with a retry when that fails. */
export function getPagingProps(query: PagedQuery<unknown>): PagingProps {
  return {
    // FlashList calls this again for each new `data` array, which would loop on a failing request.
    onEndReached: query.nextPageError ? undefined : query.fetchNextPage,
    onEndReachedThreshold: 2,
    ListFooterComponent: query.isFetchingNextPage ? (
      <Spinner />
    ) : (
      <ErrorNotice error={query.nextPageError} onRetry={query.fetchNextPage} />
    ),
  };
}
