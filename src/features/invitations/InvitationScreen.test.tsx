import { screen } from '@testing-library/react-native';
import { createTestCourse, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { setLaunchUrl } from '@dev/testing/launch-url';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const TOKEN = 'invitation-token';
let api, student, course;

beforeEach(() => {
  api = createTestApi();
  student = createTestStudent(api, { email: 'nia@example.com' });
  course = createTestCourse(api);
  api.stubResponses('POST /invitations/check', { email: student.email, hasAccount: true, course });
  api.stubResponses('POST /invitations/accept', { courseId: course.id });
  setLaunchUrl(`croquis://invitation?token=${TOKEN}`);
});

it('opens the course after a signed-in student accepts', async () => {
  const app = await renderApp({ api, user: student });

  await pressButton('Accept invitation');

  await screen.findByText('You’re enrolled.');
  expect(app.getCurrentRoute()).toMatchObject({
    name: 'CourseOutline',
    params: { courseId: course.id },
  });
});

it('signs a visitor in and accepts', async () => {
  const { device } = await renderApp({ api });
  device.authBrowser.setCredentials(student);

  await pressButton('Sign in and accept');

  await screen.findByRole('tab', { name: 'Home' });
  expect(api.listRequests('POST /invitations/accept')).toMatchObject([{ body: { token: TOKEN } }]);
});

it('says that the course is full', async () => {
  api.failRequests('POST /invitations/accept', { code: 'course_full' });
  await renderApp({ api, user: student });

  await pressButton('Accept invitation');

  expect(await screen.findByText('Course is full.')).toBeOnTheScreen();
});

it('tells another user whose invitation it is', async () => {
  await renderApp({ api, user: createTestStudent(api) });

  expect(await screen.findByText('This invitation is for another account')).toBeOnTheScreen();
});

it('says that a link has expired', async () => {
  api.failRequests('POST /invitations/check', { code: 'invitation_expired' });

  await renderApp({ api });

  expect(await screen.findByText('This invitation has expired')).toBeOnTheScreen();
});

it('reopens the link without storing its token when the sign-in has expired', async () => {
  api.failRequests('POST /invitations/accept', { code: 'unauthenticated' });
  const { device } = await renderApp({ api, user: student });
  await screen.findByText('Join your course');
  api.revokeSessions();

  await pressButton('Accept invitation');

  await screen.findByRole('button', { name: 'Sign in and accept' });
  expect(await readStoredText(device)).not.toContain(TOKEN);
});
