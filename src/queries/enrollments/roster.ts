import { getToday } from '@/lib/dates';
import { createQueryKey, type PagedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { RosterPage } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import { useFilteredPages } from '../core/use-filtered-pages';
import type { RecordPagesQuery } from '../core/use-paged-query';

const PAGE_SIZE = 100;

export function getRosterKey(courseId: string): PagedKey<RosterPage> {
  return createQueryKey('roster', courseId);
}

export function useRoster(id: string, searchText: string): RecordPagesQuery<RosterPage> {
  const { api } = useSession();
  return useFilteredPages({
    queryKey: getRosterKey(id),
    filter: { searchText },
    fetchPage(cursor, filter) {
      const query = { today: getToday(), q: filter?.searchText, cursor, limit: PAGE_SIZE };
      return readData(api.GET('/courses/{id}/roster', { params: { path: { id }, query } }));
    },
    matchesFilter: ({ student }) =>
      matchesSearchQuery(`${student.fullName} ${student.email}`, searchText),
  });
}
