import { randomUUID } from 'expo-crypto';
import { useToast } from '@/hooks/use-toast';
import { describeErrorCode } from '@/lib/error-messages';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useProfile } from '@/queries/profile/profile';
import { buildComment } from '@/queries/submissions/build-comment';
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

/** Each resolves to false when its edit could not be queued. */
export interface CommentActions {
  editComment(id: string, body: string, expectedBody: string): Promise<boolean>;
  removeComment(comment: Comment): Promise<boolean>;
}

interface SubmissionCommentActions extends CommentActions {
  addComment(fields: Pick<Comment, 'body'> & Partial<Comment>): Promise<boolean>;
}

export function useCommentActions(source: SubmissionReference): SubmissionCommentActions {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const author = useProfile().data;
  const submission = getSubmissionReference(source);

  return {
    async addComment(fields) {
      if (!author) {
        showToast({ message: describeErrorCode('offline') });
        return false;
      }
      const comment = buildComment(author, { id: randomUUID(), ...fields });
      return enqueueMutation(createComment, { submission, comment });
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
