import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { lockCourse } from '../courses/course-locks.ts';

const server = await startTestServer();

function completeModule(student, module) {
  return student.client.post(`/modules/${module.id}/complete`);
}

it('reports 50 after one of two modules', async () => {
  const { modules, student } = await createEnrolledCourse(server);

  const response = await completeModule(student, modules[0]);

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({ status: 'active', progressPct: 50 });
});

it('completes the enrollment with its last module', async () => {
  const { modules, student } = await createEnrolledCourse(server);
  await completeModule(student, modules[0]);

  const response = await completeModule(student, modules[1]);

  expect(response.body).toMatchObject({ status: 'completed', progressPct: 100 });
});

it('changes nothing when a module is completed twice', async () => {
  const { modules, student } = await createEnrolledCourse(server);
  await completeModule(student, modules[0]);
  const { body: expectedDashboard } = await student.client.get('/dashboard');
  server.clock.advanceTime(60_000);

  const response = await completeModule(student, modules[0]);

  expect(response.status).toBe(200);
  expect((await student.client.get('/dashboard')).body).toEqual(expectedDashboard);
});

it('returns a completed enrollment to active on undo', async () => {
  const { modules, student } = await createEnrolledCourse(server);
  await Promise.all(modules.map((module) => completeModule(student, module)));

  const response = await student.client.delete(`/modules/${modules[0].id}/complete`);

  expect(response.body).toMatchObject({ status: 'active', progressPct: 50 });
});

it.each(['applied', 'rejected', 'withdrawn'])(
  'refuses a student whose enrollment is %s',
  async (status) => {
    const { course, modules } = await createEnrolledCourse(server);
    const student = await createTestStudent(server);
    await createTestEnrollment(server, { course, student, status });

    const response = await completeModule(student, modules[0]);

    expect(response.body.code).toBe('not_enrolled');
  },
);

it('returns 404 for an unknown module', async () => {
  const response = await completeModule(await createTestStudent(server), { id: randomUUID() });

  expect(response.status).toBe(404);
});

it('completes a module while another transaction holds the course lock', async () => {
  const { course, modules, student } = await createEnrolledCourse(server);

  const response = await server.database.transaction(async (transaction) => {
    await lockCourse(transaction, course.id);
    return completeModule(student, modules[0]);
  });

  expect(response.status).toBe(200);
});

it('counts correctly when completions and module changes are concurrent', async () => {
  const { course, modules, student } = await createEnrolledCourse(server, { moduleCount: 12 });
  const staff = await createTestStaff(server);

  const responses = await Promise.all([
    ...modules
      .slice(0, 4)
      .flatMap((module) => [
        staff.client.delete(`/modules/${module.id}`),
        completeModule(student, module),
        staff.client.post(`/courses/${course.id}/modules`).send({ title: 'Collars' }),
      ]),
    ...modules.map((module) => completeModule(student, module)),
  ]);

  const { body: dashboard } = await student.client.get('/dashboard');
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(dashboard.enrollments[0].progressPct).toBe(66);
});
