import { partialMatchKey, type QueryCacheNotifyEvent, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getErrorCode, type AppErrorCode } from '@/lib/app-error';
import { createFailureLogger } from '@/lib/logger';
import { applyCacheUpdates } from '@/offline/cache/cache-update';
import { createCourseTarget } from '@/offline/downloads/download-target';
import { COURSE_CONTENT_KEY, getCourseContentKey } from '@/queries/courses/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import type { CourseContent, Dashboard } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';

/** A transfer fails with these when staff replaced or deleted its file, or ended the enrollment. */
const STALE_CONTENT_CODES: (AppErrorCode | null)[] = ['file_not_found', 'not_enrolled'];

async function applyResponse(
  { downloadQueue }: Session,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  if (partialMatchKey(queryKey, COURSE_CONTENT_KEY)) {
    await downloadQueue.reconcileCourse(createCourseTarget(data as CourseContent));
  } else if (partialMatchKey(queryKey, DASHBOARD_KEY)) {
    const courseIds = (data as Dashboard).enrollments
      .filter(({ status }) => hasCourseAccess(status))
      .map(({ courseId }) => courseId);
    await downloadQueue.removeCourses((courseId) => !courseIds.includes(courseId));
  }
}

async function applyRestoredData(
  { downloadQueue }: Session,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  if (!partialMatchKey(queryKey, COURSE_CONTENT_KEY)) return;
  await downloadQueue.enqueueMissingAssets(createCourseTarget(data as CourseContent));
}

async function applyNotFound(
  { downloadQueue, mutationQueue }: Session,
  queryKey: QueryKey,
): Promise<void> {
  if (!partialMatchKey(queryKey, COURSE_CONTENT_KEY)) return;
  const isCreationQueued = applyCacheUpdates(queryKey, undefined, mutationQueue.listCacheUpdates());
  if (isCreationQueued) return;
  await downloadQueue.removeCourses((courseId) => queryKey.includes(courseId));
}

async function applyCacheEvent(session: Session, event: QueryCacheNotifyEvent): Promise<void> {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  // `manual` marks restored or locally edited data, which must never delete a download.
  if (action.type === 'success' && !action.manual) {
    await applyResponse(session, query.queryKey, action.data);
  } else if (action.type === 'success' && query.state.dataUpdateCount === 1) {
    // A query's first manual update restores its saved copy.
    await applyRestoredData(session, query.queryKey, action.data);
  } else if (action.type === 'error' && getErrorCode(action.error) === 'not_found') {
    await applyNotFound(session, query.queryKey);
  }
}

/** Synchronizes downloads with the server. */
export function useDownloadSync(): void {
  const session = useSession();
  const { downloadQueue } = session;
  const { queryClient } = session.cache;

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        applyCacheEvent(session, event).catch(
          createFailureLogger('update downloads from a response'),
        );
      }),
    [session, queryClient],
  );

  useEffect(
    () =>
      downloadQueue.store.subscribe((downloads, previousDownloads) => {
        for (const { id, courseId, errorCode } of Object.values(downloads)) {
          if (STALE_CONTENT_CODES.includes(errorCode) && !previousDownloads[id]?.errorCode) {
            void queryClient.refetchQueries({ queryKey: getCourseContentKey(courseId) });
          }
        }
      }),
    [downloadQueue, queryClient],
  );
}
