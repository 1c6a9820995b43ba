import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Dependencies } from '@/device/device';
import type { FileSystem } from '@/device/file-system';
import type { Uploader } from '@/device/uploader';

export function createFakeUploader(fetch: Dependencies['fetch'], fileSystem: FileSystem): Uploader {
  return {
    async uploadFile({ url, path, headers, signal, onProgress }) {
      const body = new FormData();
      body.set('file', new Blob([readFileSync(fileURLToPath(await fileSystem.getUri(path)))]));
      // A delayed response then shows as a half-sent file.
      onProgress(0.5);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}
