import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { Comment } from '@/services/generated/api';

/** The part of a definition that is the same for a submission's comment and a question's reply. */
type CommentRequest<Payload> = Pick<
  MutationDefinition<Payload & { id: string }>,
  'operation' | 'sendRequest' | 'describeRecord'
>;

export type CommentBodyEdit = { editedAt: string } & FieldEdit<Pick<Comment, 'body'>>;

export const updateCommentRequest: CommentRequest<CommentBodyEdit> = {
  operation: 'update',
  sendRequest: (api, { id, editedAt, ...edit }) =>
    api.PATCH('/comments/{id}', {
      params: { path: { id } },
      body: { ...buildPatchBody(edit), editedAt },
    }),
  describeRecord: () => ({ type: 'comment' }),
};

export const deleteCommentRequest: CommentRequest<ConfirmedState> = {
  operation: 'delete',
  sendRequest: (api, { id, expectedValues }) =>
    api.DELETE('/comments/{id}', { params: { path: { id } }, body: { expectedValues } }),
  describeRecord: () => ({ type: 'comment' }),
};
