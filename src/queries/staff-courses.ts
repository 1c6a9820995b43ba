import { useSession } from '@/providers/session-context';
import { readData, type ApiClient } from '@/services/api-client';
import type { Course } from '@/services/generated/api';
import { useSavedQuery, type SavedQuery } from './use-saved-query';

export const STAFF_COURSES_KEY = ['staff-courses'];

const PAGE_SIZE = 100;

async function fetchCourses(api: ApiClient, cursor?: string): Promise<Course[]> {
  const query = { visibility: 'all', cursor, limit: PAGE_SIZE } as const;
  const { items, nextCursor } = await readData(api.GET('/courses', { params: { query } }));
  return nextCursor ? [...items, ...(await fetchCourses(api, nextCursor))] : items;
}

/** Every course by title, drafts included. All pages are saved, so that search works offline. */
export function useStaffCourses(): SavedQuery<Course[]> {
  const { api } = useSession();
  return useSavedQuery({ queryKey: STAFF_COURSES_KEY, queryFn: () => fetchCourses(api) });
}

/** True when anyone has ever applied to `course`, as far as the phone knows. */
export function useHasEnrollments({ id: courseId, seatsTaken }: Course): boolean {
  const { api } = useSession();
  const { data } = useSavedQuery({
    queryKey: ['course-has-enrollments', courseId],
    enabled: seatsTaken === 0,
    async queryFn() {
      const query = { courseId, limit: 1 };
      return (await readData(api.GET('/enrollments', { params: { query } }))).items.length > 0;
    },
  });
  return seatsTaken > 0 || data === true;
}
