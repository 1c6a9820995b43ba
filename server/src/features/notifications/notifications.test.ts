import { addYears } from 'date-fns/addYears';
import { expect, it } from 'vitest';
import {
  createTutoredCourse,
  listNotifications,
} from '../../../test/support/notification-fixtures.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { deleteOldNotificationsJob } from './delete-old-notifications.job.ts';

const server = await startTestServer();

/** Records the grades "First" and "Second", in that order. */
async function createTwoNotifications() {
  const fixture = await createTutoredCourse(server);
  await fixture.recordGrade({ label: 'First' });
  server.clock.advanceTime(60_000);
  await fixture.recordGrade({ label: 'Second' });
  const [second, first] = await listNotifications(fixture.student);
  return { ...fixture, first, second };
}

it('pages newest first, and counts the unread notifications of all pages', async () => {
  const { student } = await createTwoNotifications();

  const { body } = await student.client.get('/notifications?limit=1');
  const nextPage = await student.client.get(`/notifications?cursor=${body.nextCursor}`);

  expect(body).toMatchObject({ items: [{ academicRecord: { label: 'Second' } }], unreadCount: 2 });
  expect(nextPage.body.items).toMatchObject([{ academicRecord: { label: 'First' } }]);
});

it('returns 304 for an unchanged list', async () => {
  const { student } = await createTwoNotifications();
  const { headers } = await student.client.get('/notifications');

  const response = await student.client.get('/notifications').set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});

it.each([
  ['ids', ({ id }) => ({ ids: [id] })],
  ['maxCreatedAt', ({ createdAt }) => ({ ids: [], maxCreatedAt: createdAt })],
])('marks notifications as read by %s', async (_field, buildBody) => {
  const { student, first } = await createTwoNotifications();

  await student.client.post('/notifications/read').send(buildBody(first)).expect(204);

  expect(await listNotifications(student)).toMatchObject([
    { readAt: null },
    { readAt: expect.any(String) },
  ]);
});

it("does not mark another user's notifications as read", async () => {
  const { staff, student, second } = await createTwoNotifications();

  await staff.client
    .post('/notifications/read')
    .send({ ids: [second.id], maxCreatedAt: second.createdAt })
    .expect(204);

  expect(await listNotifications(student)).toMatchObject([{ readAt: null }, { readAt: null }]);
});

it('deletes a notification after a year', async () => {
  const { student, second } = await createTwoNotifications();
  const clock = { now: () => addYears(second.createdAt, 1) };

  await deleteOldNotificationsJob.runJob({ ...server, clock });

  expect(await listNotifications(student)).toEqual([second]);
});
