import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { applyCacheUpdates } from '@/offline/cache/cache-update';
import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import { readData, type ApiClient } from '@/services/api-client';
import type { CourseContent } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { usePendingCacheUpdates } from '../core/use-mutation-queue';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';
import { useDashboard } from '../dashboard/dashboard';

export const COURSE_CONTENT_KEY = createQueryKey<CourseContent>('course-content');

export function getCourseContentKey(courseId: string): TypedKey<CourseContent> {
  return createQueryKey(...COURSE_CONTENT_KEY, courseId);
}

function getCourseContentOptions(api: ApiClient, id: string): SavedQueryOptions<CourseContent> {
  return {
    queryKey: getCourseContentKey(id),
    queryFn: () => readData(api.GET('/courses/{id}/content', { params: { path: { id } } })),
  };
}

export function useCourseContent(courseId: string): SavedQuery<CourseContent> {
  return useSavedQuery(getCourseContentOptions(useSession().api, courseId));
}

function collectContents(results: UseQueryResult<CourseContent>[]): CourseContent[] {
  return results.flatMap((result) => result.data ?? []);
}

/** The content of each course that the student can open, as far as it has loaded. */
export function useEnrolledCourseContents(): CourseContent[] {
  const { api } = useSession();
  const enrollments = useDashboard().data?.enrollments ?? [];
  const updates = usePendingCacheUpdates(COURSE_CONTENT_KEY);
  const contents = useQueries({
    queries: enrollments
      .filter((enrollment) => hasCourseAccess(enrollment.status))
      .map((enrollment) => getCourseContentOptions(api, enrollment.courseId)),
    combine: collectContents,
  });
  return useMemo(
    () =>
      contents.flatMap(
        (content) =>
          applyCacheUpdates(getCourseContentKey(content.course.id), content, updates) ?? [],
      ),
    [contents, updates],
  );
}
