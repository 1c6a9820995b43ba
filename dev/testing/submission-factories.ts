import { randomUUID } from 'node:crypto';
import { buildComment } from '@/queries/submissions/build-comment';
import { buildSubmissionRow, formatSubmission } from '../fakes/api/resources/submissions';
import { createTestFile } from './factories';

/** The student's next version. Each of `items` is `{ caption?, kind?, fileKey? }`. */
export function createTestSubmission(api, { milestone, student, items = [{}], ...values }) {
  const { database } = api;
  const requestItems = items.map(({ kind = 'image', ...item }) => ({
    ...item,
    fileKey: item.fileKey ?? createTestFile(api, { kind }).fileKey,
  }));
  const scope = { milestoneId: milestone.id, studentId: student.id };
  const row = buildSubmissionRow(database, scope, { ...values, items: requestItems });
  return formatSubmission(database, database.submissions.insertRow(row));
}

export function createTestComment({ database }, { submission, author, ...values }) {
  const defaults = { id: randomUUID(), submissionId: submission.id, body: 'Let this seam out.' };
  return database.comments.insertRow(buildComment(author, { ...defaults, ...values }));
}
