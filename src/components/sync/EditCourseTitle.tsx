import type { ReactElement } from 'react';
import { useCourseDetail, useEnrollment } from '@/queries/courses/courses';
import { Text } from '../ui/Text';

export function EditCourseTitle({ courseId }: { courseId: string }): ReactElement | null {
  const detail = useCourseDetail(courseId).data;
  // A withdrawn student cannot load an unpublished course.
  const enrollment = useEnrollment(courseId);
  const course = detail ?? enrollment?.course;
  if (!course) return null;

  return (
    <Text variant="caption" color="muted-foreground" numberOfLines={2}>
      {course.title}
    </Text>
  );
}
