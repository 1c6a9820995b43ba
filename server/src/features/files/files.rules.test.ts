import { expect, it } from 'vitest';
import { getAcceptedMimeTypes, getFileExtension, getMaxFileBytes } from './files.rules.ts';

it.each([
  ['work', 'image/heic', 20_971_520],
  ['work', 'application/pdf', 20_971_520],
  ['material', 'image/png', 20_971_520],
  ['material', 'application/pdf', 104_857_600],
  ['material', 'video/quicktime', 1_073_741_824],
  ['material', 'video/mp4', 1_073_741_824],
])('limits purpose %s with %s to %i bytes', (purpose, mime, expectedBytes) => {
  expect(getMaxFileBytes(purpose, mime)).toBe(expectedBytes);
});

it.each([
  ['work', 'video/mp4'],
  ['work', 'image/gif'],
  ['cover', 'application/pdf'],
])('does not accept purpose %s with %s', (purpose, mime) => {
  expect(getMaxFileBytes(purpose, mime)).toBeUndefined();
});

it('accepts only images as a profile photo', () => {
  expect(getAcceptedMimeTypes('photo')).toEqual([
    'image/jpeg',
    'image/png',
    'image/heic',
    'image/heif',
  ]);
});

it.each([
  ['image/jpeg', 'jpg'],
  ['video/quicktime', 'mov'],
  ['text/html', 'bin'],
])('gives %s the extension %s', (mime, expectedExtension) => {
  expect(getFileExtension(mime)).toBe(expectedExtension);
});
