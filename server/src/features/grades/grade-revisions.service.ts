import { desc, eq, getTableColumns, max, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.ts';
import { gradeRevisions } from '../../db/schema/grade-revisions.ts';
import { subquery } from '../../db/subquery.ts';
import { selectUserName } from '../users/select-user-name.ts';
import type { AcademicRecord, GradeRevision } from './grades.schemas.ts';

const { enrollmentId, recordedBy, replacedBy, sequenceNumber, ...valueColumns } =
  getTableColumns(gradeRevisions);

/** Stores the values of `record` before they change. The caller holds its enrollment's lock. */
export async function createGradeRevision(
  transaction: Transaction,
  { id: gradeId, ...record }: AcademicRecord,
  replacement: { replacedBy: string | null; replacedAt: Date; isDeletion?: boolean },
): Promise<void> {
  // A correction leaves the record's own `recordedAt`, which orders a resit after its first grade.
  const lastCorrectedAt = subquery
    .select({ replacedAt: max(gradeRevisions.replacedAt) })
    .from(gradeRevisions)
    .where(eq(gradeRevisions.gradeId, gradeId));
  await transaction.insert(gradeRevisions).values({
    ...record,
    ...replacement,
    gradeId,
    recordedAt: sql`coalesce(${lastCorrectedAt}, ${record.recordedAt})`,
  });
}

/** Newest first. */
export function listGradeRevisions(database: Database, id: string): Promise<GradeRevision[]> {
  return database
    .select({
      ...valueColumns,
      recordedByName: selectUserName(recordedBy),
      replacedByName: selectUserName(replacedBy),
    })
    .from(gradeRevisions)
    .where(eq(enrollmentId, id))
    .orderBy(desc(sequenceNumber));
}
