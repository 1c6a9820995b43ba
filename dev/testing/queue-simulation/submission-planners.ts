import { buildSubmission } from '@/features/submissions/form/build-submission';
import { buildComment } from '@/queries/submissions/build-comment';
import { getSubmissionReference } from '@/queries/submissions/submission-reference';
import { buildFieldEdit, definePlanner } from './planned-edit';
import { listWorkItems } from './state';

const listSubmissions = ({ submissions }) => submissions;
const listComments = ({ submissions }) =>
  submissions.flatMap((submission) =>
    submission.comments.map(({ id, body }) => ({
      id,
      body,
      submission: getSubmissionReference(submission),
    })),
  );

export const SUBMISSION_PLANNERS = {
  createSubmission: definePlanner(listWorkItems, (item, { state, id, text }) => ({
    ...buildSubmission({
      milestone: state.content.milestones.find(({ requiresSubmission }) => requiresSubmission),
      studentId: 'student',
      items: [item],
      note: text,
    }),
    id,
  })),
};

export const REVIEW_PLANNERS = {
  createComment: definePlanner(listSubmissions, (submission, { id, text, index }) => ({
    submission: getSubmissionReference(submission),
    comment: buildComment(
      { id: 'staff', role: 'staff' },
      { id, body: text, parentId: submission.comments[index % 2]?.id ?? null },
    ),
  })),
  updateComment: definePlanner(listComments, ({ body, ...comment }, { text }) => ({
    ...comment,
    ...buildFieldEdit({ body }, { body: text }),
  })),
  deleteComment: definePlanner(listComments, ({ body, ...comment }) => ({
    ...comment,
    expectedValues: { body },
  })),

  updateReview: definePlanner(listSubmissions, (submission, { text }) => ({
    submission: getSubmissionReference(submission),
    ...buildFieldEdit(submission, { grade: text }),
  })),
  returnSubmission: definePlanner(listSubmissions, (submission) => ({
    submission: getSubmissionReference(submission),
    returnedAt: new Date().toISOString(),
  })),
};
