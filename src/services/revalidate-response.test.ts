import { createCacheUpdate } from '@/offline/cache/cache-update';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { readData } from './api-client';
import { NO_STORE_HEADERS } from './revalidate-response';

let api, device, session, student;

const listResponsePaths = () =>
  device.fileSystem.listAllPaths().filter((path) => path.endsWith('.response'));

async function fetchDashboard() {
  const { queryClient, waitForWrites } = session.cache;
  const queryFn = () => readData(session.api.GET('/dashboard'));
  await queryClient.prefetchQuery({ queryKey: ['dashboard'], queryFn, staleTime: 0 });
  await waitForWrites();
  return queryClient.getQueryData(['dashboard']);
}

function commitChanges(changes) {
  return session.cache.commitUpdates([
    createCacheUpdate(['dashboard'], (dashboard) => ({ ...dashboard, ...changes })),
  ]);
}

async function restartSession() {
  await session.close();
  session = await openTestSession({ api, device });
}

function recordWrites() {
  const spies = [
    jest.spyOn(device.fileSystem, 'writeFile'),
    jest.spyOn(device.keyValueStorage, 'setItem'),
  ];
  return () => spies.flatMap(({ mock }) => mock.calls.map(([, text]) => JSON.parse(text).value));
}

beforeEach(async () => {
  ({ api, device, session, student } = await openStudentSession());
  await fetchDashboard();
});

it('sends the saved ETag after a restart, and writes nothing for an unchanged response', async () => {
  await restartSession();
  const listWrites = recordWrites();

  await fetchDashboard();

  expect(api.listRequests('GET /dashboard')[1].headers['if-none-match']).toMatch(/^W\//);
  expect(listWrites()).toEqual([]);
});

it('returns a changed response', async () => {
  api.database.users.updateRow(student.id, { fullName: 'Mai Trần' });

  expect((await fetchDashboard()).profile.fullName).toBe('Mai Trần');
});

it('drops a committed edit that the server’s unchanged response lacks', async () => {
  await commitChanges({ profile: { fullName: 'Reverted on another phone' } });

  expect((await fetchDashboard()).profile.fullName).toBe(student.fullName);
});

it('keeps one ETag for each page of a list', async () => {
  for (const limit of [1, 2, 1, 2]) {
    await session.api.GET('/projects', { params: { query: { limit } } });
    await session.cache.waitForWrites();
  }

  const requests = api.listRequests('GET /projects');
  expect(requests.map(({ headers }) => 'if-none-match' in headers)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

it('keeps 20 responses of one path', async () => {
  for (let limit = 1; limit <= 25; limit += 1)
    await session.api.GET('/projects', { params: { query: { limit } } });
  await session.cache.waitForWrites();

  expect(listResponsePaths().filter((path) => path.includes('projects'))).toHaveLength(20);
});

it.each([
  ['a search', { params: { query: { q: 'draping' } } }],
  ['a no-store request', { headers: NO_STORE_HEADERS }],
])('does not save the response to %s', async (_description, options) => {
  await session.api.GET('/courses', options);
  await session.cache.waitForWrites();

  expect(listResponsePaths()).toEqual([expect.stringContaining('dashboard')]);
});

it('removes a response once access is refused', async () => {
  api.failRequests('GET /dashboard', { code: 'forbidden' });

  await fetchDashboard();

  expect(listResponsePaths()).toEqual([]);
});

describe('a new reading position', () => {
  const lastMaterialPosition = { position: 0.5 };

  it('is written without the rest of its query', async () => {
    const listWrites = recordWrites();

    await commitChanges({ lastMaterialPosition });

    expect(listWrites()).toEqual([{ lastMaterialPosition }]);
  });

  it('is restored with the rest of its query', async () => {
    await commitChanges({ lastMaterialPosition });
    device.setNetwork('offline');
    await restartSession();

    expect(await fetchDashboard()).toMatchObject({
      profile: { id: student.id },
      lastMaterialPosition,
    });
  });
});
