import { findPageNumbers } from './page-labels';

it.each([
  [' II ', [3]],
  ['1', [1, 4]],
  ['１', [1, 4]],
  ['5', [5]],
  ['6', []],
  ['', []],
])('reads %j as page numbers %j', (text, expectedPageNumbers) => {
  expect(findPageNumbers(text, ['', 'i', 'ii', '1', '5'], 5)).toEqual(expectedPageNumbers);
});
