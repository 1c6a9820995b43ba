import { getToday } from '@/lib/dates';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { createQueryKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type {
  ConsoleOverview,
  OverdueStudent,
  TutoredCourse,
  UnreturnedSubmission,
} from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';

export const CONSOLE_OVERVIEW_KEY = createQueryKey<ConsoleOverview>('console-overview');
export const UNRETURNED_SUBMISSIONS_KEY =
  createQueryKey<UnreturnedSubmission[]>('unreturned-submissions');

export function useConsoleOverview(): SavedQuery<ConsoleOverview> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: CONSOLE_OVERVIEW_KEY,
    queryFn: () =>
      readData(api.GET('/console/overview', { params: { query: { today: getToday() } } })),
  });
}

/** Oldest first. All pages are loaded, because a review steps through the whole list. */
export function getUnreturnedSubmissionsOptions({
  api,
}: Session): SavedQueryOptions<UnreturnedSubmission[]> {
  return {
    queryKey: UNRETURNED_SUBMISSIONS_KEY,
    queryFn: () =>
      fetchAllPages((query) => api.GET('/console/unreturned-submissions', { params: { query } })),
  };
}

export function useUnreturnedSubmissions(isEnabled = true): SavedQuery<UnreturnedSubmission[]> {
  return useSavedQuery({ ...getUnreturnedSubmissionsOptions(useSession()), enabled: isEnabled });
}

/** All pages are loaded, because a reminder goes to every overdue student of a course. */
export function useOverdueStudents(): SavedQuery<OverdueStudent[]> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: createQueryKey<OverdueStudent[]>('overdue-students'),
    queryFn: () =>
      fetchAllPages((page) =>
        api.GET('/console/overdue-students', { params: { query: { ...page, today: getToday() } } }),
      ),
  });
}

export function createTutoredCoursesUpdate(
  updateCourses: (courses: TutoredCourse[]) => TutoredCourse[],
): CacheUpdate {
  return createCacheUpdate(CONSOLE_OVERVIEW_KEY, (overview) => {
    const courses = updateCourses(overview.courses);
    const isCatalogueEmpty = overview.isCatalogueEmpty && courses.length === 0;
    return { ...overview, courses, isCatalogueEmpty };
  });
}
