import { File, UploadTask, UploadType } from 'expo-file-system';
import { expoFileSystem } from './file-system';
import { expoUploader } from './uploader';

// These run the library's JavaScript on the native module that it ships for Jest.

function uploadFile(options = {}) {
  return expoUploader.uploadFile({
    url: 'https://learn.example.edu/files',
    path: 'users/1/uploads/a.jpg',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...options,
  });
}

afterEach(() => jest.restoreAllMocks());

it('sends the file at `path` in the app’s storage', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  await uploadFile();

  expect(upload.mock.contexts[0].uri).toBe('file:///mock/document/users/1/uploads/a.jpg');
});

it.each([
  ['a multipart field', { uploadType: UploadType.MULTIPART, fieldName: 'file' }],
  ['the headers', { headers: { Authorization: 'Bearer token' } }],
  ['in a foreground session', { sessionType: 'foreground' }],
])('sends %s', async (_description, expectedOptions) => {
  const upload = jest.spyOn(File.prototype, 'upload');

  await uploadFile();

  expect(upload).toHaveBeenCalledWith(
    'https://learn.example.edu/files',
    expect.objectContaining(expectedOptions),
  );
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  jest
    .spyOn(UploadTask.prototype, 'addListener')
    .mockImplementation((_eventName, listener) => listener({ bytesSent: 250, totalBytes: 1000 }));

  await uploadFile({ onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('cancels the task when the signal aborts', async () => {
  const cancelTask = jest.spyOn(UploadTask.prototype, 'cancel');
  const controller = new AbortController();
  const result = uploadFile({ signal: controller.signal });

  controller.abort();
  await result;

  expect(cancelTask).toHaveBeenCalledTimes(1);
});

describe('uploadChunk', () => {
  async function uploadChunk() {
    const path = 'users/2/uploads/a.mp4';
    await expoFileSystem.writeFile(path, '0123456789');
    return expoUploader.uploadChunk({
      url: 'https://learn.example.edu',
      path,
      offset: 4,
      length: 3,
    });
  }

  it('sends the range as the binary body of a PATCH', async () => {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (_url, options) {
      return { ...options, content: await this.text() };
    });

    expect(await uploadChunk()).toMatchObject({
      content: '456',
      httpMethod: 'PATCH',
      uploadType: UploadType.BINARY_CONTENT,
    });
  });

  it('deletes its temporary file after a failure', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('connection lost'));

    await expect(uploadChunk()).rejects.toThrow('connection lost');

    expect(await expoFileSystem.listFileNames('users/2/uploads')).toEqual(['a.mp4']);
  });
});
