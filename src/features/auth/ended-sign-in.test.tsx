import { act, screen, waitFor } from '@testing-library/react-native';
import { endSession } from '@/session/end-session';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openStudentSession } from '@dev/testing/open-test-session';
import { readStoredText } from '@dev/testing/read-stored-text';
import { renderApp } from '@dev/testing/render-app';
import { pressButtons } from '@dev/testing/user-actions';

/** Renames a signed-in student to Asha Rao, and then ends their sign-in on the server. */
async function renderExpiredSignIn() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const app = await renderApp({ api, user: student });
  api.database.users.updateRow(student.id, { fullName: 'Asha Rao' });
  await app.restartApp();
  await screen.findByText('Asha Rao');
  api.revokeSessions();
  await app.restartApp();
  await screen.findByText('Your sign-in has expired.');
  return app;
}

it('shows the current name of an expired account', async () => {
  await renderExpiredSignIn();

  expect(screen.getByText('Asha Rao')).toBeOnTheScreen();
});

it('removes an expired account’s name and files from the phone', async () => {
  const { device } = await renderExpiredSignIn();

  await pressButtons('Remove from this phone', 'Remove account');

  await waitFor(() =>
    expect(
      screen.queryByText('Your sign-in has expired.', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(await readStoredText(device)).not.toContain('Asha');
  expect(await device.tokenStorage.readValue()).not.toContain('Asha');
});

it('revokes a session that was signed out offline at the next connection', async () => {
  const { api, device, session } = await openStudentSession();
  device.setNetwork('offline');
  await endSession(session, { keepsDownloads: false });
  await renderApp({ api, device });

  act(() => device.setNetwork('wifi'));

  await waitFor(() => expect(api.database.authSessions.listRows()).toEqual([]));
});
