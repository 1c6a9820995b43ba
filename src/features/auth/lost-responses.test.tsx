import { screen } from '@testing-library/react-native';
import { createResetToken } from '@dev/fakes/api/resources/account';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { fillFields, pressLastButton } from '@dev/testing/user-actions';

let api;
beforeEach(() => {
  api = createTestApi();
});

async function registerWithLostResponse() {
  api.dropResponses('POST /auth/register', { count: 1 });
  await renderApp({ api, route: { name: 'Register' } });
  await fillFields({ 'Full name': 'Mai Trần', Email: 'mai@example.com', Password: 'design2024' });
  await pressLastButton('Register');
}

it('signs in after a registration whose response was lost', async () => {
  await registerWithLostResponse();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('signs in when the repeat of a lost registration is refused', async () => {
  api.dropRequests('POST /auth/login', { count: 1 });
  await registerWithLostResponse();
  await screen.findByRole('alert');
  api.failRequests('POST /auth/register', { code: 'email_taken' });

  await pressLastButton('Register');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('confirms a password reset whose response was lost', async () => {
  const token = createResetToken(createTestStudent(api, { email: 'asha@example.com' }));
  api.dropResponses('POST /auth/reset');
  await renderApp({ api, route: { name: 'ResetPassword', params: { token } } });
  await screen.findByText(/asha@example.com/);
  await fillFields({ 'New password': 'design2024' });

  await pressLastButton('Save password');

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
});

async function changePassword() {
  await renderApp({ api, user: createTestStudent(api), route: { name: 'ChangePassword' } });
  await fillFields({ 'Current password': 'calico2027', 'New password': 'design2024' });
  await pressLastButton('Save password');
}

it('confirms a password change whose response was lost', async () => {
  api.dropResponses('POST /me/password');

  await changePassword();

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
});

it('shows an error for a password change that did not reach the server', async () => {
  api.dropRequests('POST /me/password');

  await changePassword();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText('Password changed.')).toBeNull();
});
