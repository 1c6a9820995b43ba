import { and, count, desc, eq, like, max, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { buildJsonArray, selectJsonObjects } from '../../db/json.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { academicRecords, enrollments } from '../../db/schema/enrollments.ts';
import { portfolios } from '../../db/schema/portfolios.ts';
import { users } from '../../db/schema/users.ts';
import { requireRecord } from '../../http/api-error.ts';
import { buildRosterCondition } from '../course-access/course-access.ts';
import type { Course } from '../courses/courses.schemas.ts';
import { enrollmentColumns } from '../enrollments/enrollments.columns.ts';
import type { AssessedMilestone } from '../grades/assessments.rules.ts';
import { milestoneOrder } from '../milestones/milestones.columns.ts';
import { buildSearchPatterns } from '../search/search-patterns.ts';
import { sortName } from '../users/sort-name.ts';
import { userColumns } from '../users/users.columns.ts';
import {
  buildBehindCondition,
  buildOverdueList,
  countMatchingRows,
  type ReportTime,
} from './roster.columns.ts';
import type { RosterEntry, RosterSortKey, RosterSummary } from './roster.schemas.ts';

const MAX_GRADE_LABEL_COUNT = 30;

export interface RosterScope extends ReportTime {
  courseId: string;
}

export interface RosterCourse extends Pick<Course, 'id' | 'title' | 'intakeDate' | 'timeZone'> {
  milestones: AssessedMilestone[];
}

interface RosterFilter {
  q?: string;
  enrollmentId?: string;
  afterKey?: RosterSortKey;
  limit: number;
}

export type RosterRow = Omit<RosterEntry, 'grades'> & { sortKey: RosterSortKey };

export async function getRosterCourse(database: Database, courseId: string): Promise<RosterCourse> {
  const { id, title, requiresSubmission } = milestones;
  const courseMilestones = selectJsonObjects({ id, title, requiresSubmission })
    .from(milestones)
    .where(eq(milestones.courseId, courses.id))
    .orderBy(milestoneOrder);
  const [course] = await database
    .select({
      id: courses.id,
      title: courses.title,
      intakeDate: courses.intakeDate,
      timeZone: courses.timeZone,
      milestones: buildJsonArray(courseMilestones),
    })
    .from(courses)
    .where(eq(courses.id, courseId));
  return requireRecord(course, 'course', courseId);
}

/** Orders by most overdue milestones, then least progress, then name. */
export function selectRosterRows(
  database: Database,
  scope: RosterScope,
  { q = '', enrollmentId, afterKey, limit }: RosterFilter,
): Promise<RosterRow[]> {
  const overdueTitles = buildOverdueList(milestones.title, scope);
  const sortColumns = sql`-cardinality(${overdueTitles}), ${enrollments.progressPct},
    ${sortName}, ${enrollments.id}`;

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
        enrollmentId ? eq(enrollments.id, enrollmentId) : undefined,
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
  const rows = await database
    .select({
      studentCount: count(),
      averageProgressPct: sql<number>`coalesce(floor(avg(${enrollments.progressPct})), 0)::int`,
      behindCount: countMatchingRows(buildBehindCondition(scope)),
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
