import { and, eq, sql } from 'drizzle-orm';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { hasCourseAccess, type EnrollmentStatus } from '../enrollments/enrollments.rules.ts';

/** The condition that left-joins a course with the enrollment of the placeholder `userId`. */
export const isUserEnrollment = and(
  eq(enrollments.courseId, courses.id),
  eq(enrollments.studentId, sql.placeholder('userId')),
);

export const visibilityColumns = {
  published: courses.published,
  enrollmentStatus: enrollments.status,
};

/** An unpublished course is a 404 for everyone but staff and its approved students. */
export function requireVisibleCourse<
  Row extends { published: boolean; enrollmentStatus: EnrollmentStatus | null },
>(row: Row | undefined, user: AuthenticatedUser | null, courseId: string): Row {
  const isVisible =
    row?.published || user?.role === 'staff' || hasCourseAccess(row?.enrollmentStatus);
  return requireRecord(isVisible ? row : undefined, 'course', courseId);
}
