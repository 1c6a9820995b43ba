import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, fillFields, pressButton } from '@dev/testing/user-actions';

const VALID_ENTRIES = { 'Full name': 'Mai Trần', Email: 'mai@example.com', Password: 'design2024' };

const findDashboard = () => screen.findByText('You have no enrollments yet. Browse courses.');

async function renderFilledForm(entries = {}) {
  const app = await renderApp({ route: { name: 'Register' } });
  await fillFields({ ...VALID_ENTRIES, ...entries });
  return app;
}

it('creates the account with every field', async () => {
  const { api } = await renderFilledForm({
    Email: ' Mai@Example.com ',
    'Phone (optional)': '+44 (20) 7946-0958',
  });
  await userEvent.press(screen.getByRole('radio', { name: 'Interior' }));

  await pressButton('Register');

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

  await pressButton('Register');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(api.listRequests('POST /auth/register')).toEqual([]);
});

it('updates the password checklist before any submission', async () => {
  await renderFilledForm({ Password: 'des1' });

  expect(screen.getByLabelText('One digit: done')).toBeOnTheScreen();
  expect(screen.getByLabelText('At least 8 characters: still needed')).toBeOnTheScreen();
});

describe('with an email that is already registered', () => {
  beforeEach(async () => {
    const { api } = await renderFilledForm();
    api.failRequests('POST /auth/register', {
      code: 'email_taken',
      fieldErrors: { email: 'email_taken' },
    });
    await pressButton('Register');
    await screen.findByRole('alert');
  });

  it('shows a field error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'An account with this email already exists.',
    );
  });

  it('clears the error when the email changes', async () => {
    await fillFields({ Email: 'mai.tran@example.com' });

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('after an offline submission', () => {
  beforeEach(async () => {
    const { device } = await renderFilledForm();
    device.setNetwork('offline');
    await pressButton('Register');
    await screen.findByRole('alert');
  });

  it('shows the offline error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
  });

  it('keeps the input', () => {
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('design2024');
  });
});

it('submits once for a double tap', async () => {
  const { api } = await renderFilledForm();

  await doubleTapButton('Register');

  await findDashboard();
  expect(api.listRequests('POST /auth/register')).toHaveLength(1);
});

it('restores the draft after a restart', async () => {
  const app = await renderFilledForm();

  await app.restartApp();
  await app.openScreen('Register');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mai Trần');
});

it('does not store the password in the draft', async () => {
  const app = await renderFilledForm();

  await app.restartApp();

  expect(await readStoredText(app.device)).not.toContain('design2024');
});

it('clears the draft after registering', async () => {
  const { device } = await renderFilledForm();

  await pressButton('Register');

  await findDashboard();
  expect(await readStoredText(device)).not.toContain('users/visitor/drafts');
});

it('opens the privacy policy', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api } = await renderApp({ route: { name: 'Register' } });

  await pressButton('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith(`${api.url}/pages/privacy`);
});
