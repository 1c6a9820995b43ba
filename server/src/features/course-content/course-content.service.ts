import type { JsonText } from '../../db/json-text.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { createNotEnrolledError } from '../course-access/course-access.ts';
import { requireVisibleCourse } from '../course-access/course-visibility.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import type { CourseQuery } from './define-course-query.ts';

/** Returns the result of `courseQuery` to staff and to the course's approved students. */
export async function readCourse<Body>(
  { database }: Dependencies,
  user: AuthenticatedUser,
  courseQuery: CourseQuery<Body>,
  placeholders: { courseId: string; materialIds?: string[] },
): Promise<JsonText<Body>> {
  const [foundRow] = await courseQuery(database).execute({ ...placeholders, userId: user.id });
  const row = requireVisibleCourse(foundRow, user, placeholders.courseId);
  if (user.role !== 'staff' && !hasCourseAccess(row.enrollmentStatus)) {
    throw createNotEnrolledError(placeholders.courseId);
  }
  return row.json;
}
