import { useEffect } from 'react';
import type { RecordPagesQuery } from '@/queries/core/use-paged-query';
import { useRoster } from '@/queries/enrollments/roster';
import type { RosterEntry, RosterPage } from '@/services/generated/api';

interface RosterSelection {
  courseId: string;
  enrollmentId: string;
  searchText: string;
}

interface RosterEntryQuery {
  roster: RecordPagesQuery<RosterPage>;
  entry: RosterEntry | undefined;
  nextEntry: RosterEntry | undefined;
}

export function useRosterEntry({
  courseId,
  enrollmentId,
  searchText,
}: RosterSelection): RosterEntryQuery {
  const roster = useRoster(courseId, searchText);
  const { data: entries = [], nextPageError, fetchNextPage } = roster;
  const index = entries.findIndex(({ id }) => id === enrollmentId);
  const [entry, nextEntry] = index === -1 ? [] : entries.slice(index, index + 2);

  const needsNextPage = entry !== undefined && !nextEntry && !nextPageError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return { roster, entry, nextEntry };
}
