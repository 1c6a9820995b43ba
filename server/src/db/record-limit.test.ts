import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestCourse, createTestEnrollment } from '../../test/support/course-factories.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStudent } from '../../test/support/user-factories.ts';

const server = await startTestServer();

/** Stores 499 projects, and returns a function that creates another. */
async function prepareProjects({ id: ownerId, client }) {
  await server.database.execute(sql`
    insert into projects (owner_id, title, discipline)
    select ${ownerId}, 'Toile', 'fashion' from generate_series(1, 499)`);
  return (id) => client.post('/projects').send({ id, title: 'Coat', discipline: 'fashion' });
}

/** Stores 19,999 notes, and returns a function that creates another. */
async function prepareNotes(student) {
  const course = await createTestCourse(server);
  await createTestEnrollment(server, { course, student });
  await server.database.execute(sql`
    insert into notes (owner_id, course_id, material_title, body)
    select ${student.id}, ${course.id}, 'Darts', 'Pin first' from generate_series(1, 19999)`);
  const note = { materialId: null, materialTitle: 'Darts', body: 'Press flat' };
  return (id) => student.client.post(`/courses/${course.id}/notes`).send({ ...note, id });
}

describe.each([
  ['project_limit_reached', prepareProjects],
  ['note_limit_reached', prepareNotes],
])('%s', (expectedCode, prepareRecords) => {
  it('is returned for all but one of concurrent creations', async () => {
    const createRecord = await prepareRecords(await createTestStudent(server));

    const responses = await Promise.all([1, 2, 3].map(() => createRecord(randomUUID())));

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      expectedCode,
      expectedCode,
      undefined,
    ]);
  });

  it('is not returned for a repeat', async () => {
    const createRecord = await prepareRecords(await createTestStudent(server));
    const id = randomUUID();
    await createRecord(id).expect(201);

    expect((await createRecord(id)).status).toBe(200);
  });
});
