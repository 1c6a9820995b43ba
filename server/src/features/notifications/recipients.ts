import { and, eq, exists, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { users } from '../../db/schema/users.ts';
import { subquery } from '../../db/subquery.ts';
import { buildRosterCondition } from '../course-access/course-access.ts';

/** The approved students of a course: all of them, or those with one of `enrollmentIds`. */
export function selectStudentIds(courseId: string, enrollmentIds?: string[]): SQLWrapper {
  return subquery
    .select({ id: enrollments.studentId })
    .from(enrollments)
    .where(
      and(buildRosterCondition(courseId), enrollmentIds && inArray(enrollments.id, enrollmentIds)),
    );
}

export function selectTutorIds(courseId: string): SQLWrapper {
  return subquery
    .select({ id: courseTutors.userId })
    .from(courseTutors)
    .where(eq(courseTutors.courseId, courseId));
}

/** Whether the row of `users` in scope can open the course. */
export function buildRecipientAccessCondition(courseId: string | SQLWrapper): SQL<boolean> {
  const approvedEnrollment = subquery
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(and(eq(enrollments.studentId, users.id), buildRosterCondition(courseId)));
  return sql`(${users.isActive} and (${eq(users.role, 'staff')} or ${exists(approvedEnrollment)}))`;
}
