import { useEffect } from 'react';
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
  nextEnrollmentId: string | undefined;
  gradeLabels: string[];
}

/** Requests the student separately only when the roster's loaded pages may not have them. */
export function useRosterEntry({
  courseId,
  enrollmentId,
  searchText = '',
  sequence,
}: RosterSelection): RosterEntryQuery {
  const roster = useRoster(courseId, searchText);
  const { data: entries = [], nextPageError, fetchNextPage } = roster;
  const listedEntry = entries.find(({ id }) => id === enrollmentId);
  const needsReport = !listedEntry && (roster.hasNextPage || !roster.data);
  const report = useStudentReport(enrollmentId, needsReport);

  const enrollmentIds = sequence ?? entries.map(({ id }) => id);
  const index = enrollmentIds.indexOf(enrollmentId);
  const nextEnrollmentId = index === -1 ? undefined : enrollmentIds[index + 1];

  const needsNextPage = !sequence && index !== -1 && !nextEnrollmentId && !nextPageError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return {
    query: needsReport ? report : roster,
    entry: needsReport ? report.data?.entry : listedEntry,
    nextEnrollmentId,
    gradeLabels: roster.firstPage?.gradeLabels ?? [],
  };
}
