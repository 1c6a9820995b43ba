import { parsePageNumber } from './page-labels';

it.each([
  [' II ', 3],
  ['1', 4],
  ['１', 4],
  ['5', 5],
  ['6', undefined],
  ['', undefined],
])('parses %j as page number %s', (text, expectedPageNumber) => {
  expect(parsePageNumber(text, ['', 'i', 'ii', '1', '2'], 5)).toBe(expectedPageNumber);
});
