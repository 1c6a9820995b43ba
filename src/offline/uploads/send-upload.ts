import type { Dependencies } from '@/device/device';
import { getErrorCode } from '@/lib/app-error';
import { calculateRetryDelayMs, waitForDelay } from '@/lib/backoff';
import { readData, type ApiClient } from '@/services/api-client';
import { BYTES_PER_MEGABYTE, CHUNK_HEADERS } from '@server/features/files/files.rules';
import { sendUploadRequest, type UploadControls } from './send-upload-request';
import type { Upload } from './upload';

const CHUNK_BYTES = 2 * BYTES_PER_MEGABYTE;

type UploadSource = Pick<Upload, 'id' | 'purpose' | 'path' | 'sizeBytes'>;

interface SendContext extends Dependencies, UploadControls {
  api: ApiClient;
  /** Receives the number of bytes that the server reports it has. */
  onOffset(offset: number): void;
}

function sendWholeFile(context: SendContext, { id, purpose, path }: UploadSource): Promise<void> {
  const url = `${context.apiUrl}/files?purpose=${purpose}&fileKey=${id}`;
  return sendUploadRequest(context.api, context, (request) =>
    context.device.uploader.uploadFile({ ...request, url, path }),
  );
}

async function sendChunks(
  { api, apiUrl, device, signal, onProgress, onOffset }: SendContext,
  { path, sizeBytes }: UploadSource,
  target: { id: string; offset: number },
): Promise<void> {
  const url = `${apiUrl}/uploads/${target.id}`;
  for (let { offset } = target; offset < sizeBytes; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
    const reportProgress = (fraction: number): void =>
      onProgress((offset + fraction * length) / sizeBytes);
    onOffset(offset);
    await sendUploadRequest(api, { signal, onProgress: reportProgress }, (request) => {
      const headers = { ...request.headers, ...CHUNK_HEADERS, 'Upload-Offset': String(offset) };
      return device.uploader.uploadChunk({ ...request, url, path, headers, offset, length });
    });
  }
}

/** The server keeps the offset under the file key, so the phone stores nothing to resume. */
async function sendResumableFile(context: SendContext, upload: UploadSource): Promise<void> {
  const { api, signal, onProgress } = context;
  const body = { fileKey: upload.id, purpose: upload.purpose, sizeBytes: upload.sizeBytes };
  let pollCount = 0;
  for (;;) {
    // Rejects after `signal` aborts, and with the error of a file that processing refused.
    const state = await readData(api.POST('/uploads', { body, signal }));
    if (state.status === 'stored') return;
    if (state.status === 'receiving') {
      await sendChunks(context, upload, state).catch((error: unknown) => {
        // Bytes of an interrupted request can arrive after the server has reported its offset.
        if (getErrorCode(error) !== 'upload_offset_mismatch') throw error;
      });
    } else {
      onProgress(1);
      await waitForDelay(calculateRetryDelayMs(pollCount), signal);
      pollCount += 1;
    }
  }
}

/** Resolves when the server has stored the file. A repeat stores no second file. */
export function sendUpload(context: SendContext, upload: UploadSource): Promise<void> {
  return (upload.sizeBytes > CHUNK_BYTES ? sendResumableFile : sendWholeFile)(context, upload);
}
