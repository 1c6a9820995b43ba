import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { MessageChannel } from 'node:worker_threads';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import type { FileKind } from '../features/files/files.rules.ts';
import { ApiError } from '../http/api-error.ts';
import type { MediaTask, ProcessedMedia } from './media-task.ts';
import type { WorkerRequest, WorkerResponse } from './media-worker.ts';

const TIMEOUT_MS_BY_KIND: Record<FileKind, number> = {
  image: 60_000,
  pdf: 90_000,
  video: 300_000,
};
/** sharp occupies one of libuv's 4 threads for each worker, and downloads need the last one. */
const MAX_WORKER_COUNT = 3;
/** WebAssembly memory never shrinks, so it is released by ending idle workers. */
const WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface MediaProcessor {
  processMedia(task: MediaTask): Promise<ProcessedMedia>;
  close(): Promise<void>;
}

export function createMediaProcessor(timeoutMsByKind = TIMEOUT_MS_BY_KIND): MediaProcessor {
  // One core for each worker. sharp also has to be loaded by the main thread before any worker.
  sharp.concurrency(1);
  const pool = new Piscina<WorkerRequest, WorkerResponse>({
    filename: new URL(`media-worker${extname(import.meta.url)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(1, Math.min(availableParallelism() - 1, MAX_WORKER_COUNT)),
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  async function runWithTimeout(task: MediaTask): Promise<WorkerResponse> {
    const timeoutMs = timeoutMsByKind[task.kind];
    const controller = new AbortController();
    const { port1: startListener, port2: startPort } = new MessageChannel();
    let timer: NodeJS.Timeout | undefined;
    // The worker reports its start, so that time in the queue does not count against the file.
    startListener.once('message', () => {
      timer = setTimeout(() => controller.abort(), timeoutMs);
    });
    try {
      const options = { signal: controller.signal, transferList: [startPort] };
      return await pool.run({ task, startPort }, options);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
      throw new ApiError('file_corrupt', `${task.kind} processing exceeded ${timeoutMs} ms`);
    } finally {
      startListener.removeAllListeners().close();
      clearTimeout(timer);
    }
  }

  return {
    async processMedia(task) {
      const response = await runWithTimeout(task);
      if ('errorCode' in response) throw new ApiError(response.errorCode, response.message);
      return response;
    },
    close: () => pool.destroy(),
  };
}
