import { useEffect } from 'react';
import { createFailureLogger } from '@/lib/logger';
import type { FileReference } from '@/offline/files/saved-files';
import { removeCourseContent, useEnrolledCourseContents } from '@/queries/courses/course-content';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { useFilePrefetch } from '@/queries/files/files';
import { useSession } from '@/session/session-context';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';

/** Saves the content and images of enrolled courses, and removes a course once access ends. */
export function useCoursePrefetch(): void {
  const session = useSession();
  const enrollments = useDashboard().data?.enrollments;
  const contents = useEnrolledCourseContents();

  const covers = (enrollments ?? [])
    .flatMap(({ course }) => course.coverKey ?? [])
    .map((fileKey): FileReference => ({ fileKey, variant: 'thumbnail' }));
  const lessonImages = contents
    .flatMap((content) => content.modules)
    .flatMap((module) => module.materials)
    .flatMap((material) => material.images)
    .map(({ fileKey }): FileReference => ({ fileKey, variant: 'original' }));
  useFilePrefetch([...covers, ...lessonImages]);

  useEffect(() => {
    for (const { courseId, status } of enrollments ?? []) {
      if (hasCourseAccess(status)) continue;
      removeCourseContent(session, courseId).catch(createFailureLogger('remove a course'));
    }
  }, [session, enrollments]);
}
