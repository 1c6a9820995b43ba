import {
  EDIT_ROUTE,
  enqueuePhoto,
  openQueueSession,
  runQueues,
  UPLOAD_ROUTE,
} from '@dev/testing/queue-fixtures';
import { enqueueEdit } from '@dev/testing/queue-simulation/edits';

async function addItem(session, id, projectId = 'linen') {
  await enqueueEdit(session, {
    type: 'create',
    id,
    projectId,
    fileKey: await enqueuePhoto(session),
  });
  await runQueues();
}

it('creates a project’s items in the chosen order although the first uploads last', async () => {
  const { api, session, listSentEdits } = await openQueueSession();
  const finishUpload = api.delayResponses(UPLOAD_ROUTE, { count: 1 });
  await addItem(session, 'sleeve');
  await addItem(session, 'collar');
  await addItem(session, 'scarf', 'silk');

  finishUpload();
  await runQueues();

  expect(listSentEdits()).toEqual(['create scarf', 'create sleeve', 'create collar']);
});

it('sends an edit that only lists an item whose file was refused', async () => {
  const { api, session, listSentEdits } = await openQueueSession();
  api.failRequests(UPLOAD_ROUTE, { code: 'file_corrupt', count: 1 });
  await addItem(session, 'sleeve');

  await enqueueEdit(session, { type: 'select', id: 'portfolio', itemIds: ['sleeve'] });
  await addItem(session, 'collar');

  expect(listSentEdits()).toEqual(['select portfolio', 'create collar']);
});

it('blocks the items of a project whose creation was refused', async () => {
  const { api, session, listSentEdits } = await openQueueSession();
  api.failRequests(EDIT_ROUTE, { code: 'invalid_input', count: 1 });

  await enqueueEdit(session, { type: 'create', id: 'linen' });
  await addItem(session, 'sleeve');

  expect(listSentEdits()).toEqual(['create linen']);
});

it.each([
  ['nothing', [], ['select portfolio', 'delete linen']],
  ['another edit', ['linen'], ['create linen', 'select portfolio', 'delete linen']],
])('deletes an unsent record that %s refers to', async (_title, itemIds, expectedEdits) => {
  const { device, session, listSentEdits } = await openQueueSession();
  device.setNetwork('offline');
  await enqueueEdit(session, { type: 'create', id: 'linen' });
  await addItem(session, 'sleeve');
  await enqueueEdit(session, { type: 'select', id: 'portfolio', itemIds });
  await enqueueEdit(session, { type: 'delete', id: 'linen' });

  device.setNetwork('wifi');
  await runQueues();

  expect(listSentEdits()).toEqual(expectedEdits);
});

it('sends a creation before the deletion of a record that it refers to', async () => {
  const { api, session, listSentEdits } = await openQueueSession();
  const finishUpload = api.delayResponses(UPLOAD_ROUTE);
  const fileKey = await enqueuePhoto(session);
  await enqueueEdit(session, { type: 'create', id: 'sleeve', projectId: 'linen', fileKey });
  await enqueueEdit(session, {
    type: 'create',
    id: 'copy',
    itemIds: ['sleeve', 'collar'],
    fileKey,
  });
  await enqueueEdit(session, { type: 'delete', id: 'sleeve', projectId: 'linen' });
  await enqueueEdit(session, { type: 'delete', id: 'collar', projectId: 'linen' });
  await runQueues();

  finishUpload();
  await runQueues();

  expect(listSentEdits()).toEqual(['create copy', 'delete sleeve', 'delete collar']);
});

it('sends a creation before a new file of a record that it refers to', async () => {
  const { api, session, listSentEdits } = await openQueueSession();
  const finishUpload = api.delayResponses(UPLOAD_ROUTE, { count: 1 });
  const fileKey = await enqueuePhoto(session);
  await enqueueEdit(session, { type: 'create', id: 'copy', itemIds: ['collar'], fileKey });
  await runQueues();
  await enqueueEdit(session, {
    type: 'update',
    id: 'collar',
    fileKey: await enqueuePhoto(session),
  });
  await runQueues();

  finishUpload();
  await runQueues();

  expect(listSentEdits()).toEqual(['create copy', 'update collar']);
});

it('drops the unsent edits inside a record once its deletion is accepted', async () => {
  const { api, session } = await openQueueSession();
  api.delayResponses(UPLOAD_ROUTE);
  await addItem(session, 'sleeve');

  await enqueueEdit(session, { type: 'delete', id: 'linen' });
  await runQueues();

  expect(session.mutationQueue.listMutations()).toEqual([]);
  expect(session.uploadQueue.store.getState()).toEqual({});
});

it('keeps the first deletion of a record that is created and deleted again', async () => {
  const { device, session } = await openQueueSession();
  device.setNetwork('offline');

  for (const type of ['delete', 'create', 'delete'])
    await enqueueEdit(session, { type, id: 'linen' });

  expect(session.mutationQueue.listMutations().map(({ type }) => type)).toEqual([
    'delete',
    'delete',
  ]);
});

it('keeps the edits of a deleted record whose creation may have reached the server', async () => {
  const { api, session } = await openQueueSession();
  api.dropRequests(EDIT_ROUTE);
  await enqueueEdit(session, { type: 'create', id: 'linen' });
  await runQueues();

  await enqueueEdit(session, { type: 'update', id: 'linen' });
  await enqueueEdit(session, { type: 'delete', id: 'linen' });

  expect(session.mutationQueue.listMutations().map(({ type }) => type)).toEqual([
    'create',
    'update',
    'delete',
  ]);
});
