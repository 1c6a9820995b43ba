import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { CourseRow } from '../courses/course-locks.ts';
import { applyAction, createCourseFullError } from './apply-action.ts';
import { hasCourseAccess } from './enrollments.rules.ts';
import type { Enrollment } from './enrollments.schemas.ts';
import { lockEnrollments } from './lock-enrollments.ts';

/** Gives an invited student a seat, unless they have one. The caller holds the lock of `course`. */
export async function enrollStudent(
  transaction: Transaction,
  course: CourseRow,
  studentId: string,
  now: Date,
): Promise<Enrollment> {
  await transaction
    .insert(enrollments)
    .values({ courseId: course.id, studentId, appliedAt: now })
    .onConflictDoNothing();
  const isOwnEnrollment = sql`${eq(enrollments.courseId, course.id)} and ${eq(enrollments.studentId, studentId)}`;
  const enrollment = getOnlyRow(await lockEnrollments(transaction, isOwnEnrollment));
  if (hasCourseAccess(enrollment.status)) return enrollment;
  if (course.seatsLeft === 0) throw createCourseFullError();
  return applyAction(transaction, enrollment, {
    action: 'approve',
    actor: { id: studentId, role: 'student' },
    now,
  });
}
