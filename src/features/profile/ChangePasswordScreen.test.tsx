import { act, screen } from '@testing-library/react-native';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, fillFields, pressLastButton } from '@dev/testing/user-actions';

let api, device;
beforeEach(async () => {
  api = createTestApi();
  const user = createTestStudent(api, { email: 'asha@example.com' });
  ({ device } = await renderApp({ api, user, route: { name: 'ChangePassword' } }));
  await fillFields({ 'Current password': 'calico2027', 'New password': 'design2024' });
});

it('changes the password', async () => {
  await pressLastButton('Save password');

  await screen.findByText('Password changed.');
  expect(api.database.users.listRows()).toMatchObject([{ password: 'design2024' }]);
});

it('sends one request for a double tap', async () => {
  await doubleTapButton('Save password');

  await screen.findByText('Password changed.');
  expect(api.listRequests('POST /me/password')).toHaveLength(1);
});

describe('with a wrong current password', () => {
  beforeEach(async () => {
    api.failRequests('POST /me/password', {
      code: 'wrong_password',
      fieldErrors: { currentPassword: 'wrong_password' },
    });
    await fillFields({ 'Current password': 'calico2026' });
    await pressLastButton('Save password');
    await screen.findByRole('alert');
  });

  it('shows a field error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('That isn’t your current password.');
  });

  it('keeps the new password', () => {
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('design2024');
  });

  it('clears the error when the field changes', async () => {
    await fillFields({ 'Current password': 'calico2027' });

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('shows the offline error', async () => {
  await act(async () => device.setNetwork('offline'));

  await pressLastButton('Save password');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('opens recovery with the user’s address', async () => {
  await pressLastButton('Forgot password');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('asha@example.com');
});
