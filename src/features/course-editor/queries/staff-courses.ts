import { createQueryKey } from '@/offline/cache/query-key';
import { fetchAllPages } from '@/queries/core/fetch-all-pages';
import { useSavedQuery, type SavedQuery } from '@/queries/core/use-saved-query';
import { readData } from '@/services/api-client';
import type { Course } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

export const STAFF_COURSES_KEY = createQueryKey<Course[]>('staff-courses');

/** Every course by title, drafts included. All pages are saved, so that search works offline. */
export function useStaffCourses(): SavedQuery<Course[]> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: STAFF_COURSES_KEY,
    queryFn: ({ client }) =>
      fetchAllPages(
        (page) => api.GET('/courses', { params: { query: { visibility: 'all', ...page } } }),
        // With no saved list, the first page shows while the others load.
        (courses) =>
          client.setQueryData(STAFF_COURSES_KEY, (saved) => saved ?? courses, { updatedAt: 0 }),
      ),
  });
}

/** True when anyone has ever applied to `course`, according to the cache. */
export function useHasEnrollments({ id: courseId, seatsTaken }: Course): boolean {
  const { api } = useSession();
  const { data } = useSavedQuery({
    queryKey: createQueryKey<boolean>('course-has-enrollments', courseId),
    enabled: seatsTaken === 0,
    async queryFn() {
      const query = { courseId, limit: 1 };
      return (await readData(api.GET('/enrollments', { params: { query } }))).items.length > 0;
    },
  });
  return seatsTaken > 0 || data === true;
}
