import { and, eq, sql, type SQL } from 'drizzle-orm';
import { milestones } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildRosterCondition } from '../course-access/course-access.ts';
import { getCourse } from '../courses/courses.service.ts';
import type { SubmissionCounts } from './milestone-roster.schemas.ts';
import { isLatestVersion, submissionStatus } from './submissions.columns.ts';
import type { SubmissionStatus } from './submissions.rules.ts';

function countStudents(status: SubmissionStatus | 'missing'): SQL<number> {
  return sql`count(${enrollments.id}) filter (where ${eq(submissionStatus, status)})::int`;
}

export async function listSubmissionCounts(
  { database }: Dependencies,
  courseId: string,
): Promise<{ items: SubmissionCounts[] }> {
  await getCourse(database, courseId);
  const items = await database
    .select({
      milestoneId: milestones.id,
      toReviewCount: countStudents('to_review'),
      readyCount: countStudents('ready'),
      returnedCount: countStudents('returned'),
      missingCount: countStudents('missing'),
    })
    .from(milestones)
    .leftJoin(enrollments, buildRosterCondition(courseId))
    .leftJoin(
      submissions,
      and(
        eq(submissions.milestoneId, milestones.id),
        eq(submissions.enrollmentId, enrollments.id),
        isLatestVersion,
      ),
    )
    .where(and(eq(milestones.courseId, courseId), milestones.requiresSubmission))
    .groupBy(milestones.id)
    .orderBy(milestones.creationOrder);
  return { items };
}
