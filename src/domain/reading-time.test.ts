import { estimateReadingMinutes } from './reading-time';

it.each([
  [0, 1],
  [180, 1],
  [900, 5],
])('estimates %i words as %i min', (wordCount, expectedMinutes) => {
  expect(estimateReadingMinutes('seam\n\n'.repeat(wordCount))).toBe(expectedMinutes);
});

it.each(['| seam |\n', '- [ ] seam\n'])('does not count the markup of %j', (line) => {
  expect(estimateReadingMinutes(line.repeat(360))).toBe(2);
});
