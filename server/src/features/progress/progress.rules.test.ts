import { expect, it } from 'vitest';
import { calculateProgressPercent, getStatusForProgress } from './progress.rules.ts';

it.each([
  [0, 0, 0],
  [2, 3, 66],
  [29, 50, 58],
  [199, 200, 99],
  [7, 7, 100],
])('%i of %i modules is %i percent', (completedCount, moduleCount, expectedPercent) => {
  expect(calculateProgressPercent(completedCount, moduleCount)).toBe(expectedPercent);
});

it.each([
  ['active', 100, 'completed'],
  ['completed', 99, 'active'],
  ['withdrawn', 100, 'withdrawn'],
  ['applied', 100, 'applied'],
])('%s at %i percent is %s', (status, progressPct, expectedStatus) => {
  expect(getStatusForProgress(status, progressPct)).toBe(expectedStatus);
});
