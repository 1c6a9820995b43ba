import { expect, it } from 'vitest';
import { createTestCourse } from '../../../test/support/course-factories.ts';
import { createSubmissionFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

async function sendMilestone(course, fields) {
  const { client } = await createTestStaff(server);
  return client
    .post(`/courses/${course.id}/milestones`)
    .send({ title: 'Toile', dueWeek: 2, ...fields });
}

it('derives dueDate from dueDay, and no deadline without a time', async () => {
  const { body } = await sendMilestone(await createTestCourse(server), { dueDay: 4 });

  expect(body).toMatchObject({ dueDate: '2027-03-11', deadline: null });
});

it.each([{ dueTime: '17:00' }, { requiresSubmission: true }])(
  'refuses %j without a time zone',
  async (fields) => {
    const { body } = await sendMilestone(await createTestCourse(server), fields);

    expect(body.code).toBe('time_zone_required');
  },
);

it.each([
  [null, '2027-03-14T11:30:59.999Z'],
  ['Europe/Lisbon', '2027-03-14T17:00:59.999Z'],
])(
  'uses fallbackTimeZone only without a course time zone: %s',
  async (timeZone, expectedDeadline) => {
    const course = await createTestCourse(server, { timeZone });

    const { body } = await sendMilestone(course, {
      dueTime: '17:00',
      fallbackTimeZone: 'Asia/Calcutta',
    });

    expect(body.deadline).toBe(expectedDeadline);
  },
);

it.each([
  { dueDay: 8 },
  { dueTime: '24:00' },
  { dueTime: '17:00:30' },
  { fallbackTimeZone: 'Lisbon' },
])('refuses %j', async (fields) => {
  const { body } = await sendMilestone(await createTestCourse(server), fields);

  expect(Object.keys(body.fieldErrors)).toEqual(Object.keys(fields));
});

it.each([
  [{ intakeDate: '2027-03-08' }, '2027-03-21T11:30:59.999Z'],
  [{ timeZone: 'Europe/Lisbon' }, '2027-03-14T17:00:59.999Z'],
])("moves the deadline with the course's %j", async (changes, deadline) => {
  const { student, staff, course } = await createSubmissionFixture(server);

  await staff.client.patch(`/courses/${course.id}`).send(changes).expect(200);

  expect((await student.client.get('/dashboard')).body.milestones).toMatchObject([{ deadline }]);
});

it('refuses to clear a time zone that a deadline needs', async () => {
  const { staff, course } = await createSubmissionFixture(server);

  const { body } = await staff.client.patch(`/courses/${course.id}`).send({ timeZone: null });

  expect(body.code).toBe('time_zone_required');
});

it('orders by deadline and then by creation, also in a copy of the course', async () => {
  const { staff, course } = await createSubmissionFixture(server);
  for (const title of ['D', 'B', 'C', 'A']) await sendMilestone(course, { title });
  await sendMilestone(course, { title: 'Morning', dueTime: '09:00' });

  const { body: copy } = await staff.client
    .post(`/courses/${course.id}/duplicate`)
    .send({ intakeDate: '2027-09-06' });

  for (const { id } of [course, copy]) {
    const { milestones } = (await staff.client.get(`/courses/${id}/outline`)).body;
    expect(milestones.map(({ title }) => title).join()).toBe('Morning,First toile,D,B,C,A');
  }
});
