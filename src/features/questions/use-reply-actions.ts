import type { CommentActions } from '@/components/comments/use-comment-actions';
import { useCommentBuilder } from '@/components/comments/use-comment-builder';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { getQuestionReference } from '@/queries/questions/questions.mutations';
import { createReply, deleteReply, updateReply } from '@/queries/questions/replies.mutations';
import type { Question } from '@/services/generated/api';

interface ReplyActions extends CommentActions {
  addReply(body: string): Promise<boolean>;
}

export function useReplyActions(question: Question): ReplyActions {
  const enqueueMutation = useEnqueueMutation();
  const buildOwnComment = useCommentBuilder();
  const reference = getQuestionReference(question);

  return {
    async addReply(body) {
      const comment = buildOwnComment({ questionId: question.id, body });
      return comment !== null && enqueueMutation(createReply, { ...reference, comment });
    },
    editComment: (id, body, expectedBody) =>
      enqueueMutation(updateReply, {
        ...reference,
        id,
        editedAt: new Date().toISOString(),
        changes: { body },
        expectedValues: { body: expectedBody },
      }),
    removeComment: ({ id, body }) =>
      enqueueMutation(deleteReply, { ...reference, id, expectedValues: { body } }),
  };
}
