import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createEnrolledCourse } from './support/course-factories.ts';
import { startTestServer } from './support/test-server.ts';
import { createTestStudent } from './support/user-factories.ts';

const server = await startTestServer();

async function countStatements(client, path) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  await client.get(path).expect(200);
  return querySpy.mock.calls.length;
}

it.each([
  ['/me', 2],
  ['/dashboard', 2],
  ['/courses', 2],
  ['/courses/:id', 2],
  ['/courses/:id/content', 2],
  ['/courses/:id/outline', 2],
  ['/courses/:id/state', 2],
  ['/notes', 2],
  ['/projects', 2],
  ['/portfolio', 2],
])('serves %s with %i statements, authentication included', async (path, expectedCount) => {
  const { course, student } = await createEnrolledCourse(server);
  await student.client.patch('/portfolio').send({ title: 'Cloth' }).expect(200);

  expect(await countStatements(student.client, path.replace(':id', course.id))).toBe(expectedCount);
});

it('creates the portfolio on its first read with 3 statements', async () => {
  const { client } = await createTestStudent(server);

  expect(await countStatements(client, '/portfolio')).toBe(3);
});
