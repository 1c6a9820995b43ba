import { expect, it } from 'vitest';
import { getAcceptedMimeTypes, getFileErrorCode, getFileExtension } from './files.rules.ts';

it.each([
  ['work', 'image/heic', 20_971_520, null],
  ['work', 'application/pdf', 20_971_521, 'file_too_large'],
  ['work', 'video/mp4', 1, 'file_type_unsupported'],
  ['work', 'image/gif', 1, 'file_type_unsupported'],
  ['cover', 'application/pdf', 1, 'file_type_unsupported'],
  ['material', 'image/png', 20_971_521, 'file_too_large'],
  ['material', 'application/pdf', 104_857_600, null],
  ['material', 'application/pdf', 104_857_601, 'file_too_large'],
  ['material', 'video/quicktime', 1_073_741_824, null],
  ['material', 'video/mp4', 1_073_741_825, 'file_too_large'],
])('purpose %s with %s of %i bytes gives %s', (purpose, mime, sizeBytes, expectedCode) => {
  expect(getFileErrorCode(purpose, { mime, sizeBytes })).toBe(expectedCode);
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
