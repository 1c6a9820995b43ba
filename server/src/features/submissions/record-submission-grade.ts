import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { academicRecords } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { createGradeRevision } from '../grades/grade-revisions.service.ts';
import type { Submission } from './submissions.schemas.ts';

/**
 * Records or corrects the milestone's latest academic record, if the submission is the newest
 * version that has been returned with a grade. The caller holds the submission's lock.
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

  const latestRecord = await transaction.query.academicRecords.findFirst({
    where: and(
      eq(academicRecords.enrollmentId, enrollmentId),
      eq(academicRecords.milestoneId, milestoneId),
    ),
    orderBy: [desc(academicRecords.recordedAt), academicRecords.id],
  });
  if (latestRecord) {
    const replacement = { replacedBy: gradedVersion.reviewerId, replacedAt: recordedAt };
    await createGradeRevision(transaction, latestRecord, replacement);
  }
  const changes = { grade: gradedVersion.grade, recordedBy: gradedVersion.reviewerId, recordedAt };
  const records = await transaction
    .insert(academicRecords)
    .values({ ...changes, id: latestRecord?.id, enrollmentId, milestoneId, label: milestoneTitle })
    .onConflictDoUpdate({ target: academicRecords.id, set: changes })
    .returning({ academicRecordId: academicRecords.id });

  await transaction.update(submissions).set({ academicRecordId: null }).where(isVersion);
  await transaction.update(submissions).set(getOnlyRow(records)).where(eq(submissions.id, id));
}
