import { formatPlaybackTime } from './format-playback-time';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [662, '11:02'],
  [3909, '1:05:09'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatPlaybackTime(seconds)).toBe(expectedText);
});
