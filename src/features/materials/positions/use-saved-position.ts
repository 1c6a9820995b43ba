import { useEffect, useEffectEvent } from 'react';
import { findPosition } from '@/domain/material-position';
import { useIsStudent } from '@/hooks/use-role';
import { useCourseContent } from '@/queries/courses/course-content';
import { useDashboard } from '@/queries/dashboard/dashboard';
import type { MaterialPosition } from '@/services/generated/api';
import { mergePositions } from '@server/features/positions/positions.rules';

/** The later of the positions that the dashboard and the course content hold for `materialId`. */
export function useSavedPosition(
  courseId: string,
  materialId: string,
): MaterialPosition | undefined {
  const isStudent = useIsStudent();
  const contentQuery = useCourseContent(courseId);
  const dashboardQuery = useDashboard();

  // Another phone can have saved a position within the queries' `staleTime`.
  const refetchPositions = useEffectEvent(() => {
    for (const query of [contentQuery, dashboardQuery]) if (!query.isFetching) void query.refetch();
  });
  useEffect(() => {
    if (isStudent) refetchPositions();
  }, [isStudent]);

  const contentPosition = contentQuery.data && findPosition(contentQuery.data, materialId);
  const lastPosition = dashboardQuery.data?.lastMaterialPosition;
  return lastPosition?.materialId === materialId
    ? mergePositions(contentPosition, lastPosition)
    : contentPosition;
}
