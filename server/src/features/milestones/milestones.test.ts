import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

function createMilestone(course, fields) {
  return staff.client.post(`/courses/${course.id}/milestones`).send({ title: 'Review', ...fields });
}

it('returns the due date of a new milestone', async () => {
  const course = await createTestCourse(server, { intakeDate: '2027-03-01', durationWeeks: 12 });

  const response = await createMilestone(course, { dueWeek: 12 });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ dueDate: '2027-05-23', moduleId: null });
});

it("refuses a dueWeek after the course's last week", async () => {
  const course = await createTestCourse(server, { durationWeeks: 12 });

  const response = await createMilestone(course, { dueWeek: 13 });

  expect(response.body.fieldErrors).toEqual({ dueWeek: 'due_week_out_of_range' });
});

it("refuses another course's module", async () => {
  const { modules } = await createEnrolledCourse(server);
  const { id } = await createTestMilestone(server, { course: await createTestCourse(server) });

  const response = await staff.client.patch(`/milestones/${id}`).send({ moduleId: modules[0].id });

  expect(response.body.fieldErrors).toEqual({ moduleId: 'invalid' });
});

it.each([{}, { dueWeek: 6 }, { moduleId: null }])(
  'changes only the fields of %j',
  async (changes) => {
    const { course, modules } = await createEnrolledCourse(server);
    const milestone = await createTestMilestone(server, { course, moduleId: modules[0].id });

    const response = await staff.client.patch(`/milestones/${milestone.id}`).send(changes);

    expect(response.body).toMatchObject({ ...milestone, ...changes });
  },
);

it('moves the due date with the intake date', async () => {
  const course = await createTestCourse(server);
  await createTestMilestone(server, { course, dueWeek: 1 });

  await staff.client.patch(`/courses/${course.id}`).send({ intakeDate: '2027-09-06' });

  const response = await staff.client.get(`/courses/${course.id}/content`);
  expect(response.body.milestones[0].dueDate).toBe('2027-09-12');
});

it('deletes a milestone', async () => {
  const course = await createTestCourse(server);
  const milestone = await createTestMilestone(server, { course });

  await staff.client.delete(`/milestones/${milestone.id}`);

  const response = await staff.client.get(`/courses/${course.id}/content`);
  expect(response.body.milestones).toEqual([]);
});
