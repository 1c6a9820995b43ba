import { createAuthResult } from '@dev/fakes/api/resources/auth';
import { createTestCourse, createTestFile, createTestStudent } from '@dev/testing/factories';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { readData } from './api-client';

const REFRESH_ROUTE = 'POST /auth/refresh';

async function getFullName(session) {
  return (await readData(session.api.GET('/me'))).fullName;
}

it('runs one refresh for ten requests that are rejected together', async () => {
  const { api, session } = await openStudentSession();
  api.expireAccessTokens();

  const fullNames = await Promise.all(Array.from({ length: 10 }, () => getFullName(session)));

  expect(fullNames).toEqual(Array(10).fill('Asha Verma'));
  expect(api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('refreshes before the request when the access token is about to expire', async () => {
  const { api, session } = await openStudentSession();
  jest.useFakeTimers({ now: Date.now() + 880_000 });

  await getFullName(session);

  expect(api.listRequests().map(({ path }) => path)).toEqual(['/auth/refresh', '/me']);
});

it('repeats a rejected request with its body', async () => {
  const { api, session } = await openStudentSession();
  api.expireAccessTokens();

  await session.api.PATCH('/me', { body: { fullName: 'Asha Rao' } });

  expect(await getFullName(session)).toBe('Asha Rao');
});

it('repeats a rejected file request with its headers', async () => {
  const { api, session } = await openStudentSession();
  const { fileKey } = createTestFile(api, { kind: 'image', bytes: Uint8Array.of(1, 2, 3, 4) });
  createTestCourse(api, { coverKey: fileKey });
  api.expireAccessTokens();

  const { bytes } = await session.api.fetchBytes(`/files/${fileKey}`, {
    headers: { Range: 'bytes=1-2' },
  });

  expect([...bytes]).toEqual([2, 3]);
});

it('repeats a request only once', async () => {
  const { api, session } = await openStudentSession();
  api.failRequests('GET /me', { code: 'unauthenticated' });

  await expect(getFullName(session)).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(api.listRequests('GET /me')).toHaveLength(2);
});

it.each(['dropRequests', 'dropResponses', 'failRequests', 'simulateCaptivePortal'])(
  'stays signed in after a refresh fails through %s',
  async (fault) => {
    const { api, session } = await openStudentSession();
    api.expireAccessTokens();
    api[fault](REFRESH_ROUTE, { count: 1 });

    await expect(getFullName(session)).rejects.toThrow();

    expect(await getFullName(session)).toBe('Asha Verma');
  },
);

it('uses the refreshed tokens after a restart', async () => {
  const { api, device, session } = await openStudentSession();
  api.expireAccessTokens();
  await getFullName(session);
  await session.close();

  await getFullName(await openTestSession({ api, device }));

  expect(api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('sends the rotated refresh token in the next refresh', async () => {
  const { api, session } = await openStudentSession();
  api.stubResponses(REFRESH_ROUTE, (tokens) => ({ ...tokens, refreshToken: 'rotated' }));
  api.expireAccessTokens();
  await getFullName(session);
  api.expireAccessTokens();
  api.dropRequests(REFRESH_ROUTE);

  await expect(getFullName(session)).rejects.toThrow();

  expect(api.listRequests(REFRESH_ROUTE)[1].body).toEqual({ refreshToken: 'rotated' });
});

it('keeps the account and drops its tokens when the server rejects the refresh', async () => {
  const { api, session, student } = await openStudentSession();
  api.revokeSessions();

  await expect(getFullName(session)).rejects.toMatchObject({ code: 'session_ended' });

  expect(session.auth.store.getState()).toMatchObject({
    account: { id: student.id },
    tokens: null,
  });
});

it('never sends a request with the tokens of the next user', async () => {
  const { api, session } = await openStudentSession();
  await session.auth.saveSignIn(createAuthResult(api.database, createTestStudent(api)));

  await expect(getFullName(session)).rejects.toMatchObject({ code: 'session_ended' });

  expect(api.listRequests()).toEqual([]);
});
