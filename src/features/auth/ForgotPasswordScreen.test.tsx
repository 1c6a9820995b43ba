import { screen } from '@testing-library/react-native';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, fillFields, pressLastButton } from '@dev/testing/user-actions';

const NEUTRAL_MESSAGE = 'If an account exists, a reset link was sent.';

async function renderFilledForm(email = 'nobody@example.com') {
  const app = await renderApp();
  await pressLastButton('Forgot password');
  await fillFields({ Email: email });
  return app;
}

it('shows the neutral message after one request for a double tap', async () => {
  const { api } = await renderFilledForm();

  await doubleTapButton('Send reset link');

  expect(await screen.findByText(NEUTRAL_MESSAGE)).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/forgot')).toHaveLength(1);
});

it('refuses a malformed address without a request', async () => {
  const { api } = await renderFilledForm('asha@example');

  await pressLastButton('Send reset link');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email address like name@example.com.',
  );
  expect(api.listRequests('POST /auth/forgot')).toEqual([]);
});

it('says that it needs a connection and keeps the address', async () => {
  const { device } = await renderFilledForm();
  device.setNetwork('offline');

  await pressLastButton('Send reset link');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
});

it('returns to the form to correct the address', async () => {
  await renderFilledForm();
  await pressLastButton('Send reset link');

  await pressLastButton('Use another email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
});

it('leaves no address for the next visitor after the request', async () => {
  const { device } = await renderFilledForm();

  await pressLastButton('Send reset link');

  await screen.findByText(NEUTRAL_MESSAGE);
  expect(await readStoredText(device)).not.toContain('nobody@example.com');
});
