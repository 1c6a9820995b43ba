/**
 * Lock order: the course, then its enrollments, then files. A transaction that changes a course's
 * seats, modules, materials or milestones locks the course first, and one that adds or deletes a
 * module then locks every enrollment. Completing a module locks only the student's enrollment, so
 * requests of different students never block each other.
 */
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { courses, milestones, modules } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { requireRecord } from '../../http/api-error.ts';

export type CourseRow = typeof courses.$inferSelect;

const CHILD_TABLES = { module: modules, milestone: milestones, enrollment: enrollments };

export async function lockCourse(transaction: Transaction, courseId: string): Promise<CourseRow> {
  const [course] = await transaction
    .select()
    .from(courses)
    .where(eq(courses.id, courseId))
    .for('no key update');
  return requireRecord(course, 'course', courseId);
}

/** Locks the course of a record. Read the record afterwards: it can change during the wait. */
export async function lockParentCourse(
  transaction: Transaction,
  recordType: keyof typeof CHILD_TABLES,
  id: string,
): Promise<CourseRow> {
  const table = CHILD_TABLES[recordType];
  const [record] = await transaction
    .select({ courseId: table.courseId })
    .from(table)
    .where(eq(table.id, id));
  return lockCourse(transaction, requireRecord(record, recordType, id).courseId);
}
