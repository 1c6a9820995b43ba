import { splitIntoBatches } from './sync-lessons';

it.each([
  ['at most 30 lessons', Array(31).fill(10), [30, 1]],
  ['at most 40,000 words', [25_000, 15_000, 1], [2, 1]],
  ['a longer lesson alone', [1, 50_000, 1], [1, 1, 1]],
])('puts %s in a batch', (_description, wordCounts, expectedSizes) => {
  const batches = splitIntoBatches(wordCounts.map((wordCount, id) => ({ id, wordCount })));

  expect(batches.map((ids) => ids.length)).toEqual(expectedSizes);
});
