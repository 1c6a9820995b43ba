import { t } from 'i18next';
import { getNoteText } from '@/domain/note-passage';
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { Note } from '@/services/generated/api';
import { mergeChanges } from '../core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '../core/record-lists';
import { NOTES_KEY } from './notes';

/** An edit in stored format version 1 has no `courseId` or `updatedAt`. */
type NoteEdit = Pick<Note, 'id' | 'materialTitle'> & Partial<Pick<Note, 'courseId' | 'updatedAt'>>;

export const createNote: MutationDefinition<Note> = {
  type: 'createNote',
  operation: 'create',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { courseId, updatedAt, ...body }) =>
    api.POST('/courses/{id}/notes', { params: { path: { id: courseId } }, body }),
  getCacheUpdates: (note) => [
    createCacheSeed(NOTES_KEY, []),
    createCacheUpdate(NOTES_KEY, (notes) => appendRecord(notes, note)),
  ],
  describeEdit: (note) => ({
    title: t('notes.edits.create', { title: note.materialTitle }),
    text: getNoteText(note),
  }),
};

export const updateNote: MutationDefinition<NoteEdit & FieldEdit<Pick<Note, 'body'>>> = {
  type: 'updateNote',
  operation: 'update',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { id, updatedAt, ...edit }) =>
    api.PATCH('/notes/{id}', {
      params: { path: { id } },
      body: { ...buildPatchBody(edit), updatedAt },
    }),
  getCacheUpdates: ({ id, changes }) => [
    createCacheUpdate(NOTES_KEY, (notes) => patchRecord(notes, id, changes)),
  ],
  describeRecord: ({ materialTitle }) => ({ type: 'note', name: materialTitle }),
  describeEdit: ({ materialTitle: title, changes }) => ({
    title: t('notes.edits.update', { title }),
    text: changes.body,
  }),
  mergePayloads: mergeChanges,
};

export const deleteNote: MutationDefinition<NoteEdit & ConfirmedState> = {
  type: 'deleteNote',
  operation: 'delete',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { id, expectedValues }) =>
    api.DELETE('/notes/{id}', { params: { path: { id } }, body: { expectedValues } }),
  getCacheUpdates: ({ id }) => [createCacheUpdate(NOTES_KEY, (notes) => removeRecord(notes, id))],
  describeRecord: () => ({ type: 'note' }),
  describeEdit: ({ materialTitle: title }) => ({ title: t('notes.edits.delete', { title }) }),
};

export const noteMutations: MutationDefinition<unknown>[] = [createNote, updateNote, deleteNote];
