import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Dependencies } from '@/device/device';
import type { FileSystem } from '@/device/file-system';
import type { Uploader, UploadRequest, UploadResponse } from '@/device/uploader';

export function createFakeUploader(fetch: Dependencies['fetch'], fileSystem: FileSystem): Uploader {
  const readFile = async (path: string): Promise<Buffer<ArrayBuffer>> =>
    readFileSync(fileURLToPath(await fileSystem.getUri(path)));

  async function sendBody(
    method: string,
    body: FormData | Blob,
    { url, headers, signal, onProgress }: UploadRequest,
  ): Promise<UploadResponse> {
    // A delayed response then shows as a half-sent body.
    onProgress(0.5);
    const response = await fetch(url, { method, headers, body, signal });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }

  return {
    async uploadFile(request) {
      const form = new FormData();
      form.set('file', new Blob([await readFile(request.path)]));
      return sendBody('POST', form, request);
    },
    async uploadChunk({ offset, length, ...request }) {
      const bytes = (await readFile(request.path)).subarray(offset, offset + length);
      return sendBody('PATCH', new Blob([bytes]), request);
    },
  };
}
