import { useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useSession } from '@/providers/session-context';
import { readData } from '@/services/api-client';
import type {
  Course,
  CourseDetail,
  CoursePage,
  DashboardEnrollment,
} from '@/services/generated/api';
import { CATALOGUE_KEY } from './catalogue';
import { useDashboard } from './dashboard';
import { useSavedQuery, type SavedQuery } from './use-saved-query';

export function getCourseDetailKey(courseId: string): QueryKey {
  return ['course-detail', courseId];
}

export function useCourseDetail(id: string): SavedQuery<CourseDetail> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: getCourseDetailKey(id),
    queryFn: () => readData(api.GET('/courses/{id}', { params: { path: { id } } })),
  });
}

/** A course from its loaded detail, or else from the catalogue. Sends no request. */
export function useCachedCourse(courseId: string): Course | undefined {
  const queryClient = useQueryClient();
  return (
    queryClient.getQueryData<CourseDetail>(getCourseDetailKey(courseId)) ??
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
