import { act, screen } from '@testing-library/react-native';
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

it('shows the neutral message for an unknown address', async () => {
  await renderFilledForm();

  await pressLastButton('Send reset link');

  expect(await screen.findByText(NEUTRAL_MESSAGE)).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  const { api } = await renderFilledForm();

  await doubleTapButton('Send reset link');

  await screen.findByText(NEUTRAL_MESSAGE);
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

describe('after an offline submission', () => {
  let device;
  beforeEach(async () => {
    ({ device } = await renderFilledForm());
    device.setNetwork('offline');
    await pressLastButton('Send reset link');
    await screen.findByRole('alert');
  });

  it('shows the offline error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
  });

  it('keeps the address', () => {
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
  });

  it('clears the error on reconnection', async () => {
    await act(async () => device.setNetwork('wifi'));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('returns to the form to correct the address', async () => {
  await renderFilledForm();
  await pressLastButton('Send reset link');

  await pressLastButton('Use another email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
});

it('clears the stored address after the request', async () => {
  const { device } = await renderFilledForm();

  await pressLastButton('Send reset link');

  await screen.findByText(NEUTRAL_MESSAGE);
  expect(await readStoredText(device)).not.toContain('nobody@example.com');
});
