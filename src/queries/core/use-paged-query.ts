import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PagedKey } from '@/offline/cache/query-key';
import type { Page } from './fetch-all-pages';
import { useIsRestored } from './use-is-restored';
import { usePendingEdits, type SavedQuery } from './use-saved-query';

export interface PagedQuery<Item> extends SavedQuery<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  nextPageError: Error | null;
  fetchNextPage(): void;
}

export type RecordPage = Page<{ id: string }>;

export interface RecordPagesQuery<Result extends RecordPage> extends PagedQuery<
  Result['items'][number]
> {
  /** For the fields that a route returns beside `items`. */
  firstPage: Result | undefined;
}

interface PagedQueryOptions<Result> {
  queryKey: PagedKey<Result>;
  fetchPage(cursor: string | undefined): Promise<Result>;
  /** Not saved, and discarded when the key changes. Required when the key holds typed text. */
  isTemporary?: boolean;
  refetchOnMount?: boolean;
}

/** A record whose sort key changes between two requests can be on two pages. */
function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** `useSavedQuery` for a list route. `data` holds the items of every loaded page. */
export function usePagedQuery<Result extends RecordPage>({
  queryKey,
  fetchPage,
  isTemporary,
  refetchOnMount = true,
}: PagedQueryOptions<Result>): RecordPagesQuery<Result> {
  const isRestored = useIsRestored(queryKey);
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    // A fetch counts the pages when it starts: before the restore, it would replace them with one.
    enabled: isRestored,
    refetchOnMount,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Result) => page.nextCursor,
    ...(isTemporary && { gcTime: 0, meta: { isMemoryOnly: true } }),
  });
  const { data, ...savedQuery } = usePendingEdits(queryKey, result);

  return {
    ...savedQuery,
    data: useMemo(() => data && mergePages(data.pages), [data]),
    firstPage: data?.pages[0],
    hasNextPage: result.hasNextPage,
    isFetchingNextPage: result.isFetchingNextPage,
    nextPageError: result.isFetchNextPageError ? result.error : null,
    fetchNextPage() {
      if (result.hasNextPage && !result.isFetchingNextPage) void result.fetchNextPage();
    },
  };
}
