import { intendedCoursePreference } from '@/stores/intended-course';
import { createAuthResult } from '@dev/fakes/api/resources/auth';
import { createTestStudent } from '@dev/testing/factories';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { startSession } from './start-session';

let api, device, student, visitorSession;

const signIn = ({ id }) =>
  startSession(visitorSession, createAuthResult(api.database, api.database.users.getRow(id)));

/** Leaves the phone as it is after the student's sign-in has expired. */
beforeEach(async () => {
  const { session, ...fakes } = await openStudentSession();
  ({ api, device, student } = fakes);
  await session.auth.saveRefreshResult(session.auth.store.getState().tokens.refreshToken, null);
  visitorSession = await openTestSession({ api, device });
});

it.each([
  ['keeps', 'the same user', () => student, 1],
  ['removes', 'another user', () => createTestStudent(api), 0],
])('%s the reminders when %s signs in', async (_result, _user, getUser, expectedCount) => {
  await device.notifications.replaceSchedule([{ id: 'milestone' }]);

  await signIn(getUser());

  expect(device.notifications.listScheduledNotifications()).toHaveLength(expectedCount);
});

it('moves the visitor’s intended course to the user who signs in', async () => {
  const record = { id: intendedCoursePreference.id, value: 'course' };
  await visitorSession.userPreferences.putRecord(record);

  await signIn(student);

  expect((await openTestSession({ api, device })).userPreferences.listRecords()).toEqual([record]);
  expect(visitorSession.userPreferences.listRecords()).toEqual([]);
});
