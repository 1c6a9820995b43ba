import { waitFor } from '@testing-library/react-native';
import { createScopedStorage } from '@/stores/scoped-storage';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { endSession } from './end-session';

let api, device, session;

async function storeDataInScope(scope) {
  await createScopedStorage(device.keyValueStorage, scope).writeValue('row', { id: 'row' });
  await device.fileSystem.writeFile(`${scope}/file`, 'content');
}

async function listStoredNames() {
  return [...(await device.keyValueStorage.getAllKeys()), ...device.fileSystem.listAllPaths()];
}

beforeEach(async () => {
  ({ api, device, session } = await openStudentSession());
  await Promise.all(Object.values(session.scopes).map(storeDataInScope));
});

it('deletes every row and file of the user', async () => {
  await endSession(session, { keepsDownloads: false });

  expect(await listStoredNames()).toEqual([]);
});

it('cancels the reminders', async () => {
  await device.notifications.replaceSchedule([{ id: 'milestone' }]);

  await endSession(session, { keepsDownloads: true });

  expect(device.notifications.listScheduledNotifications()).toEqual([]);
});

it('keeps only the downloads when the user chooses to', async () => {
  const { downloads } = session.scopes;

  await endSession(session, { keepsDownloads: true });

  expect(await listStoredNames()).toEqual([`${downloads}/row`, `${downloads}/file`]);
});

it.each(['users/other-user/mutations', 'device/preferences'])(
  'keeps the data in %s',
  async (scope) => {
    await storeDataInScope(scope);

    await endSession(session, { keepsDownloads: false });

    expect(await listStoredNames()).toEqual([`${scope}/row`, `${scope}/file`]);
  },
);

it('revokes the server’s session although the access token has expired', async () => {
  api.expireAccessTokens();

  await endSession(session, { keepsDownloads: true });

  await waitFor(() => expect(api.database.authSessions.listRows()).toEqual([]));
});

it('signs out without waiting for the server', async () => {
  api.delayResponses('*');

  await endSession(session, { keepsDownloads: true });

  expect((await openTestSession({ api, device })).account).toBeNull();
});

it('signs out although a directory cannot be deleted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.fileSystem, 'deleteDirectory').mockRejectedValueOnce(new Error('EBUSY'));

  await endSession(session, { keepsDownloads: false });

  expect((await openTestSession({ api, device })).account).toBeNull();
});
