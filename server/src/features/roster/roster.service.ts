import { desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { courses } from '../../db/schema/courses.ts';
import { academicRecords } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { buildPage, parseCursor } from '../../http/pagination.ts';
import { COURSE_LIMITS } from '../courses/courses.rules.ts';
import { gradeColumns } from '../grades/grades.columns.ts';
import type { AcademicRecord } from '../grades/grades.schemas.ts';
import { formatRosterCsv } from './format-roster-csv.ts';
import { listSubmissionColumns } from './list-submission-columns.ts';
import {
  selectGradeLabels,
  selectRosterRows,
  selectRosterSummary,
  type RosterRow,
  type RosterScope,
} from './roster.query.ts';
import {
  rosterSortKeySchema,
  type RosterEntry,
  type RosterPage,
  type RosterQuery,
} from './roster.schemas.ts';

async function assertCourseExists(database: Database, id: string): Promise<void> {
  const [course] = await database
    .select({ id: courses.id })
    .from(courses)
    .where(eq(courses.id, id));
  requireRecord(course, 'course', id);
}

async function attachGrades(database: Database, rows: RosterRow[]): Promise<RosterEntry[]> {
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
  return rows.map(({ sortKey, ...row }) => ({
    ...row,
    grades: gradesByEnrollmentId.get(row.id) ?? [],
  }));
}

export async function listRoster(
  { database, clock }: Dependencies,
  courseId: string,
  { today, q, cursor, limit }: RosterQuery,
): Promise<RosterPage> {
  const afterKey = parseCursor(cursor, rosterSortKeySchema);
  const scope = { courseId, today, now: clock.now() };
  const [rows, summary, gradeLabels] = await Promise.all([
    selectRosterRows(database, scope, { q, afterKey, limit: limit + 1 }),
    selectRosterSummary(database, scope),
    selectGradeLabels(database, courseId),
    assertCourseExists(database, courseId),
  ]);
  const { items, nextCursor } = buildPage(rows, limit, (row) => row.sortKey);
  return { items: await attachGrades(database, items), nextCursor, summary, gradeLabels };
}

export async function exportRoster(
  { database, clock }: Dependencies,
  request: Omit<RosterScope, 'now'>,
): Promise<string> {
  const scope = { ...request, now: clock.now() };
  await assertCourseExists(database, scope.courseId);
  const rows = await selectRosterRows(database, scope, { limit: COURSE_LIMITS.seatLimit.max });
  const submissionColumns = await listSubmissionColumns(database, scope.courseId);
  return formatRosterCsv(await attachGrades(database, rows), submissionColumns);
}
