import { formatBytes } from './format-bytes';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [8_440_000, '8.4 MB'],
  [9_960_000, '10 MB'],
  [96_400_000, '96 MB'],
  [999_600_000, '1 GB'],
  [1_200_000_000, '1.2 GB'],
  [1_000_000_000_000, '1000 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});
