import type { SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { enrollmentColumns } from './enrollments.columns.ts';
import type { Enrollment } from './enrollments.schemas.ts';

/** `course-locks.ts` describes the lock order. */
export function lockEnrollments(transaction: Transaction, condition: SQL): Promise<Enrollment[]> {
  return transaction
    .select(enrollmentColumns)
    .from(enrollments)
    .where(condition)
    .for('no key update');
}
