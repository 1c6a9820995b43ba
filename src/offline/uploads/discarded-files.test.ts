import {
  EDIT_ROUTE,
  enqueuePhoto,
  installQueueTimers,
  openQueueSession,
  runQueues,
} from '@dev/testing/queue-fixtures';
import { enqueueEdit } from '@dev/testing/queue-simulation/edits';

beforeEach(installQueueTimers);

async function attachPhoto(session) {
  await enqueueEdit(session, {
    type: 'create',
    id: 'sleeve',
    fileKey: await enqueuePhoto(session),
  });
  await runQueues();
}

async function discardEdit({ mutationQueue }) {
  await mutationQueue.discardMutation(mutationQueue.listMutations()[0]);
  await runQueues();
}

it("deletes the server's file of a discarded edit", async () => {
  const { api, session } = await openQueueSession();
  api.failRequests(EDIT_ROUTE, { code: 'project_full' });
  await attachPhoto(session);
  expect(api.database.files.listRows()).toHaveLength(1);

  await discardEdit(session);

  expect(api.database.files.listRows()).toEqual([]);
});

it('deletes a file that was discarded offline after a restart and reconnection', async () => {
  const { api, device, session, restartSession } = await openQueueSession();
  api.failRequests(EDIT_ROUTE, { code: 'project_full' });
  await attachPhoto(session);
  device.setNetwork('offline');
  await discardEdit(session);
  await restartSession();
  expect(api.database.files.listRows()).toHaveLength(1);

  device.setNetwork('wifi');
  await runQueues();

  expect(api.database.files.listRows()).toEqual([]);
});

it('sends no deletion for a file that its edit attached', async () => {
  const { api, session } = await openQueueSession();

  await attachPhoto(session);

  expect(session.uploadQueue.store.getState()).toEqual({});
  expect(api.listRequests('DELETE /files/{key}')).toEqual([]);
});
