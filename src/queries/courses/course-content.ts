import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createFailureLogger } from '@/lib/logger';
import { applyCacheUpdates } from '@/offline/cache/cache-update';
import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import { saveInlineBodies } from '@/offline/lessons/lesson-bodies';
import { deleteLessons } from '@/offline/lessons/lesson-files';
import type { CourseContent } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { getRecoveryDelayMs } from '../core/background-fetching';
import { usePendingCacheUpdates } from '../core/use-mutation-queue';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';
import { getDashboardOptions, useDashboard } from '../dashboard/dashboard';
import { fetchCourseContent } from './fetch-course-content';

export const COURSE_CONTENT_KEY = createQueryKey<CourseContent>('course-content');

export function getCourseContentKey(courseId: string): TypedKey<CourseContent> {
  return createQueryKey(...COURSE_CONTENT_KEY, courseId);
}

function getCourseContentOptions(session: Session, id: string): SavedQueryOptions<CourseContent> {
  return {
    queryKey: getCourseContentKey(id),
    async queryFn({ client }) {
      const content = await fetchCourseContent(session.api, id);
      const replacedContent = client.getQueryData(getCourseContentKey(id));
      if (replacedContent) {
        await saveInlineBodies(session, replacedContent).catch(createFailureLogger('save lessons'));
      }
      return content;
    },
  };
}

/** Removes the content and lesson bodies of course `id` from the phone. */
export async function removeCourseContent(session: Session, id: string): Promise<void> {
  await session.cache.removeQueries(getCourseContentKey(id));
  await session.cache.responseStorage.removeResponses(`/courses/${id}/`);
  await deleteLessons(session, id);
}

/** A lesson's `body` is usually null here: `useMaterialWithBody` loads it. */
export function useCourseContent(courseId: string): SavedQuery<CourseContent> {
  return useSavedQuery(getCourseContentOptions(useSession(), courseId));
}

function collectContents(results: UseQueryResult<CourseContent>[]): CourseContent[] {
  return results.flatMap((result) => result.data ?? []);
}

function findUnloadedIndex(results: UseQueryResult<CourseContent>[]): number {
  return results.findIndex((result) => !result.isFetched);
}

/** `loadingIndex` is that of the first course that has neither loaded nor failed, or -1. */
function useEnrolledCourseQueries(): {
  queries: SavedQueryOptions<CourseContent>[];
  loadingIndex: number;
} {
  const session = useSession();
  const queries = (useDashboard().data?.enrollments ?? [])
    .filter((enrollment) => hasCourseAccess(enrollment.status))
    .map((enrollment) => getCourseContentOptions(session, enrollment.courseId));
  const loadingIndex = useQueries({
    queries: queries.map((query) => ({ ...query, enabled: false })),
    combine: findUnloadedIndex,
  });
  return { queries, loadingIndex };
}

/** True until the dashboard and each course that the student can open has loaded or failed. */
export function useIsLoadingCourses(): boolean {
  // Unlike `error`, `isFetched` stays set while a failed query is refetched.
  const { isFetched } = useQuery(getDashboardOptions(useSession()));
  return useEnrolledCourseQueries().loadingIndex !== -1 || !isFetched;
}

/** The content of each course that the student can open, as far as it has loaded. */
export function useEnrolledCourseContents(): CourseContent[] {
  const updates = usePendingCacheUpdates(COURSE_CONTENT_KEY);
  const { queries, loadingIndex } = useEnrolledCourseQueries();
  // Unsaved courses load one at a time, which leaves bandwidth for the one that is opened.
  const contents = useQueries({
    queries: queries.map((query, index) => ({
      ...query,
      enabled: loadingIndex === -1 || index <= loadingIndex,
      refetchInterval: getRecoveryDelayMs,
    })),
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
