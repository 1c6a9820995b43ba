import { beforeEach, expect, it } from 'vitest';
import { createTestApplication } from '../../../test/support/application-factories.ts';
import { createTestCourse, createTestEnrollment } from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff, course, ids;
beforeEach(async () => {
  staff = await createTestStaff(server);
  course = await createTestCourse(server, { seatLimit: 2 });
  ids = await Promise.all(
    [1, 2, 3].map(async (day) => {
      const student = await createTestStudent(server);
      const values = { course, student, status: 'applied', appliedAt: new Date(2027, 0, day) };
      return (await createTestEnrollment(server, values)).id;
    }),
  );
});

async function approveApplications(requestedIds) {
  return (await staff.client.post('/enrollments/approve').send({ ids: requestedIds })).body;
}

it('approves the oldest applications until no seat is left', async () => {
  expect(await approveApplications(ids.toReversed())).toEqual({
    approvedIds: [ids[0], ids[1]],
    remainingIds: [ids[2]],
  });
});

it('approves only the requested applications, across courses', async () => {
  const { enrollment } = await createTestApplication(server);

  await approveApplications([ids[2], enrollment.id]);

  const { body } = await staff.client.get('/enrollments').query({ status: 'applied' });
  expect(body.items.map(({ id }) => id)).toEqual([ids[0], ids[1]]);
});

it('skips an application that has been rejected since', async () => {
  await staff.client.patch(`/enrollments/${ids[0]}`).send({ action: 'reject' });

  expect(await approveApplications(ids)).toEqual({
    approvedIds: [ids[1], ids[2]],
    remainingIds: [],
  });
});

it('takes each seat and sends each mail once for concurrent requests', async () => {
  await Promise.all([approveApplications(ids), approveApplications(ids)]);

  await server.runPendingJobs();
  expect(server.sentMail).toHaveLength(2);
  expect((await staff.client.get(`/courses/${course.id}`)).body.seatsTaken).toBe(2);
});
