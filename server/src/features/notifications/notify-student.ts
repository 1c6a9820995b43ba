import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { recordNotification, type NewNotification } from './record-notification.ts';

/** Records a notification for the student of an enrollment, in its course. */
export async function notifyStudent(
  transaction: Transaction,
  enrollmentId: string,
  notification: Omit<NewNotification, 'courseId' | 'recipientIds'>,
): Promise<void> {
  const enrollment = await transaction.query.enrollments.findFirst({
    columns: { courseId: true, studentId: true },
    where: eq(enrollments.id, enrollmentId),
  });
  if (!enrollment?.studentId) return;
  const { courseId, studentId } = enrollment;
  await recordNotification(transaction, { ...notification, courseId, recipientIds: [studentId] });
}
