import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { lockEnrollments } from '../enrollments/lock-enrollments.ts';
import { getSubmission, type Reader } from './submissions.query.ts';
import type { Submission } from './submissions.schemas.ts';

/** The lock is the enrollment's, which also covers the other versions and the student's grades. */
export async function lockSubmission(
  transaction: Transaction,
  reader: Reader,
  id: string,
): Promise<Submission> {
  const enrollmentIds = transaction
    .select({ id: submissions.enrollmentId })
    .from(submissions)
    .where(eq(submissions.id, id));
  await lockEnrollments(transaction, inArray(enrollments.id, enrollmentIds));
  return getSubmission(transaction, reader, id);
}
