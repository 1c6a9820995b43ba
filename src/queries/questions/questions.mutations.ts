import { pick } from 'es-toolkit/object/pick';
import { t } from 'i18next';
import {
  createCacheInvalidation,
  createCacheSeed,
  createCacheUpdate,
} from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { Question } from '@/services/generated/api';
import { CONSOLE_OVERVIEW_KEY } from '../console/console';
import { appendRecord, removeRecord } from '../core/record-lists';
import { createQuestionUpdate, QUESTION_LIST_KEY, QUESTIONS_KEY } from './questions';

/** Part of the payload of every edit of a question or its replies. */
export interface QuestionReference extends Pick<Question, 'courseId' | 'materialTitle'> {
  questionId: string;
}

export function getQuestionReference({ id, courseId, materialTitle }: Question): QuestionReference {
  return { questionId: id, courseId, materialTitle };
}

export const createQuestion: MutationDefinition<Question & { materialId: string }> = {
  type: 'createQuestion',
  operation: 'create',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, question) =>
    api.POST('/materials/{id}/questions', {
      params: { path: { id: question.materialId } },
      body: {
        ...pick(question, ['id', 'courseId', 'materialTitle', 'body', 'createdAt']),
        ...pick(question, ['pageNumber', 'timeSeconds', 'textFraction', 'quotation']),
      },
    }),
  getCacheUpdates: (question) => [
    createCacheSeed(QUESTION_LIST_KEY, []),
    createCacheUpdate(QUESTION_LIST_KEY, (questions) => appendRecord(questions, question)),
  ],
  describeEdit: ({ materialTitle: title, body }) => ({
    title: t('questions.edits.create', { title }),
    text: body,
  }),
};

export const shareQuestion: MutationDefinition<
  QuestionReference & Pick<Question, 'isShared' | 'sharedCommentIds'>
> = {
  type: 'shareQuestion',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ questionId, sharedCommentIds }) => ({
    recordId: questionId,
    referencedIds: sharedCommentIds,
  }),
  sendRequest: (api, { questionId: id, isShared, sharedCommentIds }) =>
    api.PATCH('/questions/{id}', {
      params: { path: { id } },
      body: { isShared, sharedCommentIds },
    }),
  getCacheUpdates: ({ questionId, isShared, sharedCommentIds }) => [
    createQuestionUpdate(questionId, () => ({ isShared, sharedCommentIds })),
  ],
  describeEdit: ({ materialTitle: title, isShared }) => ({
    title: t(isShared ? 'questions.edits.share' : 'questions.edits.unshare', { title }),
  }),
  mergePayloads: (_earlier, later) => later,
};

export const resolveQuestion: MutationDefinition<
  QuestionReference & Pick<Question, 'resolvedMessageId'>
> = {
  type: 'resolveQuestion',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ questionId }) => ({ recordId: questionId }),
  sendRequest: (api, { questionId: id, resolvedMessageId }) =>
    api.PATCH('/questions/{id}', { params: { path: { id } }, body: { resolvedMessageId } }),
  getCacheUpdates: ({ questionId, resolvedMessageId }) => [
    createQuestionUpdate(questionId, () => ({ resolvedMessageId })),
    createCacheInvalidation(CONSOLE_OVERVIEW_KEY),
  ],
  describeEdit: ({ materialTitle: title, resolvedMessageId }) => ({
    title: t(resolvedMessageId ? 'questions.edits.resolve' : 'questions.edits.reopen', { title }),
  }),
  mergePayloads: (_earlier, later) => later,
};

export const deleteQuestion: MutationDefinition<QuestionReference & ConfirmedState> = {
  type: 'deleteQuestion',
  operation: 'delete',
  getTargets: ({ questionId }) => ({ recordId: questionId }),
  sendRequest: (api, { questionId: id, expectedChildIds }) =>
    api.DELETE('/questions/{id}', { params: { path: { id } }, body: { expectedChildIds } }),
  getCacheUpdates: ({ questionId }) => [
    createCacheUpdate(QUESTIONS_KEY, (questions) => removeRecord(questions, questionId)),
  ],
  describeRecord: () => ({ type: 'question' }),
  describeEdit: ({ materialTitle: title }) => ({ title: t('questions.edits.delete', { title }) }),
};

export const questionMutations: MutationDefinition<unknown>[] = [
  createQuestion,
  shareQuestion,
  resolveQuestion,
  deleteQuestion,
];
