import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let course, modules, student, milestone;

function setServerTime(timestamp) {
  const nowSpy = vi.spyOn(server.clock, 'now').mockReturnValue(new Date(timestamp));
  onTestFinished(() => nowSpy.mockRestore());
}

const sendCompletion = (method, user, { id } = milestone) =>
  user.client[method](`/milestones/${id}/complete`);
const getDashboard = async (user) => (await user.client.get('/dashboard')).body;
const getCompletedAt = async (user) => (await getDashboard(user)).milestones[0].completedAt;

async function createClassmate(status) {
  const classmate = await createTestStudent(server);
  if (status) await createTestEnrollment(server, { course, student: classmate, status });
  return classmate;
}

beforeEach(async () => {
  ({ course, modules, student } = await createEnrolledCourse(server));
  milestone = await createTestMilestone(server, { course });
});

it('stores the time of a completion', async () => {
  setServerTime('2025-03-05T10:00:00.000Z');

  await sendCompletion('post', student).expect(204);

  expect(await getCompletedAt(student)).toBe('2025-03-05T10:00:00.000Z');
});

it('does not count a completion as progress', async () => {
  await sendCompletion('post', student).expect(204);

  expect((await getDashboard(student)).enrollments).toMatchObject([{ progressPct: 0 }]);
});

it('keeps the first completedAt when a completion is repeated', async () => {
  setServerTime('2025-03-05T10:00:00.000Z');
  await sendCompletion('post', student);
  setServerTime('2025-03-05T10:01:00.000Z');

  await sendCompletion('post', student).expect(204);

  expect(await getCompletedAt(student)).toBe('2025-03-05T10:00:00.000Z');
});

it('undoes only the student’s own completion', async () => {
  const classmate = await createClassmate('active');
  await Promise.all([student, classmate].map((user) => sendCompletion('post', user)));

  await sendCompletion('delete', student).expect(204);

  expect(await getCompletedAt(student)).toBeNull();
  expect(await getCompletedAt(classmate)).not.toBeNull();
});

describe.each(['post', 'delete'])('%s', (method) => {
  it('refuses a milestone that has a module', async () => {
    const linkedMilestone = await createTestMilestone(server, { course, moduleId: modules[0].id });

    const response = await sendCompletion(method, student, linkedMilestone);

    expect(response).toMatchObject({ status: 409, body: { code: 'milestone_has_module' } });
  });

  it.each([undefined, 'applied', 'withdrawn'])('refuses enrollment status %s', async (status) => {
    const response = await sendCompletion(method, await createClassmate(status));

    expect(response).toMatchObject({ status: 403, body: { code: 'not_enrolled' } });
  });

  it('refuses staff', async () => {
    const response = await sendCompletion(method, await createTestStaff(server));

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });

  it('returns 404 for an unknown milestone', async () => {
    expect((await sendCompletion(method, student, { id: randomUUID() })).status).toBe(404);
  });
});
