import { and, eq, inArray, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { ApiError } from '../../http/api-error.ts';
import { APPROVED_STATUSES } from '../enrollments/enrollments.rules.ts';

export const isApproved = inArray(enrollments.status, APPROVED_STATUSES);

/** Selects the approved enrollments of a course. */
export function buildRosterCondition(courseId: string | SQLWrapper): SQL | undefined {
  return and(eq(enrollments.courseId, courseId), isApproved);
}

/** Selects the enrollments whose course `studentId` can open. */
export function buildAccessCondition(studentId: string | Placeholder): SQL | undefined {
  return and(eq(enrollments.studentId, studentId), isApproved);
}

export function createNotEnrolledError(courseId: string): ApiError {
  return new ApiError('not_enrolled', `user has no approved enrollment in course ${courseId}`);
}

export async function assertCourseAccess(
  executor: QueryExecutor,
  studentId: string,
  courseId: string,
): Promise<void> {
  const condition = and(buildAccessCondition(studentId), eq(enrollments.courseId, courseId));
  if ((await executor.$count(enrollments, condition)) > 0) return;
  throw createNotEnrolledError(courseId);
}
