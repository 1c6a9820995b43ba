import { and, count, desc, eq, inArray, like, lt, max, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { academicRecords, enrollments } from '../../db/schema/enrollments.ts';
import { portfolios } from '../../db/schema/portfolios.ts';
import { users } from '../../db/schema/users.ts';
import { enrollmentColumns } from '../enrollments/enrollments.columns.ts';
import { APPROVED_STATUSES } from '../enrollments/enrollments.rules.ts';
import { milestoneColumns, milestoneOrder } from '../milestones/milestones.columns.ts';
import { milestoneCompletedAt } from '../progress/progress.columns.ts';
import { buildSearchPatterns } from '../search/search-patterns.ts';
import { userColumns } from '../users/users.columns.ts';
import type { RosterEntry, RosterSortKey, RosterSummary } from './roster.schemas.ts';

const MAX_GRADE_LABEL_COUNT = 30;

export interface RosterScope {
  courseId: string;
  today: string;
  now: Date;
}

export type RosterRow = Omit<RosterEntry, 'grades'> & { sortKey: RosterSortKey };

function buildRosterCondition(courseId: string): SQL | undefined {
  return and(eq(enrollments.courseId, courseId), inArray(enrollments.status, APPROVED_STATUSES));
}

/** A correlated subquery for a select that joins `enrollments` and `courses`. */
function buildOverdueTitles({ today, now }: RosterScope): SQL<string[]> {
  return sql`array(
    select ${milestones.title} from ${milestones}
    where ${milestones.courseId} = ${courses.id}
      and coalesce(${lt(milestones.deadline, now)}, ${milestoneColumns.dueDate} < ${today})
      and ${milestoneCompletedAt} is null
    order by ${milestoneOrder}
  )`;
}

/** Orders by most overdue milestones, then least progress, then name. */
export function selectRosterRows(
  database: Database,
  scope: RosterScope,
  { q = '', afterKey, limit }: { q?: string; afterKey?: RosterSortKey; limit: number },
): Promise<RosterRow[]> {
  const overdueTitles = buildOverdueTitles(scope);
  // The name is truncated so that a cursor stays short.
  const sortColumns = sql`-cardinality(${overdueTitles}), ${enrollments.progressPct},
    left(${users.searchText}, 60), ${enrollments.id}`;

  return database
    .select({
      ...enrollmentColumns,
      student: userColumns,
      overdueMilestoneTitles: overdueTitles,
      hasSharedPortfolio: sql<boolean>`${portfolios.visibility} is not distinct from 'institute'`,
      sortKey: sql<RosterSortKey>`json_build_array(${sortColumns})`,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .leftJoin(portfolios, eq(portfolios.ownerId, users.id))
    .where(
      and(
        buildRosterCondition(scope.courseId),
        ...buildSearchPatterns(q).map((pattern) => like(users.searchText, pattern)),
        afterKey && sql`(${sortColumns}) > ${afterKey}`,
      ),
    )
    .orderBy(sortColumns)
    .limit(limit);
}

export async function selectRosterSummary(
  database: Database,
  scope: RosterScope,
): Promise<RosterSummary> {
  const isBehind = sql`cardinality(${buildOverdueTitles(scope)}) > 0`;
  const rows = await database
    .select({
      studentCount: count(),
      averageProgressPct: sql<number>`coalesce(floor(avg(${enrollments.progressPct})), 0)::int`,
      behindCount: sql<number>`count(*) filter (where ${isBehind})::int`,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(buildRosterCondition(scope.courseId));
  return getOnlyRow(rows);
}

export async function selectGradeLabels(database: Database, courseId: string): Promise<string[]> {
  const rows = await database
    .select({ label: academicRecords.label })
    .from(academicRecords)
    .innerJoin(enrollments, eq(enrollments.id, academicRecords.enrollmentId))
    .where(eq(enrollments.courseId, courseId))
    .groupBy(academicRecords.label)
    .orderBy(desc(max(academicRecords.recordedAt)), academicRecords.label)
    .limit(MAX_GRADE_LABEL_COUNT);
  return rows.map((row) => row.label);
}
