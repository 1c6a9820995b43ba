import { useMemo } from 'react';
import { useSession } from '@/providers/session-context';
import { readData, type ApiClient } from '@/services/api-client';
import type { Note } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { useDashboard } from './dashboard';
import { useSavedQuery, type SavedQuery } from './use-saved-query';

export const NOTES_KEY = ['notes'];

const PAGE_SIZE = 100;

async function fetchNotes(api: ApiClient, cursor?: string): Promise<Note[]> {
  const { items, nextCursor } = await readData(
    api.GET('/notes', { params: { query: { cursor, limit: PAGE_SIZE } } }),
  );
  return nextCursor ? [...items, ...(await fetchNotes(api, nextCursor))] : items;
}

/** The student's notes in the courses that they can open, unordered. Has no data for staff. */
export function useNotes(): SavedQuery<Note[]> {
  const { api, account } = useSession();
  const enrollments = useDashboard().data?.enrollments;
  const query = useSavedQuery({
    queryKey: NOTES_KEY,
    queryFn: () => fetchNotes(api),
    enabled: account?.role === 'student',
  });
  // The saved notes can be older than a withdrawal.
  const data = useMemo(() => {
    const closedCourseIds = (enrollments ?? [])
      .filter(({ status }) => !hasCourseAccess(status))
      .map(({ courseId }) => courseId);
    return query.data?.filter(({ courseId }) => !closedCourseIds.includes(courseId));
  }, [query.data, enrollments]);
  return { ...query, data };
}
