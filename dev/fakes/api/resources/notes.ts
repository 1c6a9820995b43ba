import type { Note } from '@/services/generated/api';
import { createRowOnce } from '../create-once';
import type { FakeDatabase, NoteRow } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';

function formatNote({ materials }: FakeDatabase, { ownerId, ...note }: NoteRow): Note {
  const material = note.materialId ? materials.findRow({ id: note.materialId }) : undefined;
  return {
    ...note,
    materialId: material?.id ?? null,
    materialTitle: material?.title ?? note.materialTitle,
  };
}

export const noteRoutes = [
  defineRoute('GET /notes', (database, { user, query }) => {
    const notes = database.notes
      .listRows({ ownerId: user.id })
      .map((row) => formatNote(database, row));
    return paginateItems(notes, query);
  }),

  defineRoute('POST /courses/{id}/notes', (database, { user, params, body }) => {
    const { createdAt = new Date().toISOString() } = body;
    const anchor = { pageNumber: null, timeSeconds: null, textFraction: null };
    const defaults = { ...anchor, quotation: null, highlight: null };
    const values = { ownerId: user.id, courseId: params.id, createdAt, updatedAt: createdAt };
    return createRowOnce(database.notes, { ...defaults, ...body, ...values }, (row) =>
      formatNote(database, row),
    );
  }),

  defineRoute('PATCH /notes/{id}', (database, { params, body }) => {
    const changes = { updatedAt: new Date().toISOString(), ...body };
    return formatNote(database, database.notes.updateRow(params.id, changes));
  }),

  defineRoute('DELETE /notes/{id}', ({ notes }, { params, body }) =>
    notes.deleteRow(params.id, body),
  ),
];
