import { screen, userEvent } from '@testing-library/react-native';
import { createTestStudent } from '@dev/testing/factories';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, fillFields } from '@dev/testing/user-actions';

const VALID_ENTRIES = { 'Full name': 'Mai Trần', Email: 'mai@example.com', Password: 'design2024' };

const getRegisterButton = () => screen.getByRole('button', { name: 'Register' });
const findDashboard = () => screen.findByText('You have no enrollments yet. Browse courses.');

async function renderFilledForm(entries = {}) {
  const app = await renderApp({ route: { name: 'Register' } });
  await fillFields({ ...VALID_ENTRIES, ...entries });
  return app;
}

it('creates the account with every field and opens the dashboard', async () => {
  const { api } = await renderFilledForm({
    Email: ' Mai@Example.com ',
    'Phone (optional)': '+44 (20) 7946-0958',
  });
  await userEvent.press(screen.getByRole('radio', { name: 'Interior' }));

  await userEvent.press(getRegisterButton());

  await findDashboard();
  expect(api.database.users.listRows()).toMatchObject([
    {
      fullName: 'Mai Trần',
      email: 'mai@example.com',
      phone: '+44 (20) 7946-0958',
      programmeInterest: 'interior',
    },
  ]);
});

it.each([
  ['Full name', '  ', 'Enter your full name.'],
  ['Email', 'mai@example', 'Enter an email address like name@example.com.'],
  ['Password', 'des123', 'This password is too short.'],
  ['Password', 'designing', 'This password needs a digit.'],
  ['Phone (optional)', '123', 'This number is too short.'],
])('refuses %s "%s" without a request', async (label, text, expectedMessage) => {
  const { api } = await renderFilledForm({ [label]: text });

  await userEvent.press(getRegisterButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(api.listRequests('POST /auth/register')).toEqual([]);
});

it('ticks the password checklist before any submission', async () => {
  await renderFilledForm({ Password: 'des1' });

  expect(screen.getByLabelText('One digit: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('At least 8 characters: still needed')).toBeOnTheScreen();
});

it('shows a taken email as that field’s error until the email changes', async () => {
  const { api } = await renderFilledForm();
  createTestStudent(api, { email: 'mai@example.com' });
  await userEvent.press(getRegisterButton());
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'An account with this email already exists.',
  );

  await userEvent.paste(screen.getByLabelText('Email'), 'mai.tran@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('says that it needs a connection and keeps what was typed', async () => {
  const { device } = await renderFilledForm();
  device.setNetwork('offline');

  await userEvent.press(getRegisterButton());

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('design2024');
});

it('submits once for a double tap', async () => {
  const { api } = await renderFilledForm();

  await doubleTapButton('Register');

  await findDashboard();
  expect(api.listRequests('POST /auth/register')).toHaveLength(1);
});

it('restores the draft after a restart, and never stores the password', async () => {
  const app = await renderFilledForm();

  await app.restartApp();
  await app.openScreen('Register');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mai Trần');
  expect(await readStoredText(app.device)).not.toContain('design2024');
});

it('leaves no draft for the next visitor after registering', async () => {
  const { device } = await renderFilledForm();

  await userEvent.press(getRegisterButton());

  await findDashboard();
  expect(await readStoredText(device)).not.toContain('users/visitor/drafts');
});
