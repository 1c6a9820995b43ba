import { desc, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { academicRecords } from '../../db/schema/enrollments.ts';
import { gradeColumns } from './grades.columns.ts';
import type { AcademicRecord } from './grades.schemas.ts';

/** Adds `grades`, newest first, to rows whose `id` is an enrollment's. */
export async function attachGrades<Row extends { id: string }>(
  database: Database,
  rows: Row[],
): Promise<(Row & { grades: AcademicRecord[] })[]> {
  const enrollmentIds = rows.map((row) => row.id);
  // One array parameter: `inArray` binds one for each id, and a statement takes at most 65,535.
  const grades = await database
    .select(gradeColumns)
    .from(academicRecords)
    .where(sql`${academicRecords.enrollmentId} = any(${sql.param(enrollmentIds)})`)
    .orderBy(desc(academicRecords.recordedAt), academicRecords.id);

  const gradesByEnrollmentId = new Map<string, AcademicRecord[]>(
    enrollmentIds.map((id) => [id, []]),
  );
  for (const grade of grades) gradesByEnrollmentId.get(grade.enrollmentId)?.push(grade);
  return rows.map((row) => ({ ...row, grades: gradesByEnrollmentId.get(row.id) ?? [] }));
}
