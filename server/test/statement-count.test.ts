import { expect, it, onTestFinished, vi } from 'vitest';
import { createEnrolledCourse } from './support/course-factories.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();

it.each(['/dashboard', '/courses', '/courses/:id', '/courses/:id/content', '/projects'])(
  'serves %s with one prepared statement after authentication',
  async (path) => {
    const { course, student } = await createEnrolledCourse(server);
    const querySpy = vi.spyOn(server.database.$client, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await student.client.get(path.replace(':id', course.id)).expect(200);

    const statementNames = querySpy.mock.calls.map(([{ name }]) => name);
    expect(statementNames).toEqual(['find_user_by_access_token', expect.any(String)]);
  },
);
