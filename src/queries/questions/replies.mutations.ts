import { t } from 'i18next';
import { createCacheInvalidation } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import type { Comment } from '@/services/generated/api';
import {
  deleteCommentRequest,
  updateCommentRequest,
  type CommentBodyEdit,
} from '../comments/comment-requests';
import { CONSOLE_OVERVIEW_KEY } from '../console/console';
import { mergeChanges } from '../core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '../core/record-lists';
import { createQuestionUpdate } from './questions';
import type { QuestionReference } from './questions.mutations';

type ReplyEdit = QuestionReference & { id: string };

function getTargets({ id, questionId }: Pick<ReplyEdit, 'id' | 'questionId'>): MutationTargets {
  return { recordId: id, parentIds: [questionId] };
}

export const createReply: MutationDefinition<QuestionReference & { comment: Comment }> = {
  type: 'createQuestionReply',
  operation: 'create',
  getTargets: ({ questionId, comment: { id } }) => getTargets({ id, questionId }),
  sendRequest: (api, { questionId, comment: { id, body, createdAt } }) =>
    api.POST('/questions/{id}/comments', {
      params: { path: { id: questionId } },
      body: { id, body, createdAt },
    }),
  getCacheUpdates: ({ questionId, comment }) => [
    createQuestionUpdate(questionId, ({ comments }) => ({
      comments: appendRecord(comments, comment),
    })),
    createCacheInvalidation(CONSOLE_OVERVIEW_KEY),
  ],
  describeEdit: ({ materialTitle: title, comment }) => ({
    title: t('questions.edits.createReply', { title }),
    text: comment.body,
  }),
};

export const updateReply: MutationDefinition<ReplyEdit & CommentBodyEdit> = {
  ...updateCommentRequest,
  type: 'updateQuestionReply',
  getTargets,
  getCacheUpdates: ({ id, questionId, changes, editedAt }) => [
    createQuestionUpdate(questionId, ({ comments }) => ({
      comments: patchRecord(comments, id, { ...changes, editedAt }),
    })),
  ],
  describeEdit: ({ materialTitle: title, changes }) => ({
    title: t('questions.edits.updateReply', { title }),
    text: changes.body,
  }),
  mergePayloads: mergeChanges,
};

export const deleteReply: MutationDefinition<ReplyEdit & ConfirmedState> = {
  ...deleteCommentRequest,
  type: 'deleteQuestionReply',
  getTargets,
  getCacheUpdates: ({ id, questionId }) => [
    createQuestionUpdate(questionId, ({ comments }) => ({ comments: removeRecord(comments, id) })),
  ],
  describeEdit: ({ materialTitle: title }) => ({
    title: t('questions.edits.deleteReply', { title }),
  }),
};

export const replyMutations: MutationDefinition<unknown>[] = [
  createReply,
  updateReply,
  deleteReply,
];
