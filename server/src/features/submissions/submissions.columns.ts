import { and, count, eq, gt, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { selectJsonObjects } from '../../db/json.ts';
import { milestones } from '../../db/schema/courses.ts';
import { files } from '../../db/schema/files.ts';
import { submissionItems, submissions } from '../../db/schema/submissions.ts';
import { subquery } from '../../db/subquery.ts';
import type { SubmissionStatus } from './submissions.rules.ts';
import type { SubmissionItem } from './submissions.schemas.ts';

const versions = alias(submissions, 'versions');
const isVersionOfSubmission = and(
  eq(versions.milestoneId, submissions.milestoneId),
  eq(versions.enrollmentId, submissions.enrollmentId),
);

const firstSubmittedAt = subquery
  .select({ submittedAt: versions.submittedAt })
  .from(versions)
  .where(and(isVersionOfSubmission, eq(versions.version, 1)));

export const isLatestVersion = notExists(
  subquery
    .select({ id: versions.id })
    .from(versions)
    .where(and(isVersionOfSubmission, gt(versions.version, submissions.version))),
);

/** The SQL form of `getSubmissionStatus`, because the database filters and counts by it. */
export const submissionStatus = sql<SubmissionStatus | 'missing'>`(case
  when ${submissions.id} is null then 'missing'
  when ${submissions.returnedAt} is not null then 'returned'
  when ${submissions.grade} is not null or ${submissions.isRevisionRequested} then 'ready'
  else 'to_review'
end)`;

/** The fields that a `Submission` shares with its summary, with `milestones` in scope. */
export const submissionStateColumns = {
  id: submissions.id,
  version: submissions.version,
  submittedAt: submissions.submittedAt,
  receivedAt: submissions.receivedAt,
  firstSubmittedAt: sql`${firstSubmittedAt}`.mapWith(submissions.submittedAt),
  deadline: milestones.deadline,
  isLate: sql<boolean>`(${firstSubmittedAt} > ${milestones.deadline}) is true`,
  grade: submissions.grade,
  academicRecordId: submissions.academicRecordId,
  isRevisionRequested: submissions.isRevisionRequested,
  returnedAt: submissions.returnedAt,
};

/** The fields of a `SubmissionItem`, from `submission_items` joined with `files`. */
export const submissionItemColumns = {
  id: submissionItems.id,
  fileKey: submissionItems.fileKey,
  caption: submissionItems.caption,
  mime: files.mime,
  sizeBytes: files.sizeBytes,
  md5: files.md5,
  width: files.width,
  height: files.height,
  pageCount: files.pageCount,
  thumbhash: files.thumbhash,
};

const isSubmissionItem = eq(submissionItems.submissionId, submissions.id);
const itemCount = subquery
  .select({ itemCount: count() })
  .from(submissionItems)
  .where(isSubmissionItem);
const cover = selectJsonObjects(submissionItemColumns)
  .from(submissionItems)
  .innerJoin(files, eq(files.key, submissionItems.fileKey))
  .where(and(isSubmissionItem, eq(submissionItems.order, 0)));

/** The fields of a `SubmissionSummary`, with `milestones` in scope. */
export const submissionSummaryColumns = {
  ...submissionStateColumns,
  cover: sql<SubmissionItem>`${cover}`,
  itemCount: sql`${itemCount}`.mapWith(Number),
};
