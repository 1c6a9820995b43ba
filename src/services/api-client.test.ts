import { openStudentSession } from '@dev/testing/open-test-session';
import { readData } from './api-client';

it('returns the JSON body of a response', async () => {
  const { session } = await openStudentSession();

  const profile = await readData(session.api.PATCH('/me', { body: { fullName: 'Mai Trần' } }));

  expect(profile.fullName).toBe('Mai Trần');
});

it('resolves for a response without a body', async () => {
  const { session } = await openStudentSession();

  await expect(readData(session.api.POST('/auth/logout'))).resolves.toBeUndefined();
});

it('sends the headers of a typed request', async () => {
  const { api, session } = await openStudentSession();

  await session.api.GET('/me', { headers: { 'Accept-Language': 'en-GB' } });

  expect(api.listRequests()).toMatchObject([{ headers: { 'accept-language': 'en-GB' } }]);
});

it('rejects with the code and field errors of a refusal', async () => {
  const { api, session } = await openStudentSession();
  api.failRequests('PATCH /me', { code: 'invalid_input', fieldErrors: { fullName: 'required' } });

  await expect(session.api.PATCH('/me', { body: { fullName: '' } })).rejects.toMatchObject({
    code: 'invalid_input',
    fieldErrors: { fullName: 'required' },
  });
});

it('rejects with offline when the phone has no connection', async () => {
  const { device, session } = await openStudentSession();
  device.setNetwork('offline');

  await expect(session.api.GET('/me')).rejects.toMatchObject({ code: 'offline' });
});

it('rejects with unreachable when the connection fails', async () => {
  const { api, session } = await openStudentSession();
  api.dropRequests('*');

  await expect(session.api.GET('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

it('rejects with timeout when no response arrives in 15 seconds', async () => {
  const { api, session } = await openStudentSession();
  api.delayResponses('*');
  jest.useFakeTimers();

  const errorCode = session.api.GET('/me').catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorCode).toBe('timeout');
});

it('sends no request whose signal is aborted', async () => {
  const { api, session } = await openStudentSession();

  await expect(session.api.GET('/me', { signal: AbortSignal.abort() })).rejects.toThrow();

  expect(api.listRequests()).toEqual([]);
});

it.each([
  [200, 'unexpected_response'],
  [401, 'unexpected_response'],
  [404, 'unexpected_response'],
  [413, 'body_too_large'],
  [502, 'service_unavailable'],
])('rejects an HTML page with status %i as %s', async (status, code) => {
  const { api, session } = await openStudentSession();
  api.interceptRequests('*', () => new Response('<h1>Proxy</h1>', { status }));

  await expect(session.api.GET('/me')).rejects.toMatchObject({ code });
});

describe('a streamed body', () => {
  async function openSessionWithStream(start) {
    const { api, session } = await openStudentSession();
    api.interceptRequests('*', () => new Response(new ReadableStream({ start })));
    return session;
  }

  it('rejects with unreachable when the connection drops midway', async () => {
    const session = await openSessionWithStream((controller) => {
      controller.enqueue(Uint8Array.of(1, 2));
      controller.error(new TypeError('connection reset'));
    });

    await expect(session.api.streamBytes('/me/export', jest.fn())).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('times out although its stream ignores the signal', async () => {
    const session = await openSessionWithStream(() => undefined);
    jest.useFakeTimers();

    const errorCode = session.api.streamBytes('/me/export', jest.fn()).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await errorCode).toBe('timeout');
  });
});
