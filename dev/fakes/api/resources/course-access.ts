import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { ApiError } from '@server/http/api-error';
import type { AuthenticatedUser } from '../auth-sessions';
import type { CourseRow, FakeDatabase } from '../database';

export function canOpenCourse(
  { enrollments }: FakeDatabase,
  user: AuthenticatedUser | null,
  courseId: string,
): boolean {
  const enrollment = enrollments.findRow({ courseId, studentId: user?.id });
  return user?.role === 'staff' || hasCourseAccess(enrollment?.status);
}

export function assertCanOpenCourse(
  database: FakeDatabase,
  user: AuthenticatedUser,
  courseId: string,
): void {
  if (canOpenCourse(database, user, courseId)) return;
  throw new ApiError('not_enrolled', `user has no approved enrollment in course ${courseId}`);
}

export function getVisibleCourse(
  database: FakeDatabase,
  user: AuthenticatedUser | null,
  courseId: string,
): CourseRow {
  const course = database.courses.getRow(courseId);
  if (course.published || canOpenCourse(database, user, courseId)) return course;
  throw new ApiError('not_found', `course ${courseId} does not exist`);
}
