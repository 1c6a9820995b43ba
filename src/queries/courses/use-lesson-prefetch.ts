import { partialMatchKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppError, getErrorCode, isAccessErrorCode, isTransientErrorCode } from '@/lib/app-error';
import { createFailureLogger, logFailure } from '@/lib/logger';
import { deleteLessons } from '@/offline/lessons/lesson-files';
import { syncLessons } from '@/offline/lessons/sync-lessons';
import { createRetryLoop } from '@/offline/mutations/retry-loop';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { isSavedQuery, waitForQueries } from '../core/background-fetching';
import { COURSE_CONTENT_KEY, getCourseContentKey } from './course-content';

/** The prefetch runs as a query, so that search and file prefetches can wait for it. */
export const LESSON_PREFETCH_KEY = ['lesson-prefetch'];

/** Empties `courseIds`. Rejects, and keeps the course's id, when a later attempt may succeed. */
async function prefetchLessons(
  session: Session,
  courseIds: Set<string>,
  closeSignal: AbortSignal,
): Promise<null> {
  const { queryClient } = session.cache;
  async function waitBeforeRequest(): Promise<void> {
    await waitForQueries(queryClient, isSavedQuery);
    if (closeSignal.aborted) throw new AppError('session_ended', 'the lesson prefetch was closed');
  }

  for (const courseId of courseIds) {
    courseIds.delete(courseId);
    const content = queryClient.getQueryData(getCourseContentKey(courseId));
    try {
      if (content) await syncLessons(session, content, waitBeforeRequest);
    } catch (error) {
      if (!(error instanceof AppError)) logFailure('save lessons', error);
      if (!isTransientErrorCode(getErrorCode(error))) continue;
      courseIds.add(courseId);
      throw error;
    }
  }
  return null;
}

/** Saves the lesson bodies of each course whose content loads, on any network. */
export function useLessonPrefetch(): void {
  const session = useSession();

  useEffect(() => {
    const { queryClient } = session.cache;
    const courseIds = new Set<string>();
    const retryLoop = createRetryLoop(session.device.connectivity, async (closeSignal) => {
      await queryClient.fetchQuery({
        queryKey: LESSON_PREFETCH_KEY,
        queryFn: () => prefetchLessons(session, courseIds, closeSignal),
        staleTime: 0,
        meta: { isMemoryOnly: true },
      });
    });

    const unsubscribeFromApi = session.api.subscribeToSuccess(retryLoop.resetBackoff);
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
      const { queryKey } = event.query;
      if (event.type !== 'updated' || !partialMatchKey(queryKey, COURSE_CONTENT_KEY)) return;
      const { action } = event;
      const courseId = String(queryKey.at(-1));
      // `manual` marks restored or locally edited data.
      if (action.type === 'success' && !action.manual) {
        courseIds.add(courseId);
        retryLoop.requestRun();
      } else if (action.type === 'error' && isAccessErrorCode(getErrorCode(action.error))) {
        deleteLessons(session, courseId).catch(createFailureLogger('delete lessons'));
      }
    });
    return () => {
      unsubscribeFromApi();
      unsubscribeFromCache();
      retryLoop.close();
    };
  }, [session]);
}
