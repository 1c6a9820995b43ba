import { useEffect } from 'react';
import { getErrorCode } from '@/lib/app-error';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useRoster } from '@/queries/enrollments/roster';
import { useStudentReport } from '@/queries/enrollments/student-report';
import type { RosterEntry } from '@/services/generated/api';

export type RosterSelection = {
  courseId: string;
  courseTitle: string;
  enrollmentId: string;
  /** The roster's search, whose results determine the next student. */
  searchText?: string;
  /** The enrollment ids that determine the next student instead. */
  sequence?: string[];
};

interface RosterEntryQuery {
  /** The query that `entry` comes from. */
  query: SavedQuery<unknown>;
  entry: RosterEntry | undefined;
  /** The server says that the student has no seat. */
  isMissing: boolean;
  nextEnrollmentId: string | undefined;
  gradeLabels: string[];
}

/** Requests a student whom the roster lacks: they may be on a later page, or have just enrolled. */
export function useRosterEntry({
  courseId,
  enrollmentId,
  searchText = '',
  sequence,
}: RosterSelection): RosterEntryQuery {
  const roster = useRoster(courseId, searchText);
  const { data: entries = [], nextPageError, fetchNextPage } = roster;
  const listedEntry = entries.find(({ id }) => id === enrollmentId);
  const report = useStudentReport(enrollmentId, !listedEntry);
  const isMissing = !listedEntry && getErrorCode(report.error) === 'not_found';

  const enrollmentIds = sequence ?? entries.map(({ id }) => id);
  const index = enrollmentIds.indexOf(enrollmentId);
  const nextEnrollmentId = index === -1 ? undefined : enrollmentIds[index + 1];

  const needsNextPage = !sequence && index !== -1 && !nextEnrollmentId && !nextPageError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return {
    query: listedEntry ? roster : report,
    entry: isMissing ? undefined : (listedEntry ?? report.data?.entry),
    isMissing,
    nextEnrollmentId,
    gradeLabels: roster.firstPage?.gradeLabels ?? [],
  };
}
