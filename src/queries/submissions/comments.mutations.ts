import { t } from 'i18next';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import type { Comment } from '@/services/generated/api';
import {
  deleteCommentRequest,
  updateCommentRequest,
  type CommentBodyEdit,
} from '../comments/comment-requests';
import { mergeChanges } from '../core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '../core/record-lists';
import type { SubmissionReference } from './submission-reference';
import { createSubmissionUpdate } from './submissions';

interface CommentEdit {
  id: string;
  submission: SubmissionReference;
}

function getTargets({ id, submission }: CommentEdit): MutationTargets {
  return { recordId: id, parentIds: [submission.id] };
}

function createCommentUpdates(
  submission: SubmissionReference,
  updateComments: (comments: Comment[]) => Comment[],
): CacheUpdate[] {
  return [
    createSubmissionUpdate(submission, ({ comments }) => ({ comments: updateComments(comments) })),
  ];
}

function formatEditTitle(
  operation: 'create' | 'update' | 'delete',
  { milestoneTitle: title, studentName: name }: SubmissionReference,
): string {
  return t(`comments.edits.${operation}`, { title, name });
}

export const createComment: MutationDefinition<{
  submission: SubmissionReference;
  comment: Comment;
}> = {
  type: 'createComment',
  operation: 'create',
  getTargets: ({ submission, comment: { id, parentId } }) => ({
    ...getTargets({ id, submission }),
    referencedIds: parentId ? [parentId] : [],
  }),
  sendRequest(api, { submission: { id }, comment }) {
    const { submissionId, questionId, authorId, authorName, authorRole, editedAt, ...body } =
      comment;
    return api.POST('/submissions/{id}/comments', { params: { path: { id } }, body });
  },
  getCacheUpdates: ({ submission, comment }) =>
    createCommentUpdates(submission, (comments) =>
      appendRecord(comments, { ...comment, submissionId: submission.id }),
    ),
  describeEdit: ({ submission, comment }) => ({
    title: formatEditTitle('create', submission),
    text: comment.body,
  }),
};

export const updateComment: MutationDefinition<CommentEdit & CommentBodyEdit> = {
  ...updateCommentRequest,
  type: 'updateComment',
  getTargets,
  getCacheUpdates: ({ id, submission, changes, editedAt }) =>
    createCommentUpdates(submission, (comments) =>
      patchRecord(comments, id, { ...changes, editedAt }),
    ),
  describeEdit: ({ submission, changes }) => ({
    title: formatEditTitle('update', submission),
    text: changes.body,
  }),
  mergePayloads: mergeChanges,
};

export const deleteComment: MutationDefinition<CommentEdit & ConfirmedState> = {
  ...deleteCommentRequest,
  type: 'deleteComment',
  getTargets,
  getCacheUpdates: ({ id, submission }) =>
    createCommentUpdates(submission, (comments) =>
      removeRecord(comments, id).map((comment) =>
        comment.parentId === id ? { ...comment, parentId: null } : comment,
      ),
    ),
  describeEdit: ({ submission }) => ({ title: formatEditTitle('delete', submission) }),
};

export const commentMutations: MutationDefinition<unknown>[] = [
  createComment,
  updateComment,
  deleteComment,
];
