import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { createQueryKey, type PagedKey } from '@/offline/cache/query-key';
import { usePagedQuery, type RecordPage, type RecordPagesQuery } from './use-paged-query';

interface FilteredPagesOptions<Result extends RecordPage, Filter> {
  queryKey: PagedKey<Result>;
  filter: Filter;
  /** Without `filter`, requests the unfiltered list. */
  fetchPage(cursor: string | undefined, filter?: Filter): Promise<Result>;
  /** The phone's equivalent of the server's filter. */
  matchesFilter(item: Result['items'][number]): boolean;
}

/**
 * A paged list with a filter. The saved pages are filtered on the phone, at once and offline too.
 * The server is searched only when it has pages that the phone has not loaded.
 */
export function useFilteredPages<
  Result extends RecordPage,
  Filter extends { searchText?: string },
>({
  queryKey,
  filter,
  fetchPage,
  matchesFilter,
}: FilteredPagesOptions<Result, Filter>): RecordPagesQuery<Result> {
  const isOnline = useIsOnline();
  const savedPages = usePagedQuery({ queryKey, fetchPage });
  const isServerSearched = isOnline && savedPages.hasNextPage;
  const serverText = isServerSearched ? (filter.searchText?.trim() ?? '') : '';
  const serverFilter = { ...filter, searchText: useDebouncedValue(serverText) };
  const matchingPages = usePagedQuery<Result>(
    isServerSearched && Object.values(serverFilter).some(Boolean)
      ? {
          queryKey: createQueryKey(...queryKey, serverFilter),
          fetchPage: (cursor) => fetchPage(cursor, serverFilter),
          isTemporary: true,
        }
      : { queryKey, fetchPage },
  );

  const serverItems = serverFilter.searchText === serverText ? matchingPages.data : undefined;
  const items = (serverItems ?? savedPages.data)?.filter(matchesFilter);
  // Until the server responds, no match among the saved pages does not mean no match.
  const isInconclusive = !serverItems && items?.length === 0;
  return {
    ...matchingPages,
    data: isInconclusive ? undefined : items,
    firstPage: savedPages.firstPage,
  };
}
