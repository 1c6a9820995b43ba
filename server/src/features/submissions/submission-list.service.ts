import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { milestones } from '../../db/schema/courses.ts';
import { submissions } from '../../db/schema/submissions.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { idSchema } from '../../http/common.schemas.ts';
import { buildPage, cursorTimestampSchema, parseCursor, type Page } from '../../http/pagination.ts';
import { isApproved } from '../course-access/course-access.ts';
import { getMilestone } from '../milestones/milestones.service.ts';
import { isLatestVersion, submissionStatus } from './submissions.columns.ts';
import { selectSubmissions, type Reader } from './submissions.query.ts';
import type { Submission, SubmissionQuery } from './submissions.schemas.ts';

const sortKeySchema = z.tuple([cursorTimestampSchema, z.int32(), idSchema]);
const sortColumns = sql`(${submissions.receivedAt}, ${submissions.version}, ${submissions.id})`;
const isCurrent = and(isLatestVersion, isApproved);

export async function listSubmissions(
  { database }: Dependencies,
  reader: Reader,
  query: SubmissionQuery & { milestoneId?: string },
): Promise<Page<Submission>> {
  const { milestoneId, courseId, enrollmentId, status, cursor, limit } = query;
  // The filter would tell a student that an unreturned submission has a grade.
  if (status && reader.role !== 'staff') {
    throw new ApiError('forbidden', 'the status parameter requires role staff');
  }
  const afterKey = parseCursor(cursor, sortKeySchema);
  const condition = and(
    milestoneId ? eq(submissions.milestoneId, milestoneId) : undefined,
    courseId ? eq(milestones.courseId, courseId) : undefined,
    enrollmentId ? eq(submissions.enrollmentId, enrollmentId) : undefined,
    status && and(eq(submissionStatus, status), isCurrent),
    afterKey && sql`${sortColumns} < ${afterKey}`,
  );
  const rows = await selectSubmissions(database, reader, { condition, limit: limit + 1 });
  return buildPage(rows, limit, ({ receivedAt, version, id }) => [receivedAt, version, id]);
}

export async function listMilestoneSubmissions(
  dependencies: Dependencies,
  reader: Reader,
  milestoneId: string,
  query: SubmissionQuery,
): Promise<Page<Submission>> {
  await getMilestone(dependencies.database, milestoneId);
  return listSubmissions(dependencies, reader, { ...query, milestoneId });
}
