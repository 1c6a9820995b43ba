import { formatBytes } from './format-bytes';

it.each([
  [0, '0\u00a0KB'],
  [1, '1\u00a0KB'],
  [999_000, '999\u00a0KB'],
  [999_001, '1\u00a0MB'],
  [8_440_000, '8.4\u00a0MB'],
  [9_960_000, '10\u00a0MB'],
  [96_400_000, '96\u00a0MB'],
  [999_600_000, '1\u00a0GB'],
  [1_200_000_000, '1.2\u00a0GB'],
  [1_000_000_000_000, '1000\u00a0GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});
