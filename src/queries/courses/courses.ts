import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type {
  Course,
  CourseDetail,
  CoursePage,
  DashboardEnrollment,
} from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';
import { useDashboard } from '../dashboard/dashboard';
import { CATALOGUE_KEY } from './catalogue';
import { getCourseContentKey } from './course-content';

export function getCourseDetailKey(courseId: string): TypedKey<CourseDetail> {
  return createQueryKey('course-detail', courseId);
}

/** Falls back to the saved content of a course that the user can open. */
export function useCourseDetail(id: string): SavedQuery<CourseDetail> {
  const { api } = useSession();
  const content = useQueryClient().getQueryData(getCourseContentKey(id));
  const query = useSavedQuery({
    queryKey: getCourseDetailKey(id),
    queryFn: () => readData(api.GET('/courses/{id}', { params: { path: { id } } })),
  });
  if (query.data || !content) return query;
  return {
    ...query,
    data: { ...content.course, modules: content.modules, tutors: content.tutors },
  };
}

/** A course from its loaded detail, or else from the catalogue. Sends no request. */
export function useCachedCourse(courseId: string): Course | undefined {
  const queryClient = useQueryClient();
  return (
    queryClient.getQueryData(getCourseDetailKey(courseId)) ??
    queryClient
      .getQueriesData<InfiniteData<CoursePage>>({ queryKey: CATALOGUE_KEY })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap((page) => page.items)
      .find((course) => course.id === courseId)
  );
}

/** Undefined for visitors, for staff, and for a student who never applied. */
export function useEnrollment(courseId: string): DashboardEnrollment | undefined {
  const enrollments = useDashboard().data?.enrollments;
  return enrollments?.find((enrollment) => enrollment.courseId === courseId);
}
