import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { expoPickers } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };

it.each([
  ['both media types', { mediaTypes: ['images', 'videos'] }],
  ['original images', { quality: 1, preferredAssetRepresentationMode: 'current' }],
  ['H.264 video', { videoExportPreset: VideoExportPreset.H264_1920x1080 }],
  ['the order of selection', { orderedSelection: true }],
])('requests %s from the gallery', async (_description, expectedOptions) => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  await expoPickers.pickMedia({ kinds: ['image', 'video'], isMultiple: true });

  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject(expectedOptions);
});

it('converts a video’s duration to seconds', async () => {
  const asset = {
    uri: 'file:///a.mp4',
    fileName: 'Cowl.mp4',
    mimeType: 'video/mp4',
    duration: 4500,
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await expoPickers.pickMedia({ kinds: ['video'], isMultiple: false })).toEqual([
    { uri: 'file:///a.mp4', name: 'Cowl.mp4', mime: 'video/mp4', durationSeconds: 4.5 },
  ]);
});

it('returns a document with its name', async () => {
  const asset = { uri: 'file:///a.pdf', name: 'Brief.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(
    await expoPickers.pickDocuments({ mimeTypes: ['application/pdf'], isMultiple: false }),
  ).toEqual([
    { uri: 'file:///a.pdf', name: 'Brief.pdf', mime: 'application/pdf', durationSeconds: null },
  ]);
});

it('returns no file when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await expoPickers.takePhoto()).toEqual([]);
});

it.each([
  [null, 0],
  [{ code: 'ERR_FAILED', message: 'failed' }, 0],
  [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, 1],
])('recovers the pending result %j as %i files', async (result, expectedCount) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPickers.recoverFiles()).toHaveLength(expectedCount);
});

it('reads the size and header of a file', async () => {
  const file = new File(Paths.cache, 'brief.pdf');
  file.write('%PDF-1.7');

  const { sizeBytes, header } = await expoPickers.inspectFile(file.uri, 4);

  expect([sizeBytes, String.fromCharCode(...header)]).toEqual([8, '%PDF']);
});

it.each([
  ['file:///cache/a.jpg', 1],
  ['content://media/external/images/1', 0],
])('deletes only its own copy, given %s', async (uri, expectedCount) => {
  jest.spyOn(File.prototype, 'exists', 'get').mockReturnValue(true);
  const deleteFile = jest.spyOn(File.prototype, 'delete').mockClear().mockImplementation();

  await expoPickers.deleteFile(uri);

  expect(deleteFile).toHaveBeenCalledTimes(expectedCount);
});
