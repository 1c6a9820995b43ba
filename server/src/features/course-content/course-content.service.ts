import type { JsonText } from '../../db/json-text.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { createNotEnrolledError } from '../course-access/course-access.ts';
import { requireVisibleCourse } from '../course-access/course-visibility.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import { getCourseContentQuery } from './course-content.query.ts';
import type { CourseContent } from './course-content.schemas.ts';

export async function getCourseContent(
  { database }: Dependencies,
  user: AuthenticatedUser,
  courseId: string,
): Promise<JsonText<CourseContent>> {
  const [foundRow] = await getCourseContentQuery(database).execute({ courseId, userId: user.id });
  const row = requireVisibleCourse(foundRow, user, courseId);
  if (user.role !== 'staff' && !hasCourseAccess(row.enrollmentStatus)) {
    throw createNotEnrolledError(courseId);
  }
  return row.content;
}
