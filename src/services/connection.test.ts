import { openStudentSession } from '@dev/testing/open-test-session';
import { createApiClient, readData } from './api-client';

describe('a JSON body that arrives in chunks', () => {
  async function requestChunks(chunks, intervalMs) {
    const { api, session } = await openStudentSession();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const body = new ReadableStream({
      async pull(controller) {
        if (chunks.length === 0) return controller.close();
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        controller.enqueue(chunks.shift());
      },
    });
    api.interceptRequests('*', () => new Response(body));
    const result = readData(session.api.GET('/me')).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(600_000);
    return result;
  }
  const splitIntoBytes = (text) => [...Buffer.from(text)].map((byte) => Uint8Array.of(byte));

  it('is read to its end while bytes keep arriving', async () => {
    expect(await requestChunks(splitIntoBytes('["Trần"]'), 14_000)).toEqual(['Trần']);
  });

  it('times out after 15 seconds of silence', async () => {
    expect(await requestChunks(splitIntoBytes('["Trần"]'), 16_000)).toBe('timeout');
  });
});

describe('the reported connectivity', () => {
  async function createConnectedClient() {
    const { api, device } = await openStudentSession();
    return { device, client: createApiClient({ apiUrl: api.url, fetch: api.fetch, device }), api };
  }

  it('becomes online when a request works although the phone reported no network', async () => {
    const { device, client } = await createConnectedClient();
    device.setNetwork('offline');

    await client.GET('/courses');

    expect(device.connectivity.getState().isOnline).toBe(true);
  });

  it('stays offline after a response to a request from before the disconnection', async () => {
    const { api, device, client } = await createConnectedClient();
    api.interceptRequests('*', (_request, runRoute) => {
      device.setNetwork('offline');
      return runRoute();
    });

    await client.GET('/courses');

    expect(device.connectivity.getState().isOnline).toBe(false);
  });
});

describe('subscribeToSuccess', () => {
  it('reports each successful request until unsubscribed', async () => {
    const { session } = await openStudentSession();
    const listener = jest.fn();
    const unsubscribe = session.api.subscribeToSuccess(listener);

    await session.api.GET('/me');
    unsubscribe();
    await session.api.GET('/me');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not report the page of a captive portal', async () => {
    const { api, session } = await openStudentSession();
    const headers = { 'Content-Type': 'text/html' };
    api.interceptRequests('*', () => new Response('<h1>Wi-Fi</h1>', { headers }));
    const listener = jest.fn();
    session.api.subscribeToSuccess(listener);

    await Promise.allSettled([session.api.GET('/me'), session.api.fetchBytes('/files/key')]);

    expect(listener).not.toHaveBeenCalled();
  });
});
