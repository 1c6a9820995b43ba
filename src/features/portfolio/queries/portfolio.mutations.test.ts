import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { runQueues } from '@dev/testing/queue-fixtures';
import { createTestStudent } from '@dev/testing/factories';
import { updatePortfolio } from '@dev/fakes/api/resources/portfolio';
import { updatePortfolioDetails } from './portfolio.mutations';

let api, session;

beforeEach(async () => {
  api = createTestApi();
  session = await openTestSession({ api, user: createTestStudent(api) });
});

it('does not overwrite a title that another phone has changed', async () => {
  updatePortfolio(api.database, session.account.id, { title: 'Quiet Rooms' });

  await session.mutationQueue.enqueueMutation(updatePortfolioDetails, {
    changes: { title: 'Cloth' },
    expectedValues: { title: 'My portfolio' },
  });
  await runQueues();

  expect(session.mutationQueue.listMutations()).toMatchObject([
    { errorCode: 'edit_conflict', currentRecord: { title: 'Quiet Rooms' } },
  ]);
});

it.each([
  ['setPortfolioItems', { itemIds: ['dress'] }],
  ['setPortfolioVisibility', { visibility: 'institute' }],
  ['updatePortfolioDetails', { bio: 'Natural fibres' }],
])('sends a %s edit of stored format version 1', async (type, payload) => {
  const { device, scopes, close } = session;
  const targets = { recordId: 'portfolio', parentIds: [], referencedIds: [], fileKeys: [] };
  const value = {
    id: 'edit',
    sequence: 1,
    type,
    operation: 'update',
    payload,
    ...targets,
    errorCode: null,
  };
  await close();
  await device.keyValueStorage.setItem(
    `${scopes.mutations}/edit`,
    JSON.stringify({ version: 1, value }),
  );

  await openTestSession({ api, device });
  await runQueues();

  expect(api.listRequests('PATCH /portfolio')).toMatchObject([{ body: payload }]);
});
