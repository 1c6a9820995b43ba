import { useQueryClient } from '@tanstack/react-query';
import { RECEIVED_ANNOUNCEMENTS_KEY } from '@/queries/announcements/announcements';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useCourseContent } from '@/queries/courses/course-content';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import { NOTES_KEY } from '@/queries/notes/notes';
import { QUESTION_LIST_KEY } from '@/queries/questions/questions';
import type { CourseContent } from '@/services/generated/api';

/** The course's content. `refetch` includes its notes and messages, and the dashboard for its grades. */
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
        queryClient.invalidateQueries({ queryKey: RECEIVED_ANNOUNCEMENTS_KEY }),
        queryClient.invalidateQueries({ queryKey: QUESTION_LIST_KEY }),
      ]),
  };
}
