import { createThrottle } from './throttle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function requestRuns(requestCount) {
  const run = jest.fn();
  const throttle = createThrottle(run, 1000);
  for (let index = 0; index < requestCount; index += 1) throttle.requestRun();
  return { run, throttle };
}

it('runs only the first of several requests at once', () => {
  expect(requestRuns(3).run).toHaveBeenCalledTimes(1);
});

it('combines the later requests into one run at the end of the interval', () => {
  const { run } = requestRuns(3);

  jest.advanceTimersByTime(5000);

  expect(run).toHaveBeenCalledTimes(2);
});

it('makes the delayed run on a flush', () => {
  const { run, throttle } = requestRuns(3);

  throttle.flush();

  expect(run).toHaveBeenCalledTimes(2);
});

it('does not run on a flush without a delayed request', () => {
  const { run, throttle } = requestRuns(1);

  throttle.flush();

  expect(run).toHaveBeenCalledTimes(1);
});
