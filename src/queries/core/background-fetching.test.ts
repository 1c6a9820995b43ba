import { AppError } from '@/lib/app-error';
import { getRecoveryDelayMs } from './background-fetching';

it.each([
  [7000, 60_000],
  [7500, 52_500],
])('after a tenth dropped request at %i ms, waits %i ms', (errorUpdatedAt, expectedDelayMs) => {
  const error = new AppError('unreachable', 'connection closed');

  expect(getRecoveryDelayMs({ state: { error, errorUpdateCount: 10, errorUpdatedAt } })).toBe(
    expectedDelayMs,
  );
});
