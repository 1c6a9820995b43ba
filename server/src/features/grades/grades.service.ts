import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { milestones } from '../../db/schema/courses.ts';
import { academicRecords, enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { buildUpdateValues } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import type { CreateResult } from '../../http/responders.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import { lockEnrollments } from '../enrollments/lock-enrollments.ts';
import type { NotificationType } from '../notifications/notifications.rules.ts';
import { notifyStudent } from '../notifications/notify-student.ts';
import { createGradeRevision } from './grade-revisions.service.ts';
import { gradeColumns } from './grades.columns.ts';
import {
  updateGradeSchema,
  type AcademicRecord,
  type CreateGradeRequest,
  type UpdateGradeRequest,
} from './grades.schemas.ts';

async function findGrade(
  transaction: Transaction,
  id: string,
): Promise<AcademicRecord | undefined> {
  const [record] = await transaction
    .select(gradeColumns)
    .from(academicRecords)
    .where(eq(academicRecords.id, id));
  return record;
}

async function getGrade(transaction: Transaction, id: string): Promise<AcademicRecord> {
  return requireRecord(await findGrade(transaction, id), 'grade', id);
}

export async function lockApprovedEnrollment(transaction: Transaction, id: string): Promise<void> {
  const [enrollment] = await lockEnrollments(transaction, eq(enrollments.id, id));
  const { status } = requireRecord(enrollment, 'enrollment', id);
  if (hasCourseAccess(status)) return;
  throw new ApiError(
    'enrollment_not_approved',
    `enrollment ${id} has status ${status}, expected active or completed`,
  );
}

async function assertCourseMilestone(
  transaction: Transaction,
  enrollmentId: string,
  { milestoneId }: UpdateGradeRequest,
): Promise<void> {
  if (!milestoneId) return;
  const [milestone] = await transaction
    .select({ id: milestones.id })
    .from(milestones)
    .innerJoin(enrollments, eq(enrollments.courseId, milestones.courseId))
    .where(and(eq(milestones.id, milestoneId), eq(enrollments.id, enrollmentId)))
    .for('key share', { of: milestones });
  if (milestone) return;
  const message = `milestoneId ${milestoneId} is not in the course of enrollment ${enrollmentId}`;
  throw new ApiError('invalid_input', message, { fieldErrors: { milestoneId: 'invalid' } });
}

export function createGrade(
  { database, clock }: Dependencies,
  userId: string,
  enrollmentId: string,
  { id, ...fields }: CreateGradeRequest,
): Promise<CreateResult<AcademicRecord>> {
  return createRecordOnce(database, {
    id,
    findRecord: findGrade,
    matchesRequest: (record) => record.enrollmentId === enrollmentId,
    async insertRecord(transaction, gradeId) {
      await lockApprovedEnrollment(transaction, enrollmentId);
      await assertCourseMilestone(transaction, enrollmentId, fields);
      await transaction.insert(academicRecords).values({
        ...fields,
        id: gradeId,
        enrollmentId,
        recordedBy: userId,
        recordedAt: resolveEditTime(clock, fields.recordedAt),
      });
      await notifyStudent(transaction, enrollmentId, {
        type: 'grade_recorded',
        subjectId: gradeId,
        actorId: userId,
        createdAt: clock.now(),
      });
      return getGrade(transaction, gradeId);
    },
  });
}

/** The lock is the enrollment's, which also covers the submission that has this grade. */
async function lockGrade(transaction: Transaction, id: string): Promise<AcademicRecord> {
  const { enrollmentId } = await getGrade(transaction, id);
  await lockEnrollments(transaction, eq(enrollments.id, enrollmentId));
  return getGrade(transaction, id);
}

async function updateLinkedSubmission(
  transaction: Transaction,
  id: string,
  values: Partial<typeof submissions.$inferInsert>,
): Promise<void> {
  await transaction.update(submissions).set(values).where(eq(submissions.academicRecordId, id));
}

function getNotificationType(
  oldRecord: AcademicRecord,
  { grade, remarks }: AcademicRecord,
): NotificationType | null {
  if (grade !== oldRecord.grade) return 'grade_corrected';
  return remarks && remarks !== oldRecord.remarks ? 'remarks_changed' : null;
}

export function updateGrade(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  request: UpdateGradeRequest,
): Promise<AcademicRecord> {
  return database.transaction(async (transaction) => {
    const record = await lockGrade(transaction, id);
    const changes = checkExpectedValues(record, request, updateGradeSchema);
    await assertCourseMilestone(transaction, record.enrollmentId, changes);
    const isGradeChanged = changes.grade !== undefined && changes.grade !== record.grade;
    await transaction
      .update(academicRecords)
      .set(buildUpdateValues(id, { ...changes, ...(isGradeChanged && { recordedBy: userId }) }))
      .where(eq(academicRecords.id, id));
    const updatedRecord = await getGrade(transaction, id);
    if (isDeepStrictEqual(updatedRecord, record)) return record;

    if (updatedRecord.milestoneId !== record.milestoneId) {
      await updateLinkedSubmission(transaction, id, { academicRecordId: null });
    } else if (isGradeChanged) {
      await updateLinkedSubmission(transaction, id, { grade: changes.grade, reviewerId: userId });
    }
    await createGradeRevision(transaction, record, { replacedBy: userId, replacedAt: clock.now() });
    const type = getNotificationType(record, updatedRecord);
    const notification = { subjectId: id, actorId: userId, createdAt: clock.now() };
    if (type) await notifyStudent(transaction, record.enrollmentId, { ...notification, type });
    return updatedRecord;
  });
}

export function deleteGrade(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const record = await lockGrade(transaction, id);
    checkExpectedValues(record, request, updateGradeSchema);
    const deletion = { replacedBy: userId, replacedAt: clock.now(), isDeletion: true };
    await createGradeRevision(transaction, record, deletion);
    await updateLinkedSubmission(transaction, id, { grade: null });
    await transaction.delete(academicRecords).where(eq(academicRecords.id, id));
  });
}
