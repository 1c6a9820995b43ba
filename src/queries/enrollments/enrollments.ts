import { createQueryKey, type PagedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { ApplicationCounts, EnrollmentPage, StaffEnrollment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useFilteredPages } from '../core/use-filtered-pages';
import type { PagedQuery } from '../core/use-paged-query';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export const APPLICATIONS_KEY: PagedKey<EnrollmentPage> = createQueryKey('applications');

/** Has data for staff only. */
export function useApplicationCounts(): SavedQuery<ApplicationCounts> {
  const { api, account } = useSession();
  return useSavedQuery({
    queryKey: createQueryKey<ApplicationCounts>('application-counts'),
    queryFn: () => readData(api.GET('/enrollments/application-counts')),
    enabled: account?.role === 'staff',
  });
}

export function useApplicationCount(): number {
  const courses = useApplicationCounts().data?.courses ?? [];
  return courses.reduce((sum, course) => sum + course.applicationCount, 0);
}

/** The undecided applications of one course or of all, oldest first. */
export function useApplications(courseId: string | undefined): PagedQuery<StaffEnrollment> {
  const { api } = useSession();
  return useFilteredPages({
    queryKey: APPLICATIONS_KEY,
    filter: { courseId, searchText: '' },
    fetchPage(cursor, filter) {
      const query = { status: 'applied', courseId: filter?.courseId, cursor } as const;
      return readData(api.GET('/enrollments', { params: { query } }));
    },
    matchesFilter: (application) => !courseId || application.courseId === courseId,
  });
}
