import type { Database } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildPage, parseCursor } from '../../http/pagination.ts';
import { COURSE_LIMITS } from '../courses/courses.rules.ts';
import { getCourse } from '../courses/courses.service.ts';
import { attachGrades } from '../grades/attach-grades.ts';
import { formatRosterCsv } from './format-roster-csv.ts';
import { listSubmissionColumns } from './list-submission-columns.ts';
import {
  getRosterCourse,
  selectGradeLabels,
  selectRosterRows,
  selectRosterSummary,
  type RosterRow,
  type RosterScope,
} from './roster.query.ts';
import { formatExportName } from './roster.rules.ts';
import {
  rosterSortKeySchema,
  type RosterEntry,
  type RosterPage,
  type RosterQuery,
} from './roster.schemas.ts';

export interface RosterExport {
  fileName: string;
  csv: string;
}

export function buildRosterEntries(database: Database, rows: RosterRow[]): Promise<RosterEntry[]> {
  return attachGrades(
    database,
    rows.map(({ sortKey, ...row }) => row),
  );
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
    getCourse(database, courseId),
  ]);
  const { items, nextCursor } = buildPage(rows, limit, (row) => row.sortKey);
  return { items: await buildRosterEntries(database, items), nextCursor, summary, gradeLabels };
}

export async function exportRoster(
  { database, clock }: Dependencies,
  request: Omit<RosterScope, 'now'>,
): Promise<RosterExport> {
  const scope = { ...request, now: clock.now() };
  const course = await getRosterCourse(database, scope.courseId);
  const rows = await selectRosterRows(database, scope, { limit: COURSE_LIMITS.seatLimit.max });
  const entries = await buildRosterEntries(database, rows);
  const submissionColumns = await listSubmissionColumns(database, course);
  return {
    fileName: `${formatExportName(course)}.csv`,
    csv: formatRosterCsv(entries, course.milestones, submissionColumns),
  };
}
