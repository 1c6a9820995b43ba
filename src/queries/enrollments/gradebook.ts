import { getToday } from '@/lib/dates';
import { createQueryKey, type PagedKey, type TypedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { GradebookPage, GradebookRow, GradebookSummary } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import type { GradebookFilter } from '@server/features/gradebook/gradebook.rules';
import { useFilteredPages } from '../core/use-filtered-pages';
import type { RecordPagesQuery } from '../core/use-paged-query';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export function getGradebookKey(courseId: string): PagedKey<GradebookPage> {
  return createQueryKey('gradebook', courseId);
}

export function getGradebookSummaryKey(courseId: string): TypedKey<GradebookSummary> {
  return createQueryKey('gradebook-summary', courseId);
}

/** `matchesFilter` is the phone's equivalent of `rowFilter`. */
export function useGradebookRows(
  id: string,
  rowFilter: GradebookFilter | undefined,
  matchesFilter: (row: GradebookRow) => boolean,
): RecordPagesQuery<GradebookPage> {
  const { api } = useSession();
  return useFilteredPages({
    queryKey: getGradebookKey(id),
    filter: { rowFilter, searchText: '' },
    fetchPage(cursor, filter) {
      const query = { today: getToday(), filter: filter?.rowFilter, cursor };
      return readData(api.GET('/courses/{id}/gradebook', { params: { path: { id }, query } }));
    },
    matchesFilter,
  });
}

export function useGradebookSummary(id: string): SavedQuery<GradebookSummary> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: getGradebookSummaryKey(id),
    queryFn() {
      const params = { path: { id }, query: { today: getToday() } };
      return readData(api.GET('/courses/{id}/gradebook/summary', { params }));
    },
  });
}
