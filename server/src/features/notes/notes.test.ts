import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { notes } from '../../db/schema/study.ts';

const server = await startTestServer();

let course, enrollment, material, staff, student;

beforeEach(async () => {
  const enrolled = await createEnrolledCourse(server);
  ({ course, enrollment, student } = enrolled);
  material = await createTestMaterial(server, { module: enrolled.modules[0], title: 'Handbook' });
  staff = await createTestStaff(server);
});

function createNote(values, user = student) {
  const defaults = { materialId: material.id, materialTitle: 'Saved title', body: 'Pin first.' };
  return user.client.post(`/courses/${course.id}/notes`).send({ ...defaults, ...values });
}

async function listNotes(user = student) {
  return (await user.client.get('/notes')).body.items;
}

it("creates a note with its material's current title", async () => {
  const response = await createNote({ pageNumber: 94, body: ' Pin first.\n' });

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: expect.any(String),
    courseId: course.id,
    materialId: material.id,
    materialTitle: 'Handbook',
    pageNumber: 94,
    timeSeconds: null,
    textFraction: null,
    quotation: null,
    highlight: null,
    body: 'Pin first.',
    createdAt: expect.any(String),
    updatedAt: expect.any(String),
  });
});

it('creates one note for a repeated id', async () => {
  const id = randomUUID();

  await Promise.all([createNote({ id }), createNote({ id })]);

  expect(await listNotes()).toMatchObject([{ id }]);
});

it.each([
  ['an empty body', { body: ' ' }],
  ['a body of 5001 characters', { body: 'a'.repeat(5001) }],
  ['page 0', { pageNumber: 0 }],
  ['a second outside the integer range', { timeSeconds: 2 ** 31 }],
])('returns 400 for %s', async (_name, values) => {
  expect((await createNote(values)).status).toBe(400);
});

it("changes a note's body", async () => {
  const { id } = (await createNote()).body;

  await student.client.patch(`/notes/${id}`).send({ body: 'Pin last.' });

  expect(await listNotes()).toMatchObject([{ body: 'Pin last.' }]);
});

it('deletes a note', async () => {
  const { id } = (await createNote()).body;

  await student.client.delete(`/notes/${id}`);

  expect(await listNotes()).toEqual([]);
});

it('continues the list from a cursor', async () => {
  await Promise.all([createNote(), createNote(), createNote()]);
  const { nextCursor: cursor } = (await student.client.get('/notes?limit=2')).body;

  const response = await student.client.get('/notes').query({ cursor });

  expect(response.body).toEqual({ items: (await listNotes()).slice(2), nextCursor: null });
});

describe('when staff change the material', () => {
  it('keeps the note when the module is deleted', async () => {
    await createNote();

    await staff.client.delete(`/modules/${material.moduleId}`);

    expect(await listNotes()).toMatchObject([{ materialId: null, materialTitle: 'Handbook' }]);
  });

  it('accepts a note that arrives after the deletion', async () => {
    await staff.client.delete(`/materials/${material.id}`);

    await createNote();

    expect(await listNotes()).toMatchObject([{ materialId: null, materialTitle: 'Saved title' }]);
  });

  it('keeps the last title of a renamed and deleted material', async () => {
    await createNote();

    await staff.client.patch(`/materials/${material.id}`).send({ title: 'Workbook' });
    await staff.client.delete(`/materials/${material.id}`);

    expect(await listNotes()).toMatchObject([{ materialTitle: 'Workbook' }]);
  });
});

describe('access', () => {
  it("does not list a classmate's notes", async () => {
    const classmate = await createTestStudent(server);
    await createTestEnrollment(server, { course, student: classmate });
    await createNote();

    expect(await listNotes(classmate)).toEqual([]);
  });

  it('refuses the list to staff', async () => {
    expect((await staff.client.get('/notes')).status).toBe(403);
  });

  it.each(['patch', 'delete'])("refuses a %s of a student's note to staff", async (method) => {
    const { id } = (await createNote()).body;

    const response = await staff.client[method](`/notes/${id}`).send({ body: 'Changed' });

    expect(response.status).toBe(403);
  });

  it.each(['patch', 'delete'])("returns 404 for a %s of another student's note", async (method) => {
    const { id } = (await createNote()).body;
    const { client } = await createTestStudent(server);

    const response = await client[method](`/notes/${id}`).send({ body: 'Changed' });

    expect(response.status).toBe(404);
  });

  it("does not return another student's note for a create with its id", async () => {
    const { id } = (await createNote()).body;

    const response = await createNote({ id }, await createTestStudent(server));

    expect(response.body.code).toBe('id_taken');
  });

  it('refuses a note from a student who is not enrolled', async () => {
    const response = await createNote({}, await createTestStudent(server));

    expect(response.body.code).toBe('not_enrolled');
  });

  it("does not reveal the title of another course's material", async () => {
    const { modules } = await createEnrolledCourse(server);
    const { id: materialId } = await createTestMaterial(server, { module: modules[0] });

    const response = await createNote({ materialId });

    expect(response.body).toMatchObject({ materialId: null, materialTitle: 'Saved title' });
  });

  it('lists no notes of a course after a withdrawal', async () => {
    await createNote();

    await student.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' });

    expect(await listNotes()).toEqual([]);
  });
});

it('lists 1,000 notes in one page', async () => {
  const note = {
    ownerId: student.id,
    courseId: course.id,
    materialTitle: 'Hems',
    body: 'Pin.',
  };
  await server.database.insert(notes).values(Array(1000).fill(note));

  const response = await student.client.get('/notes?limit=1000');

  expect(response.body.items).toHaveLength(1000);
});
