import pLimit from 'p-limit';
import { createWorkerPool } from '../../../media/worker-pool.ts';
import type { ImageLimits } from './export-size.rules.ts';
import { loadJpeg } from './page-image.ts';
import type { PdfPageTask } from './pdf-page-worker.ts';

const PDF_PAGE_TIMEOUT_MS = 30_000;
const PDF_WORKER_COUNT = 1;
const CONCURRENT_PHOTO_COUNT = 2;

/**
 * Prepares the JPEGs of all exports, a few at a time, which bounds their memory. Each export queues
 * one page's images at a time, and PDFs queue apart from photos, so a long one delays no short one.
 */
export interface ImageRenderer {
  renderPhoto(path: string, backdropColor: string, limits: ImageLimits): Promise<Buffer>;
  renderPdfPage(task: PdfPageTask): Promise<Buffer>;
  close(): Promise<void>;
}

export function createImageRenderer(): ImageRenderer {
  const enqueuePhoto = pLimit(CONCURRENT_PHOTO_COUNT);
  const workerUrl = new URL('pdf-page-worker', import.meta.url);
  const pool = createWorkerPool<PdfPageTask, Uint8Array>(workerUrl, PDF_WORKER_COUNT);

  return {
    renderPhoto: (path, backdropColor, limits) =>
      enqueuePhoto(loadJpeg, path, backdropColor, limits),
    async renderPdfPage(task) {
      const timeoutError = new Error(
        `rendering page ${task.pageNumber} exceeded ${PDF_PAGE_TIMEOUT_MS} ms`,
      );
      return Buffer.from(
        await pool.runTask(task, { timeoutMs: PDF_PAGE_TIMEOUT_MS, timeoutError }),
      );
    },
    close: pool.close,
  };
}
