import type { CreateNoteRequest, Note } from '@/services/generated/api';
import { NOTE_LIMITS } from '@server/features/notes/notes.rules';
import { requireRecord } from '@server/http/api-error';
import { createRecordOnce } from '../create-once';
import type { FakeDatabase, NoteRow } from '../database';
import { createEmptyResponse, defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { assertWithinLimits } from '../validate-fields';
import { assertCanOpenCourse, canOpenCourse } from './course-access';

function formatNote({ materials }: FakeDatabase, { ownerId, ...note }: NoteRow): Note {
  const material = note.materialId ? materials.findRow({ id: note.materialId }) : undefined;
  return {
    ...note,
    materialId: material?.id ?? null,
    materialTitle: material?.title ?? note.materialTitle,
  };
}

function assertNoteOwner({ notes }: FakeDatabase, ownerId: string, id: string): void {
  requireRecord(notes.findRow({ id, ownerId }), 'note', id);
}

function insertNote(
  { notes }: FakeDatabase,
  values: CreateNoteRequest & Pick<NoteRow, 'id' | 'ownerId' | 'courseId'>,
): NoteRow {
  assertWithinLimits(values, NOTE_LIMITS);
  const createdAt = new Date().toISOString();
  const anchor = { pageNumber: null, timeSeconds: null, textFraction: null };
  return notes.insertRow({ ...anchor, ...values, createdAt, updatedAt: createdAt });
}

export const noteRoutes = [
  defineRoute('GET', '/notes', 'student', (database, { user, query }) => {
    const notes = database.notes
      .listRows({ ownerId: user.id })
      .filter(({ courseId }) => canOpenCourse(database, user, courseId))
      .map((row) => formatNote(database, row));
    return paginateItems(notes, query);
  }),

  defineRoute('POST', '/courses/{id}/notes', 'student', (database, { user, params, body }) => {
    assertCanOpenCourse(database, user, params.id);
    const owner = { ownerId: user.id, courseId: params.id };
    return createRecordOnce(database.notes, {
      id: body.id,
      owner,
      insertRow: (id) => insertNote(database, { ...body, ...owner, id }),
      formatRow: (row) => formatNote(database, row),
    });
  }),

  defineRoute('PATCH', '/notes/{id}', 'student', (database, { user, params, body }) => {
    assertWithinLimits(body, NOTE_LIMITS);
    assertNoteOwner(database, user.id, params.id);
    const changes = { ...body, updatedAt: new Date().toISOString() };
    return formatNote(database, database.notes.updateRow(params.id, changes));
  }),

  defineRoute('DELETE', '/notes/{id}', 'student', (database, { user, params }) => {
    assertNoteOwner(database, user.id, params.id);
    database.notes.deleteRows({ id: params.id });
    return createEmptyResponse();
  }),
];
