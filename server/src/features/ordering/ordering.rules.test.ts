import { expect, it } from 'vitest';
import { applyOrder, reorderRecords } from './ordering.rules.ts';

it('follows the requested order', () => {
  expect(applyOrder(['a', 'b', 'c'], ['c', 'a', 'b'])).toEqual(['c', 'a', 'b']);
});

it('ignores an id that was deleted since', () => {
  expect(applyOrder(['a', 'b'], ['b', 'c', 'a'])).toEqual(['b', 'a']);
});

it('keeps ids that were added since at the end', () => {
  expect(applyOrder(['c', 'a', 'd', 'b'], ['b', 'a'])).toEqual(['b', 'a', 'c', 'd']);
});

it('uses the first occurrence of a repeated id', () => {
  expect(applyOrder(['a', 'b'], ['b', 'a', 'b'])).toEqual(['b', 'a']);
});

it('reorders records by their ids', () => {
  expect(reorderRecords([{ id: 'a' }, { id: 'b' }], ['b'])).toEqual([{ id: 'b' }, { id: 'a' }]);
});
