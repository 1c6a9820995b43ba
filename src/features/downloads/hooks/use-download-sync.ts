import { focusManager, partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createFailureLogger } from '@/lib/logger';
import type { DownloadQueue } from '@/offline/downloads/download-queue';
import { createCourseTarget } from '@/offline/downloads/download-target';
import { COURSE_CONTENT_KEY } from '@/queries/courses/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import type { CourseContent, Dashboard } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';

async function applyResponse(
  queue: DownloadQueue,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  if (partialMatchKey(queryKey, COURSE_CONTENT_KEY)) {
    await queue.reconcileCourse(createCourseTarget(data as CourseContent));
  } else if (partialMatchKey(queryKey, DASHBOARD_KEY)) {
    const { enrollments } = data as Dashboard;
    await queue.retainCourses(
      enrollments.filter(({ status }) => hasCourseAccess(status)).map(({ courseId }) => courseId),
    );
  }
}

/** Keeps downloads in step with the server, and resumes interrupted ones in the foreground. */
export function useDownloadSync(): void {
  const { cache, downloadQueue } = useSession();

  useEffect(
    () =>
      cache.queryClient.getQueryCache().subscribe((event) => {
        // `manual` marks restored or locally edited data, which must never delete a download.
        if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) {
          return;
        }
        applyResponse(downloadQueue, event.query.queryKey, event.action.data).catch(
          createFailureLogger('update downloads from a response'),
        );
      }),
    [cache, downloadQueue],
  );

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused)
          downloadQueue.resumeInterruptedDownloads().catch(createFailureLogger('resume downloads'));
      }),
    [downloadQueue],
  );
}
