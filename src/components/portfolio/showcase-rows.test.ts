import { calculateFrameRatio, groupIntoRows } from './showcase-rows';

const PORTRAIT = { width: 1920, height: 2560 };
const LANDSCAPE = { width: 2560, height: 1920 };

it.each([
  ['no items', [], []],
  ['portraits', Array(6).fill(PORTRAIT), [1, 2, 1, 2]],
  ['an unpaired last item', [PORTRAIT, PORTRAIT], [1, 1]],
  ['a landscape item', [PORTRAIT, PORTRAIT, LANDSCAPE, PORTRAIT, PORTRAIT], [1, 1, 1, 2]],
])('groups %s into rows in order', (_name, sizes, expectedLengths) => {
  const items = sizes.map((size, id) => ({ id, ...size }));

  const rows = groupIntoRows(items);

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
  expect(rows.flat()).toEqual(items);
});

it.each([
  [1920, 2560, 0.75],
  [100, 2560, 0.5],
  [2560, 100, 4],
])('gives a %d × %d item a frame ratio of %d', (width, height, expectedRatio) => {
  expect(calculateFrameRatio({ width, height })).toBe(expectedRatio);
});
