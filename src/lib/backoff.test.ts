import { calculateRetryDelayMs, waitForDelay } from './backoff';

it('doubles the retry delay up to one minute', () => {
  expect([0, 1, 2, 5, 2000].map(calculateRetryDelayMs)).toEqual([2000, 4000, 8000, 60_000, 60_000]);
});

it('ends a delay when its signal aborts', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const delay = waitForDelay(2000, controller.signal);

  controller.abort();

  await expect(delay).resolves.toBeUndefined();
});

it('does not wait when its signal is already aborted', async () => {
  jest.useFakeTimers();

  await expect(waitForDelay(2000, AbortSignal.abort())).resolves.toBeUndefined();
});
