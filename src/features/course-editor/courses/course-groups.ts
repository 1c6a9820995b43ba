import type { Course } from '@/services/generated/api';
import { hasCourseEnded } from '@server/features/courses/courses.rules';

const COURSE_GROUPS = ['running', 'upcoming', 'draft', 'ended'] as const;

type CourseGroup = (typeof COURSE_GROUPS)[number];

/** An unpublished course that has students is taught like any other, so it is not a draft. */
function getCourseGroup(course: Course, today: string): CourseGroup {
  if (!course.published && course.seatsTaken === 0) return 'draft';
  if (hasCourseEnded(course, today)) return 'ended';
  return course.intakeDate <= today ? 'running' : 'upcoming';
}

/** Each group that has courses, followed by those courses in their order. */
export function listCourseRows(courses: Course[], today: string): (CourseGroup | Course)[] {
  return COURSE_GROUPS.flatMap((group) => {
    const groupCourses = courses.filter((course) => getCourseGroup(course, today) === group);
    return groupCourses.length > 0 ? [group, ...groupCourses] : [];
  });
}
