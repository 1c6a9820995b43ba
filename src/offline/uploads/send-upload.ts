import type { Dependencies } from '@/device/device';
import { createAbortTimeout } from '@/lib/abort-timeout';
import { AppError } from '@/lib/app-error';
import type { AuthHeaders } from '@/services/api-client';
import { parseResponseBody } from '@/services/api-response';
import type { Upload } from './upload';

const IDLE_TIMEOUT_MS = 120_000;

interface SendUploadOptions {
  headers: AuthHeaders;
  signal: AbortSignal;
  onProgress(sentFraction: number): void;
}

/** Sends the file once. Repeating the request with the same file key stores no second file. */
export async function sendUpload(
  { apiUrl, device }: Dependencies,
  { id, purpose, path }: Upload,
  { headers, signal, onProgress }: SendUploadOptions,
): Promise<void> {
  const timeout = createAbortTimeout(IDLE_TIMEOUT_MS, signal);

  const response = await device.uploader
    .uploadFile({
      url: `${apiUrl}/files?purpose=${purpose}&fileKey=${id}`,
      path,
      headers,
      signal: timeout.signal,
      onProgress(sentFraction) {
        timeout.restartTimeout();
        onProgress(sentFraction);
      },
    })
    .catch((error: unknown) => {
      throw new AppError('unreachable', `upload of file ${id} failed: ${String(error)}`);
    })
    .finally(timeout.cancelTimeout);
  parseResponseBody(response.status, response.body);
}
