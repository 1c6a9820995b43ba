import { useQueryClient } from '@tanstack/react-query';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useCourseContent } from '@/queries/courses/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import { NOTES_KEY } from '@/queries/notes/notes';
import type { CourseContent } from '@/services/generated/api';

/** The course's content. `refetch` includes the notes, and the dashboard for its grades. */
export function useCourseOutline(courseId: string): SavedQuery<CourseContent> {
  const queryClient = useQueryClient();
  const query = useCourseContent(courseId);
  return {
    ...query,
    refetch: () =>
      Promise.all([
        query.refetch(),
        queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY }),
        queryClient.invalidateQueries({ queryKey: NOTES_KEY }),
      ]),
  };
}
