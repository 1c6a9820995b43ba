import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { buildJsonArray, selectJsonObjects } from '../../db/json.ts';
import { comments } from '../../db/schema/comments.ts';
import { milestones } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { submissionItems, submissions } from '../../db/schema/submissions.ts';
import { users } from '../../db/schema/users.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { commentColumns } from '../comments/comments.columns.ts';
import { selectUserName } from '../users/select-user-name.ts';
import { submissionItemColumns, submissionStateColumns } from './submissions.columns.ts';
import type { Submission } from './submissions.schemas.ts';

export type Reader = Pick<AuthenticatedUser, 'id' | 'role'>;

const EMPTY_REVIEW = { grade: null, isRevisionRequested: false, reviewerName: null, comments: [] };

const items = selectJsonObjects(submissionItemColumns)
  .from(submissionItems)
  .innerJoin(files, eq(files.key, submissionItems.fileKey))
  .where(eq(submissionItems.submissionId, submissions.id))
  .orderBy(submissionItems.order);

const submissionColumns = {
  ...submissionStateColumns,
  courseId: milestones.courseId,
  milestoneId: submissions.milestoneId,
  milestoneTitle: milestones.title,
  enrollmentId: submissions.enrollmentId,
  studentId: users.id,
  studentName: users.fullName,
  note: submissions.note,
  reviewerName: selectUserName(submissions.reviewerId),
  items: buildJsonArray(items),
};

/**
 * Newest first. Every `Submission` in a response or an export comes from here, so this is where a
 * student is limited to their own submissions and to returned reviews.
 */
export async function selectSubmissions(
  executor: QueryExecutor,
  reader: Reader,
  { condition, limit }: { condition?: SQL; limit?: number } = {},
): Promise<Submission[]> {
  const isStaff = reader.role === 'staff';
  const query = executor
    .select(submissionColumns)
    .from(submissions)
    .innerJoin(milestones, eq(milestones.id, submissions.milestoneId))
    .innerJoin(enrollments, eq(enrollments.id, submissions.enrollmentId))
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(and(condition, isStaff ? undefined : eq(enrollments.studentId, reader.id)))
    .orderBy(desc(submissions.receivedAt), desc(submissions.version), desc(submissions.id));
  const rows = await (limit ? query.limit(limit) : query);
  if (rows.length === 0) return [];

  const submissionIds = rows.map(({ id }) => id);
  const commentRows = await executor
    .select(commentColumns)
    .from(comments)
    .where(inArray(comments.submissionId, submissionIds))
    .orderBy(comments.creationOrder);
  return rows.map((row) =>
    isStaff || row.returnedAt
      ? { ...row, comments: commentRows.filter(({ submissionId }) => submissionId === row.id) }
      : { ...row, ...EMPTY_REVIEW },
  );
}

export async function findSubmission(
  executor: QueryExecutor,
  reader: Reader,
  id: string,
): Promise<Submission | undefined> {
  const condition = eq(submissions.id, id);
  const [submission] = await selectSubmissions(executor, reader, { condition });
  return submission;
}

export async function getSubmission(
  executor: QueryExecutor,
  reader: Reader,
  id: string,
): Promise<Submission> {
  return requireRecord(await findSubmission(executor, reader, id), 'submission', id);
}
