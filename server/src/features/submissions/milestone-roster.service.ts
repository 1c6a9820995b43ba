import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { milestones } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idSchema } from '../../http/common.schemas.ts';
import { buildPage, parseCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildRosterCondition } from '../course-access/course-access.ts';
import { getMilestone } from '../milestones/milestones.service.ts';
import { sortName, sortNameSchema } from '../users/sort-name.ts';
import type { MilestoneRosterEntry, SubmissionSummary } from './milestone-roster.schemas.ts';
import { isLatestVersion, submissionSummaryColumns } from './submissions.columns.ts';

const sortKeySchema = z.tuple([sortNameSchema, idSchema]);

async function selectSummariesByEnrollmentId(
  database: Database,
  milestoneId: string,
  enrollmentIds: string[],
): Promise<Map<string, SubmissionSummary>> {
  const rows = await database
    .select({ ...submissionSummaryColumns, enrollmentId: submissions.enrollmentId })
    .from(submissions)
    .innerJoin(milestones, eq(milestones.id, submissions.milestoneId))
    .where(
      and(
        eq(submissions.milestoneId, milestoneId),
        inArray(submissions.enrollmentId, enrollmentIds),
        isLatestVersion,
      ),
    );
  return new Map(rows.map(({ enrollmentId, ...summary }) => [enrollmentId, summary]));
}

export async function listMilestoneRoster(
  { database }: Dependencies,
  milestoneId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MilestoneRosterEntry>> {
  const afterKey = parseCursor(cursor, sortKeySchema);
  const { courseId } = await getMilestone(database, milestoneId);
  const rows = await database
    .select({
      enrollmentId: enrollments.id,
      studentId: users.id,
      studentName: users.fullName,
      sortName,
    })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(
      and(
        buildRosterCondition(courseId),
        afterKey && sql`(${sortName}, ${enrollments.id}) > ${afterKey}`,
      ),
    )
    .orderBy(sortName, enrollments.id)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => [row.sortName, row.enrollmentId]);

  const enrollmentIds = page.items.map(({ enrollmentId }) => enrollmentId);
  const summaries = await selectSummariesByEnrollmentId(database, milestoneId, enrollmentIds);
  const items = page.items.map(({ enrollmentId, studentId, studentName }) => ({
    enrollmentId,
    studentId,
    studentName,
    submission: summaries.get(enrollmentId) ?? null,
  }));
  return { ...page, items };
}
