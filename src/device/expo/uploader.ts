import { UploadType } from 'expo-file-system';
import type { Uploader } from '../uploader';
import { getFile } from './file-system';

export const expoUploader: Uploader = {
  uploadFile: ({ url, path, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session waits for connectivity by itself, which would hide failures from the queue.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
