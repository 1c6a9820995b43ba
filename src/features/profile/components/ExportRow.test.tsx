import { act, screen, waitFor } from '@testing-library/react-native';
import { updateProfile } from '@/queries/profile/profile.mutations';
import { createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { doubleTapButton, pressLastButton } from '@dev/testing/user-actions';
import { ExportRow } from './ExportRow';

let api, session;
beforeEach(async () => {
  api = createTestApi();
  session = await openTestSession({ api, user: createTestStudent(api) });
  await renderComponent(<ExportRow />, session);
  await pressLastButton('Export my data');
});

const enqueueEdit = () =>
  act(() =>
    session.mutationQueue.enqueueMutation(updateProfile, {
      changes: { bio: 'Knitwear' },
      expectedValues: {},
    }),
  );

it('shares one archive for a double tap', async () => {
  await doubleTapButton('Export as ZIP');

  await waitFor(() =>
    expect(session.device.sharing.sharedFiles).toMatchObject([
      { path: expect.stringMatching(/\/My Croquis data\.zip$/), mime: 'application/zip' },
    ]),
  );
  expect(api.listRequests('GET /me/export')).toHaveLength(1);
});

it('waits for a queued edit', async () => {
  const releaseResponses = api.delayResponses('PATCH /me');
  await enqueueEdit();
  await pressLastButton('Export as ZIP');
  await screen.findByText('Preparing…');
  expect(api.listRequests('GET /me/export')).toEqual([]);

  releaseResponses();

  await waitFor(() => expect(session.device.sharing.sharedFiles).toHaveLength(1));
});

it('is disabled while a refused edit is unresolved', async () => {
  api.failRequests('PATCH /me', { code: 'invalid_input' });

  await enqueueEdit();

  await screen.findByText('A change wasn’t saved. Retry or discard it before you export.');
  expect(screen.getByRole('button', { name: 'Export as ZIP' })).toBeDisabled();
});

it('shows the offline error', async () => {
  await act(async () => session.device.setNetwork('offline'));

  await pressLastButton('Export as ZIP');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('does not share a captive portal’s response', async () => {
  api.simulateCaptivePortal('GET /me/export');

  await pressLastButton('Export as ZIP');

  await screen.findByText('This network may need you to sign in to its Wi-Fi first.');
  expect(session.device.sharing.sharedFiles).toEqual([]);
});
