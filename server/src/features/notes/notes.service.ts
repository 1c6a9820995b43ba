import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import { definePreparedQuery, type Transaction } from '../../db/database.ts';
import { assertBelowRecordLimit } from '../../db/record-limit.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { notes } from '../../db/schema/study.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import { buildPage, parseCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import type { CreateResult } from '../../http/responders.ts';
import { assertCourseAccess, buildAccessCondition } from '../course-access/course-access.ts';
import { lockCourseMaterial } from '../materials/lock-course-material.ts';
import { MAX_NOTE_COUNT } from './notes.rules.ts';
import {
  noteSortKeySchema,
  updateNoteSchema,
  type CreateNoteRequest,
  type Note,
  type UpdateNoteRequest,
} from './notes.schemas.ts';

function omitOwnerId<Fields extends { ownerId: unknown }>({
  ownerId,
  ...fields
}: Fields): Omit<Fields, 'ownerId'> {
  return fields;
}

function buildOwnerCondition(ownerId: string, id: string): SQL | undefined {
  return and(eq(notes.id, id), eq(notes.ownerId, ownerId));
}

function assertHasText({ body, quotation }: Pick<CreateNoteRequest, 'body' | 'quotation'>): void {
  if (body || quotation) return;
  throw new ApiError('invalid_input', 'body must not be empty in a note without a quotation', {
    fieldErrors: { body: 'required' },
  });
}

const getNoteListQuery = definePreparedQuery((database) => {
  const ownerId = sql.placeholder('ownerId');
  return database
    .select(omitOwnerId(getTableColumns(notes)))
    .from(notes)
    .innerJoin(
      enrollments,
      and(eq(enrollments.courseId, notes.courseId), buildAccessCondition(ownerId)),
    )
    .where(
      and(
        eq(notes.ownerId, ownerId),
        // A client can choose any id, so no initial cursor precedes them all.
        sql`coalesce(${notes.id} > ${sql.placeholder('cursorId')}, true)`,
      ),
    )
    .orderBy(notes.id)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_notes');
});

export async function listNotes(
  { database }: Dependencies,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Note>> {
  const [cursorId] = parseCursor(cursor, noteSortKeySchema) ?? [];
  const rows = await getNoteListQuery(database).execute({ ownerId, cursorId, rowLimit: limit + 1 });
  return buildPage(rows, limit, (note) => [note.id]);
}

export async function createNote(
  { database, clock }: Dependencies,
  ownerId: string,
  courseId: string,
  { id, materialId, ...fields }: CreateNoteRequest,
): Promise<CreateResult<Note>> {
  assertHasText(fields);
  const { record, isCreated } = await createRecordOnce(database, {
    id,
    findRecord: (transaction, noteId) =>
      transaction.query.notes.findFirst({ where: eq(notes.id, noteId) }),
    matchesRequest: (note) => note.ownerId === ownerId && note.courseId === courseId,
    async insertRecord(transaction, noteId) {
      await assertCourseAccess(transaction, ownerId, courseId);
      await assertBelowRecordLimit(transaction, {
        ownerColumn: notes.ownerId,
        ownerId,
        maxCount: MAX_NOTE_COUNT,
        errorCode: 'note_limit_reached',
      });
      // A note that was queued offline can arrive after its material has been deleted.
      const material = materialId
        ? await lockCourseMaterial(transaction, courseId, materialId)
        : undefined;
      const createdAt = resolveEditTime(clock, fields.createdAt);
      const rows = await transaction
        .insert(notes)
        .values({
          ...fields,
          ...material,
          id: noteId,
          ownerId,
          courseId,
          createdAt,
          updatedAt: createdAt,
        })
        .returning();
      return getOnlyRow(rows);
    },
  });
  return { record: omitOwnerId(record), isCreated };
}

async function lockNote(transaction: Transaction, ownerId: string, id: string): Promise<Note> {
  const [row] = await transaction
    .select()
    .from(notes)
    .where(buildOwnerCondition(ownerId, id))
    .for('no key update');
  return omitOwnerId(requireRecord(row, 'note', id));
}

export function updateNote(
  { database, clock }: Dependencies,
  ownerId: string,
  id: string,
  request: UpdateNoteRequest,
): Promise<Note> {
  return database.transaction(async (transaction) => {
    const note = await lockNote(transaction, ownerId, id);
    const changes = checkExpectedValues(note, request, updateNoteSchema);
    assertHasText({ ...note, body: changes.body });
    const rows = await transaction
      .update(notes)
      .set({ ...changes, updatedAt: resolveEditTime(clock, changes.updatedAt) })
      .where(eq(notes.id, id))
      .returning();
    return omitOwnerId(getOnlyRow(rows));
  });
}

export function deleteNote(
  { database }: Dependencies,
  ownerId: string,
  id: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    checkExpectedValues(await lockNote(transaction, ownerId, id), request, updateNoteSchema);
    await transaction.delete(notes).where(eq(notes.id, id));
  });
}
