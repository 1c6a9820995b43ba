import { setImmediate } from 'node:timers/promises';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { registerCleanup, runCleanups } from './cleanup';

// A first render loads modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

/** A test that expects a message calls `jest.spyOn(console, 'warn').mockImplementation()`. */
function failOnConsoleOutput() {
  const messages = [];
  console.error = console.warn = (...args) => void messages.push(format(...args));
  registerCleanup(async () => {
    // The other cleanups abort requests, whose handlers can still log.
    await setImmediate();
    if (messages.length > 0) throw new Error(`unexpected console output:\n${messages.join('\n')}`);
  });
}

beforeEach(() => {
  // Queues and prefetches update the screen on their own, as on a phone, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  failOnConsoleOutput();
  registerCleanup(() => jest.useRealTimers());
});

afterEach(runCleanups);
