import { randomUUID } from 'expo-crypto';
import { FileMode, UploadType, type UploadOptions } from 'expo-file-system';
import type { Uploader, UploadRequest } from '../uploader';
import { expoFileSystem, getFile } from './file-system';

function createUploadOptions({ headers, signal, onProgress }: UploadRequest): UploadOptions {
  return {
    // A background session waits for connectivity by itself, which would hide failures from the queue.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  };
}

function readRange(path: string, offset: number, length: number): Uint8Array {
  const handle = getFile(path).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const expoUploader: Uploader = {
  uploadFile: (request) =>
    getFile(request.path).upload(request.url, {
      ...createUploadOptions(request),
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
    }),

  // The native task sends only whole files, and `fetch` reports no upload progress.
  async uploadChunk({ offset, length, ...request }) {
    const chunkPath = `${request.path}.${randomUUID()}.chunk`;
    try {
      await expoFileSystem.writeFile(chunkPath, readRange(request.path, offset, length));
      return await getFile(chunkPath).upload(request.url, {
        ...createUploadOptions(request),
        uploadType: UploadType.BINARY_CONTENT,
        httpMethod: 'PATCH',
      });
    } finally {
      await expoFileSystem.deleteFile(chunkPath);
    }
  },
};
