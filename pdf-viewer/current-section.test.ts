import { findSectionIndex } from './current-section';

const SECTIONS = [
  [9, 0],
  [2, 0.1],
  [4, 0.5],
  [4, 0.6],
].map(([pageNumber, offset]) => ({ location: { pageNumber, offset } }));

it.each([
  ['before the first heading', 1, 0, -1],
  ['at the top of a page that opens with a heading', 2, 0, 1],
  ['above a heading in the middle of the page', 4, 0, 1],
  ['exactly at the heading of a short section', 4, 0.5, 2],
  ['on a later page', 5, 0, 3],
  ['in a section whose bookmark is out of order', 10, 0, 0],
])('finds the section %s', (_description, pageNumber, offset, expectedIndex) => {
  expect(findSectionIndex(SECTIONS, { pageNumber, offset })).toBe(expectedIndex);
});
