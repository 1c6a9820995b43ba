import { useQueryClient } from '@tanstack/react-query';
import { useCourseContent } from '@/queries/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard';
import type { SavedQuery } from '@/queries/use-saved-query';
import type { CourseContent } from '@/services/generated/api';

/** The course's content. `refetch` includes the dashboard, which holds the outline's grades. */
export function useCourseOutline(courseId: string): SavedQuery<CourseContent> {
  const queryClient = useQueryClient();
  const query = useCourseContent(courseId);
  return {
    ...query,
    refetch: () =>
      Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY })]),
  };
}
