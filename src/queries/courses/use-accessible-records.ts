import { useMemo } from 'react';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import type { SavedQuery } from '../core/use-saved-query';
import { useDashboard } from '../dashboard/dashboard';

/** Omits the records of courses that the student has left: `query` can be older than a withdrawal. */
export function useAccessibleRecords<Item extends { courseId: string }>(
  query: SavedQuery<Item[]>,
): SavedQuery<Item[]> {
  const enrollments = useDashboard().data?.enrollments;
  const data = useMemo(() => {
    const closedCourseIds = (enrollments ?? [])
      .filter(({ status }) => !hasCourseAccess(status))
      .map(({ courseId }) => courseId);
    return query.data?.filter(({ courseId }) => !closedCourseIds.includes(courseId));
  }, [query.data, enrollments]);
  return { ...query, data };
}
