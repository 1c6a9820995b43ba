import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { expoPickers } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };

afterEach(() => jest.restoreAllMocks());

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

describe('a document on Android', () => {
  const original = new File(Paths.document, 'original.pdf');

  async function pickDocument() {
    jest.replaceProperty(Platform, 'OS', 'android');
    original.write('%PDF-1.7');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: original.uri, name: 'Brief.pdf' }] });
    return (await expoPickers.pickDocuments({ mimeTypes: ['*/*'], isMultiple: false }))[0];
  }

  it('is copied to the cache by the asynchronous call', async () => {
    const { uri } = await pickDocument();
    original.delete();

    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
    expect(await new File(uri).text()).toBe('%PDF-1.7');
  });

  it('keeps its own URI when the copy fails', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('ENOSPC'));

    expect((await pickDocument()).uri).toBe(original.uri);
  });
});

it.each([
  ['a photo taken since the camera opened', 'jpeg', 2000, true],
  ['an earlier photo', 'jpeg', 999, false],
  ['the empty file of a cancelled camera', '', 2000, false],
])('searches the cache, which holds %s', async (_description, content, modifiedAt, isFound) => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  directory.create({ idempotent: true });
  new File(directory, 'a.jpg').write(content);
  jest.spyOn(File.prototype, 'lastModified', 'get').mockReturnValue(modifiedAt);

  const photo = await expoPickers.findCameraPhoto(1000);

  expect(photo?.uri).toBe(isFound ? new File(directory, 'a.jpg').uri : undefined);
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
