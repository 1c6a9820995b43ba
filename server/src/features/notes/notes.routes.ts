import { idParamsSchema } from '../../http/common.schemas.ts';
import { deleteRequestSchema } from '../../http/conflict.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  respondWithCreated,
  respondWithJson,
  respondWithNoContent,
} from '../../http/responders.ts';
import {
  createNoteSchema,
  noteQuerySchema,
  noteSchema,
  updateNoteSchema,
} from './notes.schemas.ts';
import { createNote, deleteNote, listNotes, updateNote } from './notes.service.ts';

export const noteRoutes = [
  defineRoute({
    operationId: 'listNotes',
    summary: "List the student's notes in the courses that they can open",
    method: 'get',
    path: '/notes',
    access: 'student',
    query: noteQuerySchema,
    responder: respondWithJson(createPageSchema(noteSchema)),
    handler: (dependencies, { user, query }) => listNotes(dependencies, user.id, query),
  }),
  defineRoute({
    operationId: 'createNote',
    summary: 'Add a private note on a material of a course',
    method: 'post',
    path: '/courses/:id/notes',
    access: 'student',
    params: idParamsSchema,
    body: createNoteSchema,
    responder: respondWithCreated(noteSchema),
    handler: (dependencies, { user, params, body }) =>
      createNote(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'updateNote',
    summary: "Change a note's text",
    method: 'patch',
    path: '/notes/:id',
    access: 'student',
    params: idParamsSchema,
    body: updateNoteSchema,
    responder: respondWithJson(noteSchema),
    handler: (dependencies, { user, params, body }) =>
      updateNote(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteNote',
    summary: 'Delete a note',
    method: 'delete',
    path: '/notes/:id',
    access: 'student',
    params: idParamsSchema,
    body: deleteRequestSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params, body }) =>
      deleteNote(dependencies, user.id, params.id, body),
  }),
];
