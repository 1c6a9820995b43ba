import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { academicRecords } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { createGradeRevision } from '../grades/grade-revisions.service.ts';
import type { Submission } from './submissions.schemas.ts';

/**
 * Stores the grade of the newest version that has been returned with one: in that version's own
 * academic record, else in the milestone's latest, else in a new one. The caller holds its lock.
 */
export async function recordSubmissionGrade(
  transaction: Transaction,
  { id, enrollmentId, milestoneId, milestoneTitle }: Submission,
  recordedAt: Date,
): Promise<void> {
  const isVersion = and(
    eq(submissions.milestoneId, milestoneId),
    eq(submissions.enrollmentId, enrollmentId),
  );
  const gradedVersion = await transaction.query.submissions.findFirst({
    where: and(isVersion, isNotNull(submissions.returnedAt), isNotNull(submissions.grade)),
    orderBy: desc(submissions.version),
  });
  if (gradedVersion?.id !== id || !gradedVersion.grade) return;

  const { grade, reviewerId, academicRecordId } = gradedVersion;
  const oldRecord = await transaction.query.academicRecords.findFirst({
    where: and(
      eq(academicRecords.enrollmentId, enrollmentId),
      eq(academicRecords.milestoneId, milestoneId),
      academicRecordId ? eq(academicRecords.id, academicRecordId) : undefined,
    ),
    orderBy: [desc(academicRecords.recordedAt), academicRecords.id],
  });
  if (oldRecord) {
    const replacement = { replacedBy: reviewerId, replacedAt: recordedAt };
    await createGradeRevision(transaction, oldRecord, replacement);
  }
  // A correction keeps `recordedAt`, so a later resit remains the latest record.
  const changes = { grade, recordedBy: reviewerId, ...(!academicRecordId && { recordedAt }) };
  const records = await transaction
    .insert(academicRecords)
    .values({ ...changes, id: oldRecord?.id, enrollmentId, milestoneId, label: milestoneTitle })
    .onConflictDoUpdate({ target: academicRecords.id, set: changes })
    .returning({ academicRecordId: academicRecords.id });

  await transaction.update(submissions).set({ academicRecordId: null }).where(isVersion);
  await transaction.update(submissions).set(getOnlyRow(records)).where(eq(submissions.id, id));
}
