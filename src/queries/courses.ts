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

/** The catalogue's copy of a course, which lacks only its modules. Sends no request. */
export function useListedCourse(courseId: string): Course | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<CoursePage>>({ queryKey: CATALOGUE_KEY })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((course) => course.id === courseId);
}

/** Undefined for visitors, for staff, and for a student who never applied. */
export function useEnrollment(courseId: string): DashboardEnrollment | undefined {
  const enrollments = useDashboard().data?.enrollments;
  return enrollments?.find((enrollment) => enrollment.courseId === courseId);
}
