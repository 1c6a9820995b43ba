import {
  EDIT_ROUTE,
  enqueuePhoto,
  installQueueTimers,
  openQueueSession,
  recordRequestSeconds,
  runQueues,
  UPLOAD_ROUTE,
} from '@dev/testing/queue-fixtures';
import { EMPTY_STATE, enqueueEdit, STATE_KEY } from '@dev/testing/queue-simulation/edits';

const RENAME = { type: 'update', id: 'linen', text: 'Linen capsule' };

beforeEach(installQueueTimers);

it.each(['dropRequests', 'simulateCaptivePortal'])(
  'keeps sending an edit with backoff during %s',
  async (fault) => {
    const { api, session } = await openQueueSession();
    api[fault](EDIT_ROUTE);

    await enqueueEdit(session, RENAME);

    expect(await recordRequestSeconds(api, EDIT_ROUTE, 40)).toEqual([0, 2, 6, 14, 30]);
  },
);

it('stops sending an edit at its third 500', async () => {
  const { api, session } = await openQueueSession();
  api.failRequests(EDIT_ROUTE);

  await enqueueEdit(session, RENAME);

  expect(await recordRequestSeconds(api, EDIT_ROUTE, 40)).toEqual([0, 2, 6]);
});

it('keeps the text of a failed edit', async () => {
  const { api, session } = await openQueueSession();
  api.failRequests(EDIT_ROUTE);

  await enqueueEdit(session, RENAME);
  await recordRequestSeconds(api, EDIT_ROUTE, 10);

  expect(session.mutationQueue.listMutations()).toMatchObject([
    { errorCode: 'internal_error', payload: { text: 'Linen capsule' } },
  ]);
});

it('does not exhaust an edit’s attempts when other edits are queued', async () => {
  const { api, session, listSentEdits } = await openQueueSession();
  api.failRequests(EDIT_ROUTE);

  for (const id of ['linen', 'silk', 'wool']) {
    await enqueueEdit(session, { ...RENAME, id });
    await runQueues();
  }

  expect(listSentEdits()).toEqual(['update linen']);
});

it('replaces a refused edit with its correction', async () => {
  const { api, session } = await openQueueSession();
  api.failRequests(EDIT_ROUTE, { code: 'invalid_input', count: 1 });
  await enqueueEdit(session, RENAME);
  await runQueues();

  await enqueueEdit(session, { ...RENAME, text: 'Linen' });
  await runQueues();

  expect(api.listRequests(EDIT_ROUTE).map(({ body }) => body.text)).toEqual([
    'Linen capsule',
    'Linen',
  ]);
  expect(session.mutationQueue.listMutations()).toEqual([]);
});

it('uploads a file again when the server has deleted it as unattached', async () => {
  const { api, session } = await openQueueSession();
  api.failRequests(EDIT_ROUTE, { code: 'file_not_found', count: 1 });

  await enqueueEdit(session, { ...RENAME, fileKey: await enqueuePhoto(session) });

  expect(await recordRequestSeconds(api, UPLOAD_ROUTE, 3)).toEqual([0, 0]);
  expect(session.mutationQueue.listMutations()).toEqual([]);
});

it('does not upload a file again to retry its refused edit', async () => {
  const { api, session, listSentEdits } = await openQueueSession();
  api.failRequests(EDIT_ROUTE, { code: 'project_full', count: 1 });
  await enqueueEdit(session, { ...RENAME, fileKey: await enqueuePhoto(session) });
  await runQueues();

  await session.mutationQueue.retryMutation(session.mutationQueue.listMutations()[0]);
  await runQueues();

  expect(listSentEdits()).toEqual(['update linen', 'update linen']);
  expect(api.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('keeps an edit across a restart while 10 MB of queries are saved', async () => {
  const { device, session, restartSession } = await openQueueSession();
  device.setNetwork('offline');
  for (const id of ['a', 'b', 'c', 'd']) {
    await session.cache.queryClient.fetchQuery({
      queryKey: ['lesson', id],
      queryFn: () => 'x'.repeat(2_500_000),
    });
  }
  await enqueueEdit(session, RENAME);

  const { cache, mutationQueue } = await restartSession();
  await cache.restoreQueries(['lesson']);

  expect(mutationQueue.listMutations()).toMatchObject([{ payload: RENAME }]);
  expect(cache.queryClient.getQueryData(['lesson', 'd']).length).toBe(2_500_000);
});

describe('discarding', () => {
  it('a creation drops the edits and files inside it, and no others', async () => {
    const { device, session } = await openQueueSession();
    device.setNetwork('offline');
    await enqueueEdit(session, { type: 'create', id: 'linen' });
    await enqueueEdit(session, {
      type: 'create',
      id: 'sleeve',
      projectId: 'linen',
      fileKey: await enqueuePhoto(session),
    });
    await enqueueEdit(session, { type: 'create', id: 'silk' });

    await session.mutationQueue.discardMutation(session.mutationQueue.listMutations()[0]);

    expect(session.mutationQueue.listMutations()).toMatchObject([{ recordId: 'silk' }]);
    expect(device.fileSystem.listAllPaths()).toEqual([]);
  });

  it('an edit that may have reached the server invalidates its queries', async () => {
    const { api, session } = await openQueueSession();
    session.cache.queryClient.setQueryData(STATE_KEY, EMPTY_STATE);
    api.dropRequests(EDIT_ROUTE);
    await enqueueEdit(session, RENAME);
    await runQueues();

    await session.mutationQueue.discardMutation(session.mutationQueue.listMutations()[0]);

    expect(session.cache.queryClient.getQueryState(STATE_KEY).isInvalidated).toBe(true);
  });

  it('an edit in flight does nothing', async () => {
    const { api, session } = await openQueueSession();
    api.interceptRequests(EDIT_ROUTE, () => new Promise(() => undefined));
    await enqueueEdit(session, RENAME);
    await runQueues();

    await session.mutationQueue.discardMutation(session.mutationQueue.listMutations()[0]);

    expect(session.mutationQueue.listMutations()).toHaveLength(1);
  });
});
