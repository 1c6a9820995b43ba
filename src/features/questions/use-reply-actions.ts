import { randomUUID } from 'expo-crypto';
import type { CommentActions } from '@/components/comments/use-comment-actions';
import { useToast } from '@/hooks/use-toast';
import { describeErrorCode } from '@/lib/error-messages';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useProfile } from '@/queries/profile/profile';
import { getQuestionReference } from '@/queries/questions/questions.mutations';
import { createReply, deleteReply, updateReply } from '@/queries/questions/replies.mutations';
import { buildComment } from '@/queries/submissions/build-comment';
import type { Question } from '@/services/generated/api';

interface ReplyActions extends CommentActions {
  addReply(body: string): Promise<boolean>;
}

export function useReplyActions(question: Question): ReplyActions {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const author = useProfile().data;
  const reference = getQuestionReference(question);

  return {
    async addReply(body) {
      if (!author) {
        showToast({ message: describeErrorCode('offline') });
        return false;
      }
      const comment = buildComment(author, { id: randomUUID(), questionId: question.id, body });
      return enqueueMutation(createReply, { ...reference, comment });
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
