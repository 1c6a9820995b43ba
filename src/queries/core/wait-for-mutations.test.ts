import { EDIT_ROUTE, enqueuePhoto, openQueueSession } from '@dev/testing/queue-fixtures';
import { enqueueEdit } from '@dev/testing/queue-simulation/edits';
import { waitForMutations } from './wait-for-mutations';

it('resolves once the server has the edits inside the record', async () => {
  const { session, listSentEdits } = await openQueueSession();
  const fileKey = await enqueuePhoto(session);
  await enqueueEdit(session, { type: 'create', id: 'sleeve', projectId: 'linen', fileKey });

  await waitForMutations(session, ['linen']);

  expect(listSentEdits()).toEqual(['create sleeve']);
});

it('does not wait for the edits of another record', async () => {
  const { api, session } = await openQueueSession();
  api.dropRequests(EDIT_ROUTE);
  await enqueueEdit(session, { type: 'create', id: 'silk' });

  await expect(waitForMutations(session, ['linen'])).resolves.toBeUndefined();
});

it.each([
  ['offline', ({ device }) => device.setNetwork('offline')],
  ['unreachable', ({ api }) => api.dropRequests(EDIT_ROUTE)],
  ['project_full', ({ api }) => api.failRequests(EDIT_ROUTE, { code: 'project_full', count: 1 })],
])(
  'rejects with %s when an edit that the record waits for cannot be sent',
  async (code, startFault) => {
    const { session, ...fakes } = await openQueueSession();
    startFault(fakes);
    await enqueueEdit(session, { type: 'create', id: 'sleeve' });
    await enqueueEdit(session, { type: 'select', id: 'portfolio', itemIds: ['sleeve'] });

    await expect(waitForMutations(session, ['portfolio'])).rejects.toMatchObject({ code });
  },
);
