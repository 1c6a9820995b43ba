import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { buildJsonArray, selectJsonObjects } from '../../db/json.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idSchema } from '../../http/common.schemas.ts';
import { buildPage, parseCursor, type Page } from '../../http/pagination.ts';
import { buildRosterCondition } from '../course-access/course-access.ts';
import { attachGrades } from '../grades/attach-grades.ts';
import {
  buildBehindCondition,
  buildOverdueList,
  countMatchingRows,
  type ReportTime,
} from '../roster/roster.columns.ts';
import { getRosterCourse, type RosterCourse } from '../roster/roster.query.ts';
import { isLatestVersion } from '../submissions/submissions.columns.ts';
import { sortName, sortNameSchema } from '../users/sort-name.ts';
import type { GradebookFilter } from './gradebook.rules.ts';
import type { GradebookQuery, GradebookRow, GradebookSummary } from './gradebook.schemas.ts';
import { buildUngradedCondition, selectDistinctLabels } from './ungraded-condition.ts';

const sortKeySchema = z.tuple([sortNameSchema, idSchema]);

const latestVersions = selectJsonObjects({
  id: submissions.id,
  milestoneId: submissions.milestoneId,
  isReturned: sql<boolean>`${submissions.returnedAt} is not null`,
})
  .from(submissions)
  .where(and(eq(submissions.enrollmentId, enrollments.id), isLatestVersion))
  .orderBy(submissions.milestoneId);

async function buildFilterCondition(
  database: Database,
  course: RosterCourse,
  filter: GradebookFilter,
  time: ReportTime,
): Promise<SQL> {
  if (filter === 'behind') return buildBehindCondition(time);
  return buildUngradedCondition(course, await selectDistinctLabels(database, course.id));
}

/** Without `filter`, reads the grades and submissions of one page only. */
export async function listGradebook(
  { database, clock }: Dependencies,
  courseId: string,
  { today, filter, cursor, limit }: GradebookQuery,
): Promise<Page<GradebookRow>> {
  const afterKey = parseCursor(cursor, sortKeySchema);
  const time = { today, now: clock.now() };
  const course = await getRosterCourse(database, courseId);
  const rows = await database
    .select({
      id: enrollments.id,
      studentName: users.fullName,
      overdueMilestoneIds: buildOverdueList(milestones.id, time),
      submissions: buildJsonArray(latestVersions),
      sortName,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(
      and(
        buildRosterCondition(courseId),
        filter && (await buildFilterCondition(database, course, filter, time)),
        afterKey && sql`(${sortName}, ${enrollments.id}) > ${afterKey}`,
      ),
    )
    .orderBy(sortName, enrollments.id)
    .limit(limit + 1);

  const page = buildPage(rows, limit, (row) => [row.sortName, row.id]);
  const items = page.items.map(({ sortName: _sortName, ...row }) => row);
  return { ...page, items: await attachGrades(database, items) };
}

/** Reads the whole class, so it is not part of the first page. */
export async function getGradebookSummary(
  { database, clock }: Dependencies,
  courseId: string,
  today: string,
): Promise<GradebookSummary> {
  const course = await getRosterCourse(database, courseId);
  const labels = await selectDistinctLabels(database, courseId);
  const rows = await database
    .select({
      studentCount: count(),
      ungradedCount: countMatchingRows(buildUngradedCondition(course, labels)),
      behindCount: countMatchingRows(buildBehindCondition({ today, now: clock.now() })),
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(buildRosterCondition(courseId));
  return { ...getOnlyRow(rows), labels };
}
