import { setImmediate } from 'node:timers/promises';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { runCleanups } from './cleanup';

// A first render loads modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const recordConsoleCall = jest.fn();

beforeEach(() => {
  // Queues and prefetches update the screen on their own, as on a phone, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // A test that expects a message replaces these with `jest.spyOn(console, …).mockImplementation()`.
  recordConsoleCall.mockClear();
  console.error = (...args) => recordConsoleCall(...args);
  console.warn = (...args) => recordConsoleCall(...args);
});

afterEach(async () => {
  await runCleanups();
  jest.useRealTimers();
  await setImmediate();
  const messages = recordConsoleCall.mock.calls.map((args) => format(...args));
  if (messages.length > 0) throw new Error(`unexpected console output:\n${messages.join('\n')}`);
});
