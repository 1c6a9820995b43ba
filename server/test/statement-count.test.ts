import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createEnrolledCourse } from './support/course-factories.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();

it.each([
  ['/me', 2],
  ['/dashboard', 2],
  ['/courses', 2],
  ['/courses/:id', 2],
  ['/courses/:id/content', 3],
  ['/notes', 2],
  ['/projects', 2],
  ['/portfolio', 2],
])('serves %s with %i statements, authentication included', async (path, expectedCount) => {
  const { course, student } = await createEnrolledCourse(server);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await student.client.get(path.replace(':id', course.id)).expect(200);

  expect(querySpy).toHaveBeenCalledTimes(expectedCount);
});
