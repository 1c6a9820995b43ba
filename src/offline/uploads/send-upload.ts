import type { Dependencies } from '@/device/device';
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
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();

  const response = await device.uploader
    .uploadFile({
      url: `${apiUrl}/files?purpose=${purpose}&fileKey=${id}`,
      path,
      headers,
      signal: controller.signal,
      onProgress(sentFraction) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
        onProgress(sentFraction);
      },
    })
    .catch((error: unknown) => {
      throw new AppError('unreachable', `upload of file ${id} failed: ${String(error)}`);
    })
    .finally(() => clearTimeout(idleTimer));
  parseResponseBody(response.status, response.body);
}
