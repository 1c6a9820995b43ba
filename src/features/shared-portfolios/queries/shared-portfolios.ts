import { AppError, getErrorCode } from '@/lib/app-error';
import { createQueryKey } from '@/offline/cache/query-key';
import type { Page } from '@/queries/core/fetch-all-pages';
import { usePagedQuery, type PagedQuery } from '@/queries/core/use-paged-query';
import { useSavedQuery, type SavedQuery } from '@/queries/core/use-saved-query';
import { readData } from '@/services/api-client';
import type { PortfolioSummary, SharedPortfolio } from '@/services/generated/api';
import { NO_STORE_HEADERS } from '@/services/revalidate-response';
import { useSession } from '@/session/session-context';

/**
 * A student can stop sharing at any time, so a staff member's phone saves none of this data. The
 * code `offline` is replaced because its error state implies that a copy will be saved.
 */
function readUnsavedData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return readData(request).catch((error: Error) => {
    throw getErrorCode(error) === 'offline' ? new AppError('unreachable', error.message) : error;
  });
}

export function useSharedPortfolios(searchText: string): PagedQuery<PortfolioSummary> {
  const { api } = useSession();
  return usePagedQuery<Page<PortfolioSummary>>({
    queryKey: createQueryKey('shared-portfolios', searchText),
    fetchPage: (cursor) =>
      readUnsavedData(
        api.GET('/portfolios', {
          params: { query: { q: searchText, cursor } },
          headers: NO_STORE_HEADERS,
        }),
      ),
    isTemporary: true,
  });
}

export function useSharedPortfolio(ownerId: string): SavedQuery<SharedPortfolio> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: createQueryKey<SharedPortfolio>('shared-portfolio', ownerId),
    queryFn: () =>
      readUnsavedData(
        api.GET('/portfolios/{ownerId}', {
          params: { path: { ownerId } },
          headers: NO_STORE_HEADERS,
        }),
      ),
    // Opening or closing an item checks that the portfolio is still shared.
    staleTime: 0,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}
