import { randomUUID } from 'node:crypto';
import type { CreateSubmissionRequest, Submission } from '@/services/generated/api';
import { getSubmissionStatus, getTimeliness } from '@server/features/submissions/submissions.rules';
import { createRowOnce } from '../create-once';
import type { FakeDatabase, SubmissionRow, UserRow } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import type { NewRow } from '../table';
import { formatMilestone } from './milestones';

const EMPTY_REVIEW = { grade: null, isRevisionRequested: false, reviewerName: null };

export function buildSubmissionRow(
  { enrollments, files, milestones, submissions }: FakeDatabase,
  { milestoneId, studentId }: Pick<SubmissionRow, 'milestoneId' | 'studentId'>,
  request: CreateSubmissionRequest,
): NewRow<SubmissionRow> {
  const { courseId } = milestones.getRow(milestoneId);
  const receivedAt = new Date().toISOString();
  return {
    ...EMPTY_REVIEW,
    milestoneId,
    studentId,
    enrollmentId: enrollments.findRow({ courseId, studentId })?.id ?? '',
    version: submissions.listRows({ milestoneId, studentId }).length + 1,
    note: null,
    submittedAt: receivedAt,
    receivedAt,
    returnedAt: null,
    academicRecordId: null,
    ...request,
    items: request.items.map(({ id = randomUUID(), fileKey, caption = null }) => {
      const { durationSeconds, ...file } = files.getRow(fileKey).metadata;
      return { ...file, id, caption };
    }),
  };
}

export function formatSubmission(database: FakeDatabase, row: SubmissionRow): Submission {
  const { milestoneId, studentId } = row;
  const { courseId, title, deadline } = formatMilestone(
    database,
    database.milestones.getRow(milestoneId),
  );
  const firstVersion = database.submissions.findRow({ milestoneId, studentId }) ?? row;
  const submission = { ...row, courseId, deadline, firstSubmittedAt: firstVersion.submittedAt };
  return {
    ...submission,
    milestoneTitle: title,
    studentName: database.users.getRow(studentId).fullName,
    isLate: getTimeliness(submission) === 'late',
    comments: database.comments.listRows({ submissionId: row.id }),
  };
}

/** Newest first. A student gets their own, without unreturned reviews. */
function listSubmissions(database: FakeDatabase, { id, role }: UserRow): Submission[] {
  return database.submissions
    .listRows(role === 'staff' ? {} : { studentId: id })
    .map((row) => formatSubmission(database, row))
    .map((submission) =>
      role === 'staff' || submission.returnedAt
        ? submission
        : { ...submission, ...EMPTY_REVIEW, comments: [] },
    )
    .reverse();
}

export const submissionRoutes = [
  defineRoute('GET /submissions', (database, { user, query }) => {
    const submissions = listSubmissions(database, user)
      .filter(({ enrollmentId }) => !query.enrollmentId || enrollmentId === query.enrollmentId)
      .filter((submission) => !query.status || getSubmissionStatus(submission) === query.status);
    return paginateItems(submissions, query);
  }),

  defineRoute('GET /milestones/{id}/submissions', (database, { user, params, query }) => {
    const submissions = listSubmissions(database, user)
      .filter(({ milestoneId }) => milestoneId === params.id)
      .filter(({ enrollmentId }) => !query.enrollmentId || enrollmentId === query.enrollmentId);
    return paginateItems(submissions, query);
  }),

  defineRoute('POST /milestones/{id}/submissions', (database, { user, params, body }) => {
    const values = buildSubmissionRow(
      database,
      { milestoneId: params.id, studentId: user.id },
      body,
    );
    return createRowOnce(database.submissions, values, (row) => formatSubmission(database, row));
  }),

  defineRoute('GET /submissions/{id}', (database, { params }) =>
    formatSubmission(database, database.submissions.getRow(params.id)),
  ),

  defineRoute('PATCH /submissions/{id}', (database, { params, body }) =>
    formatSubmission(database, database.submissions.updateRow(params.id, body)),
  ),

  defineRoute('POST /submissions/{id}/return', (database, { user, params, body }) => {
    const changes = { ...body, returnedAt: new Date().toISOString(), reviewerName: user.fullName };
    return formatSubmission(database, database.submissions.updateRow(params.id, changes));
  }),
];
