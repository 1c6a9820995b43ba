import { screen } from '@testing-library/react-native';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton, pressLastButton } from '@dev/testing/user-actions';

const CLASS_LIST =
  'Name\tEmail\nNia Kamau\tnia@example.com\nYuki Mori\tyuki@example\nNIA@example.com';
let api, app;

beforeEach(async () => {
  api = createTestApi();
  const params = { courseId: createTestCourse(api).id, section: 'students' };
  app = await renderApp({
    api,
    user: createTestStaff(api),
    route: { name: 'CourseEditor', params },
  });
  await pressButton(/^Invite students/);
  await fillField('Class list', CLASS_LIST);
});

it('shows the parsed, invalid and repeated entries', async () => {
  expect(await screen.findByText('Nia Kamau')).toBeOnTheScreen();
  expect(screen.getByText('Yuki Mori yuki@example')).toBeOnTheScreen();
  expect(screen.getByText('1 repeat left out')).toBeOnTheScreen();
});

it('refuses more than 500 addresses', async () => {
  const emails = Array.from({ length: 501 }, (_, index) => `student${index}@example.com`);
  await fillField('Class list', emails.join());

  await pressButton('Send 501 invitations');

  expect(await screen.findByText('Send at most 500 invitations at a time.')).toBeOnTheScreen();
});

it('keeps the list when the phone is offline', async () => {
  app.device.setNetwork('offline');

  await pressButton('Send 1 invitation');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Class list').props.value).toBe(CLASS_LIST);
});

it('confirms the invitations on a retry after a lost response', async () => {
  const skipped = [{ email: 'nia@example.com', reason: 'already_invited' }];
  api.stubResponses('POST /courses/{id}/invitations', { items: [], skipped });

  await pressButton('Send 1 invitation');

  expect(await screen.findByText('1 invitation already sent')).toBeOnTheScreen();
  expect(screen.queryByText('Left out')).not.toBeOnTheScreen();
});

it('revokes a sent invitation from the roster', async () => {
  await pressButton('Send 1 invitation');
  await pressButton('Done');
  await pressButton(/^1 hasn’t answered/);
  await pressButton(/Nia Kamau/);

  await pressButton('Revoke invitation');
  await screen.findByText('Revoke this invitation?');
  await pressLastButton('Revoke invitation');

  expect(await screen.findByText('No invitations waiting')).toBeOnTheScreen();
});
