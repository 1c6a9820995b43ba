import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { academicRecords, enrollments } from '../../db/schema/enrollments.ts';
import { buildUpdateValues } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import type { CreateResult } from '../../http/responders.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import { lockEnrollments } from '../enrollments/lock-enrollments.ts';
import {
  updateGradeSchema,
  type AcademicRecord,
  type CreateGradeRequest,
  type UpdateGradeRequest,
} from './grades.schemas.ts';

function findGrade(transaction: Transaction, id: string): Promise<AcademicRecord | undefined> {
  return transaction.query.academicRecords.findFirst({ where: eq(academicRecords.id, id) });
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
      const [enrollment] = await lockEnrollments(transaction, eq(enrollments.id, enrollmentId));
      const { status } = requireRecord(enrollment, 'enrollment', enrollmentId);
      if (!hasCourseAccess(status)) {
        throw new ApiError(
          'enrollment_not_approved',
          `enrollment ${enrollmentId} has status ${status}, expected active or completed`,
        );
      }
      const rows = await transaction
        .insert(academicRecords)
        .values({
          ...fields,
          id: gradeId,
          enrollmentId,
          recordedBy: userId,
          recordedAt: resolveEditTime(clock, fields.recordedAt),
        })
        .returning();
      return getOnlyRow(rows);
    },
  });
}

async function lockGrade(transaction: Transaction, id: string): Promise<AcademicRecord> {
  const [record] = await transaction
    .select()
    .from(academicRecords)
    .where(eq(academicRecords.id, id))
    .for('no key update');
  return requireRecord(record, 'grade', id);
}

export function updateGrade(
  { database }: Dependencies,
  id: string,
  request: UpdateGradeRequest,
): Promise<AcademicRecord> {
  return database.transaction(async (transaction) => {
    const record = await lockGrade(transaction, id);
    const changes = checkExpectedValues(record, request, updateGradeSchema);
    const rows = await transaction
      .update(academicRecords)
      .set(buildUpdateValues(id, changes))
      .where(eq(academicRecords.id, id))
      .returning();
    return getOnlyRow(rows);
  });
}

export function deleteGrade(
  { database }: Dependencies,
  id: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    checkExpectedValues(await lockGrade(transaction, id), request, updateGradeSchema);
    await transaction.delete(academicRecords).where(eq(academicRecords.id, id));
  });
}
