import { and, eq, exists, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { academicRecords, enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { subquery } from '../../db/subquery.ts';
import { buildRosterCondition } from '../course-access/course-access.ts';
import { createKeyResolver, type GradeLabel } from '../grades/assessments.rules.ts';
import type { RosterCourse } from '../roster/roster.query.ts';
import { isLatestVersion } from '../submissions/submissions.columns.ts';
import type { GradebookSummary } from './gradebook.schemas.ts';

const { enrollmentId, milestoneId, label, recordedAt } = academicRecords;

const hasUnreturnedWork = exists(
  subquery
    .select({ id: submissions.id })
    .from(submissions)
    .where(
      and(
        eq(submissions.enrollmentId, enrollments.id),
        isNull(submissions.returnedAt),
        isLatestVersion,
      ),
    ),
);

export function selectDistinctLabels(
  database: Database,
  courseId: string,
): Promise<GradebookSummary['labels']> {
  return database
    .select({ label, milestoneId, recordedAt: sql`min(${recordedAt})`.mapWith(recordedAt) })
    .from(academicRecords)
    .innerJoin(enrollments, eq(enrollments.id, enrollmentId))
    .where(buildRosterCondition(courseId))
    .groupBy(label, milestoneId)
    .orderBy(label, milestoneId);
}

/** The `ungraded` filter, with `enrollments` in scope. `labels` are those of the whole class. */
export function buildUngradedCondition(course: RosterCourse, labels: GradeLabel[]): SQL {
  const resolveKey = createKeyResolver(course.milestones);
  const assessmentCount = new Set(labels.map(resolveKey)).size;
  // The keys are passed in, because PostgreSQL's `lower` depends on the database's locale.
  const keysByLabel = Object.fromEntries(
    labels.map((grade) => [grade.label, resolveKey({ label: grade.label })]),
  );
  const key = sql`coalesce(${milestoneId}::text, ${JSON.stringify(keysByLabel)}::jsonb ->> ${label})`;
  const gradedCount = sql`(select count(distinct ${key} collate "C") from ${academicRecords}
    where ${enrollmentId} = ${enrollments.id})`;
  return sql`(${gradedCount} < ${assessmentCount} or ${hasUnreturnedWork})`;
}
