import { canHaveAlpha, detectMime } from './detect-mime';

it.each([
  ['\x89PNG....IHDR..IDAT..acTL', 'image/png', true],
  ['\x89PNG....IHDR..acTL..IDAT', 'image/apng', true],
  ['GIF89a', 'image/gif', true],
  ['RIFF....WEBPVP8 ', 'image/webp', false],
  ['RIFF....WEBPVP8L', 'image/webp', true],
  ['RIFF....WEBPVP8X..ICCP..VP8 ', 'image/webp', false],
  ['RIFF....WEBPVP8X..ALPH..VP8 ', 'image/webp', true],
  ['....ftypavif', 'image/avif', false],
  ['....ftypavif..urn:mpeg:mpegB:cicp:systems:auxiliary:alpha', 'image/avif', true],
  ['....ftypheic', 'image/heic', false],
])('reads the header %j as %s with alpha %s', (header, expectedMime, expectedAlpha) => {
  const bytes = Buffer.from(header, 'latin1');

  expect(detectMime(bytes)).toBe(expectedMime);
  expect(canHaveAlpha(expectedMime, bytes)).toBe(expectedAlpha);
});
