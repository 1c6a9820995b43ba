import { act, screen, waitFor } from '@testing-library/react-native';
import { createDownloadFixture } from '@dev/testing/download-fixtures';
import { createTestStaff, createTestStudent } from '@dev/testing/factories';
import { openTestSession } from '@dev/testing/open-test-session';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, fillFields, pressLastButton } from '@dev/testing/user-actions';

const route = { name: 'DeleteAccount' };
const findDeletionToast = () => screen.findByText('Your account has been deleted.');

let fixture, api, device, student;
beforeEach(() => {
  fixture = createDownloadFixture();
  ({ api, device, user: student } = fixture);
});

async function downloadMaterial() {
  const { downloadQueue, close } = await openTestSession({ api, device, user: student });
  await downloadQueue.enqueueDownloads(fixture.getTarget(fixture.chart));
  await waitFor(() =>
    expect(downloadQueue.store.getState()[fixture.chart.id].savedFile).toBeTruthy(),
  );
  await close();
}

async function renderFilledForm(confirmation = 'DELETE') {
  const app = await renderApp({ api, device, user: student, route });
  await fillFields({ 'Type DELETE to confirm': confirmation });
  return app;
}

it.each([
  ['Your work is deleted', createTestStudent],
  ['Your courses stay', createTestStaff],
])('shows the role-specific consequence "%s"', async (expectedText, createUser) => {
  await renderApp({ api, user: createUser(api), route });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(['', 'delete'])('refuses the confirmation "%s" without a request', async (text) => {
  await renderFilledForm(text);

  await pressLastButton('Delete my account');

  expect(await screen.findByRole('alert')).toHaveTextContent('Type DELETE in capital letters.');
  expect(api.listRequests('DELETE /me')).toEqual([]);
});

it('accepts a confirmation with a trailing space', async () => {
  await renderFilledForm('DELETE ');

  await pressLastButton('Delete my account');

  expect(await findDeletionToast()).toBeOnTheScreen();
});

it('deletes once for a double tap', async () => {
  await renderFilledForm();

  await doubleTapButton('Delete my account');

  await findDeletionToast();
  expect(api.listRequests('DELETE /me')).toHaveLength(1);
});

it('erases the user’s records and downloads from the phone', async () => {
  await downloadMaterial();
  await renderFilledForm();

  await pressLastButton('Delete my account');

  await findDeletionToast();
  expect(await readStoredText(device)).not.toContain(student.id);
  expect(device.fileSystem.listAllPaths()).toEqual([]);
});

it('finishes on a retry after the response was lost', async () => {
  await renderFilledForm();
  api.dropResponses('DELETE /me', { count: 1 });
  await pressLastButton('Delete my account');
  await screen.findByText('The institute’s server can’t be reached.');
  api.failRequests('POST /auth/refresh', { code: 'account_deleted' });

  await pressLastButton('Delete my account');

  expect(await findDeletionToast()).toBeOnTheScreen();
});

it('erases the user’s records after a deletion on another phone', async () => {
  const app = await renderFilledForm();
  api.failRequests('POST /auth/refresh', { code: 'account_deleted' });
  api.expireAccessTokens();

  await app.restartApp();

  await findDeletionToast();
  expect(await readStoredText(app.device)).not.toContain(student.id);
});

it('shows the offline error', async () => {
  await renderFilledForm();
  await act(async () => device.setNetwork('offline'));

  await pressLastButton('Delete my account');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('keeps the downloads when the request fails', async () => {
  await downloadMaterial();
  await renderFilledForm();
  api.dropRequests('DELETE /me');

  await pressLastButton('Delete my account');

  await screen.findByRole('alert');
  expect(await fixture.listStoredNames()).toHaveLength(1);
});
