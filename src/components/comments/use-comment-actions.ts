import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import {
  createComment,
  deleteComment,
  updateComment,
} from '@/queries/submissions/comments.mutations';
import {
  getSubmissionReference,
  type SubmissionReference,
} from '@/queries/submissions/submission-reference';
import type { Comment } from '@/services/generated/api';
import { useCommentBuilder, type CommentFields } from './use-comment-builder';

/** Each resolves to false when its edit could not be queued. */
export interface CommentActions {
  editComment(id: string, body: string, expectedBody: string): Promise<boolean>;
  removeComment(comment: Comment): Promise<boolean>;
}

interface SubmissionCommentActions extends CommentActions {
  addComment(fields: CommentFields): Promise<boolean>;
}

export function useCommentActions(source: SubmissionReference): SubmissionCommentActions {
  const enqueueMutation = useEnqueueMutation();
  const buildOwnComment = useCommentBuilder();
  const submission = getSubmissionReference(source);

  return {
    async addComment(fields) {
      const comment = buildOwnComment(fields);
      return comment !== null && enqueueMutation(createComment, { submission, comment });
    },
    editComment: (id, body, expectedBody) =>
      enqueueMutation(updateComment, {
        id,
        submission,
        editedAt: new Date().toISOString(),
        changes: { body },
        expectedValues: { body: expectedBody },
      }),
    removeComment: ({ id, body }) =>
      enqueueMutation(deleteComment, { id, submission, expectedValues: { body } }),
  };
}
