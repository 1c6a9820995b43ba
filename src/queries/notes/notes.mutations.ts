import { t } from 'i18next';
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { Note } from '@/services/generated/api';
import { appendRecord, patchRecord, removeRecord } from '../core/record-lists';
import { NOTES_KEY } from './notes';

export const createNote: MutationDefinition<Note> = {
  type: 'createNote',
  operation: 'create',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { courseId, createdAt, updatedAt, ...body }) =>
    api.POST('/courses/{id}/notes', { params: { path: { id: courseId } }, body }),
  getCacheUpdates: (note) => [
    createCacheSeed(NOTES_KEY, []),
    createCacheUpdate(NOTES_KEY, (notes) => appendRecord(notes, note)),
  ],
  describeEdit: ({ materialTitle: title, body }) => ({
    title: t('notes.edits.create', { title }),
    text: body,
  }),
};

export const updateNote: MutationDefinition<Pick<Note, 'id' | 'materialTitle' | 'body'>> = {
  type: 'updateNote',
  operation: 'update',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { id, body }) =>
    api.PATCH('/notes/{id}', { params: { path: { id } }, body: { body } }),
  getCacheUpdates: ({ id, body }) => [
    createCacheUpdate(NOTES_KEY, (notes) => patchRecord(notes, id, { body })),
  ],
  describeEdit: ({ materialTitle: title, body }) => ({
    title: t('notes.edits.update', { title }),
    text: body,
  }),
  mergePayloads: (_earlier, later) => later,
};

export const deleteNote: MutationDefinition<Pick<Note, 'id' | 'materialTitle'>> = {
  type: 'deleteNote',
  operation: 'delete',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { id }) => api.DELETE('/notes/{id}', { params: { path: { id } } }),
  getCacheUpdates: ({ id }) => [createCacheUpdate(NOTES_KEY, (notes) => removeRecord(notes, id))],
  describeEdit: ({ materialTitle: title }) => ({ title: t('notes.edits.delete', { title }) }),
};

export const noteMutations: MutationDefinition<unknown>[] = [createNote, updateNote, deleteNote];
