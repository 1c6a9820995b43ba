import type { UploadRequest, UploadResponse } from '@/device/uploader';
import { createAbortTimeout } from '@/lib/abort-timeout';
import { AppError } from '@/lib/app-error';
import type { ApiClient } from '@/services/api-client';
import { parseResponseBody } from '@/services/api-response';

const IDLE_TIMEOUT_MS = 120_000;

export type UploadControls = Pick<UploadRequest, 'signal' | 'onProgress'>;

/** Runs one request of the uploader, with an access token and an idle timeout. */
export function sendUploadRequest(
  api: ApiClient,
  { signal, onProgress }: UploadControls,
  sendBody: (request: Omit<UploadRequest, 'url' | 'path'>) => Promise<UploadResponse>,
): Promise<void> {
  return api.runAuthorized(async (headers) => {
    const timeout = createAbortTimeout(IDLE_TIMEOUT_MS, signal);
    const response = await sendBody({
      headers,
      signal: timeout.signal,
      onProgress(sentFraction) {
        timeout.restartTimeout();
        onProgress(sentFraction);
      },
    })
      .catch((error: unknown) => {
        throw new AppError('unreachable', `upload request failed: ${String(error)}`);
      })
      .finally(timeout.cancelTimeout);
    parseResponseBody(response.status, response.body);
  });
}
