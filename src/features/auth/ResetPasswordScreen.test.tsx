import { screen } from '@testing-library/react-native';
import { createResetToken } from '@dev/fakes/api/resources/account';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { setLaunchUrl } from '@dev/testing/launch-url';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, fillFields, pressLastButton } from '@dev/testing/user-actions';

let api, student;
beforeEach(() => {
  api = createTestApi();
  student = createTestStudent(api, { email: 'asha@example.com' });
});

function openResetLink({ token = createResetToken(student), user } = {}) {
  setLaunchUrl(`croquis://reset-password?token=${token}`);
  return renderApp({ api, user });
}

async function savePassword(password) {
  await fillFields({ 'New password': password });
  await pressLastButton('Save password');
}

it('sets the password', async () => {
  await openResetLink();

  await savePassword('design2024');

  await screen.findByText('Password changed.');
  expect(api.database.users.getRow(student.id).password).toBe('design2024');
});

it('opens Sign in for a visitor', async () => {
  await openResetLink();

  await savePassword('design2024');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  await openResetLink();
  await fillFields({ 'New password': 'design2024' });

  await doubleTapButton('Save password');

  await screen.findByText('Password changed.');
  expect(api.listRequests('POST /auth/reset')).toHaveLength(1);
});

it('keeps the link’s user signed in on this phone', async () => {
  const app = await openResetLink({ user: student });
  await savePassword('design2024');
  await screen.findByText('Password changed.');

  await app.restartApp();

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  expect(api.database.authSessions.listRows()).toHaveLength(1);
});

it('shows the link’s account when another user is signed in', async () => {
  await openResetLink({ user: createTestStudent(api) });

  expect(await screen.findByText('For asha@example.com')).toBeOnTheScreen();
});

it('opens when the phone’s session has been revoked', async () => {
  api.failRequests('GET /dashboard', { code: 'unauthenticated' });
  api.failRequests('POST /auth/refresh', { code: 'invalid_refresh_token' });
  await openResetLink({ user: student });

  await savePassword('design2024');

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
});

it('refuses a password without a digit', async () => {
  await openResetLink();

  await savePassword('designing');

  expect(await screen.findByText('This password needs a digit.')).toBeOnTheScreen();
});

it('navigates from a used link to recovery', async () => {
  await openResetLink({ token: 'used' });
  await screen.findByText('This link doesn’t work');

  await pressLastButton('Get a new link');

  expect(await screen.findByText('Reset your password')).toBeOnTheScreen();
});

it('shows an error for a link that expires while the form is open', async () => {
  await openResetLink();
  api.failRequests('POST /auth/reset', { code: 'reset_link_expired' });

  await savePassword('design2024');

  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
});

it('stores neither the token nor the password', async () => {
  const app = await openResetLink();
  await fillFields({ 'New password': 'design2024' });

  await app.restartApp();

  expect(await readStoredText(app.device)).not.toMatch(/calico2027|design2024/);
});
