import { setImmediate } from 'node:timers/promises';
import { AppError } from '@/lib/app-error';
import { createTestDevice } from '@dev/testing/fakes';
import { createCacheSeed, createCacheUpdate } from './cache-update';
import { openPersistedCache } from './persisted-cache';

const QUERY_KEY = ['modules', 'course-1'];
const ADD_SLEEVE = createCacheUpdate(['modules'], (titles) => [...titles, 'Sleeve']);

let device, cache;

const getData = () => cache.queryClient.getQueryData(QUERY_KEY);
const runQuery = (queryFn, options) =>
  cache.queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0, ...options });
const failQuery = (code) => runQuery(() => Promise.reject(new AppError(code, code)));

/** Starts a query, and resolves to a function that delivers its response. */
function startQuery() {
  return new Promise((onStart) => {
    const result = runQuery(
      () =>
        new Promise((resolve) =>
          onStart((data) => {
            resolve(data);
            return result;
          }),
        ),
    );
  });
}

async function reopenCache() {
  await cache.close();
  cache = await openPersistedCache(device, 'queries');
}

async function getDataAfterOfflineRestart() {
  await reopenCache();
  await failQuery('offline');
  return getData();
}

beforeEach(async () => {
  device = createTestDevice();
  cache = await openPersistedCache(device, 'queries');
});

describe('with a saved result', () => {
  beforeEach(async () => {
    await runQuery(() => ['Bodice']);
    await reopenCache();
  });

  it('restores it while its refresh is still in flight', async () => {
    await startQuery();

    expect(getData()).toEqual(['Bodice']);
  });

  it('restores it a year later', async () => {
    jest.useFakeTimers({ now: Date.now() + 365 * 86_400_000 });

    expect(await getDataAfterOfflineRestart()).toEqual(['Bodice']);
  });

  it('refreshes it on its first use', async () => {
    await cache.restoreQueries(QUERY_KEY);

    await runQuery(() => ['Skirt'], { staleTime: 30_000 });

    expect(getData()).toEqual(['Skirt']);
  });

  it.each(['timeout', 'internal_error', 'session_ended'])('keeps it after %s', async (code) => {
    await failQuery(code);

    expect(await getDataAfterOfflineRestart()).toEqual(['Bodice']);
  });

  it.each(['forbidden', 'not_enrolled', 'not_found'])('deletes it after %s', async (code) => {
    await failQuery(code);

    expect(await getDataAfterOfflineRestart()).toBeUndefined();
  });

  it('does not show it again when the phone goes offline after access has ended', async () => {
    await failQuery('not_enrolled');

    await failQuery('offline');

    expect(getData()).toBeUndefined();
  });

  it('does not restore it while its deletion waits for another write', async () => {
    let finishWrite;
    const slowWrite = new Promise((resolve) => (finishWrite = resolve));
    jest.spyOn(device.fileSystem, 'moveFile').mockReturnValueOnce(slowWrite);
    void cache.writeFile('photo', 'content');
    await failQuery('not_enrolled');

    await failQuery('offline');

    expect(getData()).toBeUndefined();
    finishWrite();
  });

  it('removes it by a prefix of its key', async () => {
    await cache.removeQueries(['modules']);

    expect(await getDataAfterOfflineRestart()).toBeUndefined();
  });

  it('commits an edit to it although no screen has loaded it', async () => {
    await cache.commitUpdates([ADD_SLEEVE]);

    expect(await getDataAfterOfflineRestart()).toEqual(['Bodice', 'Sleeve']);
  });

  it('commits an edit on top of a response that was already in flight', async () => {
    const sendResponse = await startQuery();

    await Promise.all([
      cache.commitUpdates([ADD_SLEEVE]),
      setImmediate(['Skirt']).then(sendResponse),
    ]);

    expect(getData()).toEqual(['Skirt', 'Sleeve']);
  });

  it('fetches again when it is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await device.keyValueStorage.setItem('queries/modules.course-1', '{"vers');

    await runQuery(() => ['Skirt']);

    expect(getData()).toEqual(['Skirt']);
  });
});

it('saves the first data of a record that was created on the phone', async () => {
  await cache.commitUpdates([createCacheSeed(QUERY_KEY, ['Collar'])]);

  expect(await getDataAfterOfflineRestart()).toEqual(['Collar']);
});

it('does not save a memory-only query', async () => {
  await runQuery(() => ['Bodice'], { meta: { isMemoryOnly: true } });

  expect(await getDataAfterOfflineRestart()).toBeUndefined();
});

it('does not save a response that arrives after it is closed', async () => {
  const sendResponse = await startQuery();
  await cache.close();

  await sendResponse(['Bodice']);

  expect(await getDataAfterOfflineRestart()).toBeUndefined();
});

it('returns a result that the full disk cannot hold', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  device.fileSystem.setFreeBytes(0);

  await runQuery(() => 'a'.repeat(10_000));

  expect(getData()).toHaveLength(10_000);
});
