import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { enrollments, moduleProgress } from '../../db/schema/enrollments.ts';
import { portfolios } from '../../db/schema/portfolios.ts';
import { submissions } from '../../db/schema/submissions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { courseColumns } from '../courses/courses.columns.ts';
import { listGradeRevisions } from '../grades/grade-revisions.service.ts';
import { milestoneColumns, milestoneOrder } from '../milestones/milestones.columns.ts';
import { buildItemsColumn, portfolioColumns } from '../portfolio/portfolio.columns.ts';
import { workItemColumns } from '../projects/work-items.columns.ts';
import {
  isLatestVersion,
  submissionItemColumns,
  submissionSummaryColumns,
} from '../submissions/submissions.columns.ts';
import { buildOverdueCondition, type ReportTime } from './roster.columns.ts';
import { selectRosterRows } from './roster.query.ts';
import { buildRosterEntries } from './roster.service.ts';
import type { StudentReport } from './student-report.schemas.ts';

async function listMilestones(
  database: Database,
  enrollmentId: string,
  time: ReportTime,
): Promise<StudentReport['milestones']> {
  const { id, title, dueDate, requiresSubmission } = milestoneColumns;
  const rows = await database
    .select({ id, title, dueDate, requiresSubmission, isOverdue: buildOverdueCondition(time) })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .innerJoin(milestones, eq(milestones.courseId, courses.id))
    .where(eq(enrollments.id, enrollmentId))
    .orderBy(milestoneOrder);
  const summaries = await database
    .select({ ...submissionSummaryColumns, milestoneId: id })
    .from(submissions)
    .innerJoin(milestones, eq(milestones.id, submissions.milestoneId))
    .where(and(eq(submissions.enrollmentId, enrollmentId), isLatestVersion));
  const summariesByMilestoneId = new Map(
    summaries.map(({ milestoneId, ...summary }) => [milestoneId, summary]),
  );
  return rows.map((row) => ({ ...row, submission: summariesByMilestoneId.get(row.id) ?? null }));
}

async function findPortfolio(
  database: Database,
  ownerId: string,
): Promise<StudentReport['portfolio']> {
  const { id, fileKey, caption } = workItemColumns;
  const [portfolio] = await database
    .select({
      itemIds: portfolioColumns.itemIds,
      items: buildItemsColumn({ ...submissionItemColumns, id, fileKey, caption }, 1),
    })
    .from(portfolios)
    .where(and(eq(portfolios.ownerId, ownerId), eq(portfolios.visibility, 'institute')));
  if (!portfolio) return null;
  return { itemCount: portfolio.itemIds.length, cover: portfolio.items[0] ?? null };
}

/** An enrollment that is neither active nor completed is a 404. */
export async function getStudentReport(
  { database, clock }: Dependencies,
  enrollmentId: string,
  today: string,
): Promise<StudentReport> {
  const [progress] = await database
    .select({
      courseId: courses.id,
      moduleCount: courseColumns.moduleCount,
      completedModuleCount: database.$count(
        moduleProgress,
        eq(moduleProgress.enrollmentId, enrollmentId),
      ),
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(eq(enrollments.id, enrollmentId));
  const { courseId, ...moduleCounts } = requireRecord(progress, 'enrollment', enrollmentId);

  const scope = { courseId, today, now: clock.now() };
  const rows = await selectRosterRows(database, scope, { enrollmentId, limit: 1 });
  const entries = await buildRosterEntries(database, rows);
  const entry = requireRecord(entries[0], 'approved enrollment', enrollmentId);
  return {
    entry,
    ...moduleCounts,
    milestones: await listMilestones(database, enrollmentId, scope),
    gradeRevisions: await listGradeRevisions(database, enrollmentId),
    portfolio: await findPortfolio(database, entry.student.id),
  };
}
