import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { ApiError } from '../http/api-error.ts';
import type { ErrorCode } from '../http/error.rules.ts';
import type { MediaTask, ProcessedMedia } from './media-task.ts';
import { processCaptions } from './process-captions.ts';
import { processImage } from './process-image.ts';
import { processPdf } from './process-pdf.ts';
import { processVideo } from './process-video.ts';
import { convertDiskFullError, isSystemError } from '../system-errors.ts';
import type { WorkerRequest } from './worker-pool.ts';

/** A refusal is a value, because a thrown error loses its class and code between threads. */
export type WorkerResponse = ProcessedMedia | { errorCode: ErrorCode; message: string };

const PROCESSORS_BY_KIND = {
  image: processImage,
  pdf: processPdf,
  video: processVideo,
  captions: processCaptions,
};

async function calculateChecksum(path: string): Promise<{ sizeBytes: number; md5: string }> {
  const hash = createHash('md5');
  const stream = createReadStream(path);
  for await (const chunk of stream) hash.update(chunk);
  return { sizeBytes: stream.bytesRead, md5: hash.digest('hex') };
}

export default async function runTask({
  task,
  controlPort,
}: WorkerRequest<MediaTask>): Promise<WorkerResponse> {
  controlPort.postMessage('started');
  try {
    const properties = await PROCESSORS_BY_KIND[task.kind](task);
    return { ...properties, ...(await calculateChecksum(task.paths.original)) };
  } catch (cause) {
    const error = convertDiskFullError(cause);
    if (error instanceof ApiError) return { errorCode: error.code, message: error.message };
    if (isSystemError(error)) throw error;
    return { errorCode: 'file_corrupt', message: `${task.kind} cannot be decoded: ${error}` };
  }
}
