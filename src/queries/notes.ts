import type { UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Session } from '@/offline/session';
import { useSession } from '@/providers/session-context';
import type { Note } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { MAX_NOTE_PAGE_SIZE } from '@server/features/notes/notes.rules';
import { useDashboard } from './dashboard';
import { fetchAllPages } from './fetch-all-pages';
import { useSavedQuery, type SavedQuery } from './use-saved-query';

export const NOTES_KEY = ['notes'];

export function getNotesOptions({ api, account }: Session): UseQueryOptions<Note[]> {
  return {
    queryKey: NOTES_KEY,
    queryFn: () =>
      fetchAllPages(({ cursor }) =>
        api.GET('/notes', { params: { query: { cursor, limit: MAX_NOTE_PAGE_SIZE } } }),
      ),
    enabled: account?.role === 'student',
  };
}

/** The student's notes in the courses that they can open, unordered. Has no data for staff. */
export function useNotes(): SavedQuery<Note[]> {
  const enrollments = useDashboard().data?.enrollments;
  const query = useSavedQuery(getNotesOptions(useSession()));
  // The saved notes can be older than a withdrawal.
  const data = useMemo(() => {
    const closedCourseIds = (enrollments ?? [])
      .filter(({ status }) => !hasCourseAccess(status))
      .map(({ courseId }) => courseId);
    return query.data?.filter(({ courseId }) => !closedCourseIds.includes(courseId));
  }, [query.data, enrollments]);
  return { ...query, data };
}
