import type { FileKind } from '../features/files/files.rules.ts';
import { ApiError } from '../http/api-error.ts';
import type { MediaTask, ProcessedMedia } from './media-task.ts';
import type { WorkerResponse } from './media-worker.ts';
import { createWorkerPool } from './worker-pool.ts';

const TIMEOUT_MS_BY_KIND: Record<FileKind, number> = {
  image: 60_000,
  pdf: 90_000,
  video: 300_000,
  captions: 60_000,
};
/** sharp occupies one of libuv's 4 threads for each worker. Downloads and gzip need the others. */
const MAX_WORKER_COUNT = 2;

export interface MediaProcessor {
  processMedia(task: MediaTask): Promise<ProcessedMedia>;
  close(): Promise<void>;
}

export function createMediaProcessor(timeoutMsByKind = TIMEOUT_MS_BY_KIND): MediaProcessor {
  const workerUrl = new URL('media-worker', import.meta.url);
  const pool = createWorkerPool<MediaTask, WorkerResponse>(workerUrl, MAX_WORKER_COUNT);

  return {
    async processMedia(task) {
      const timeoutMs = timeoutMsByKind[task.kind];
      const timeoutError = new ApiError(
        'file_corrupt',
        `${task.kind} processing exceeded ${timeoutMs} ms`,
      );
      const response = await pool.runTask(task, { timeoutMs, timeoutError });
      if ('errorCode' in response) throw new ApiError(response.errorCode, response.message);
      return response;
    },
    close: pool.close,
  };
}
