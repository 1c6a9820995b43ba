import { expect, it } from 'vitest';
import { createSubmissionFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

const formatCourseTime = (time) => `2027-03-14T${time}+05:30`;

/** Sets the server's clock to `time` on the due date. The milestone is due at 17:00. */
function createFixtureAt(time) {
  server.clock.advanceTime(Date.parse(formatCourseTime(time)) - Date.now());
  return createSubmissionFixture(server);
}

it.each([
  ['17:00:40', false],
  ['17:00:59.999', false],
  ['17:01:00', true],
])('gives work submitted at %s and received at 17:06 isLate %s', async (time, isLate) => {
  const { submitWork } = await createFixtureAt('17:06:00');

  const { body } = await submitWork({ submittedAt: formatCourseTime(time) });

  expect(body.isLate).toBe(isLate);
});

it('judges a version after the deadline by the first version', async () => {
  const { student, submitWork } = await createFixtureAt('17:06:00');
  await submitWork({ submittedAt: formatCourseTime('16:00:00') });
  await submitWork();

  const { body } = await student.client.get('/submissions');

  expect(body.items).toMatchObject([
    { version: 2, isLate: false },
    { version: 1, isLate: false },
  ]);
});

it('follows a deadline that is extended afterwards', async () => {
  const { staff, milestone, submitWork } = await createFixtureAt('17:06:00');
  const { body: submission } = await submitWork();

  await staff.client.patch(`/milestones/${milestone.id}`).send({ dueTime: '18:00' });

  expect(submission.isLate).toBe(true);
  expect((await staff.client.get(`/submissions/${submission.id}`)).body.isLate).toBe(false);
});

it('stores no submittedAt before that of the previous version', async () => {
  const { submitWork } = await createFixtureAt('17:06:00');
  await submitWork({ submittedAt: formatCourseTime('17:05:00') });

  const { body } = await submitWork({ submittedAt: formatCourseTime('09:00:00') });

  expect(body.submittedAt).toBe('2027-03-14T11:35:00.000Z');
});

it('stores no submittedAt after receivedAt', async () => {
  const { submitWork } = await createFixtureAt('16:00:00');

  const { body } = await submitWork({ submittedAt: formatCourseTime('20:00:00') });

  expect(Date.parse(body.submittedAt)).toBeLessThanOrEqual(Date.parse(body.receivedAt));
});

it.each([
  ['16:00:00', '16:30:00', '"On time"'],
  ['16:59:00', '17:06:00', '"Handed in 14 Mar 2027, 16:59. Received 14 Mar 2027, 17:06"'],
  ['17:05:00', '17:06:00', '"Late. Handed in 14 Mar 2027, 17:05. Received 14 Mar 2027, 17:06"'],
])('exports work submitted at %s and received at %s', async (time, serverTime, expectedCell) => {
  const { staff, course, submitWork } = await createFixtureAt(serverTime);
  await submitWork({ submittedAt: formatCourseTime(time) });

  const { text } = await staff.client.get(`/courses/${course.id}/roster/export?today=2027-03-14`);

  expect(text).toContain(',"First toile: hand-in"\r\n');
  expect(text).toContain(`,${expectedCell}`);
});

it.each([
  ['16:00:00', '2027-03-15', 0],
  ['17:06:00', '2027-03-13', 1],
])(
  'counts missing work at %s by its deadline, not by the date %s',
  async (time, today, behindCount) => {
    const { staff, course } = await createFixtureAt(time);

    const { body } = await staff.client.get(`/courses/${course.id}/roster`).query({ today });

    expect(body.summary.behindCount).toBe(behindCount);
  },
);
