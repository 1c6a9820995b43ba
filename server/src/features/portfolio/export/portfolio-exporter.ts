import { createWorkerPool } from '../../../media/worker-pool.ts';
import type { ExportTask } from './export-content.ts';

const TIMEOUT_MS = 120_000;
/** Exports have their own pool, so that a long one delays no upload. */
const MAX_WORKER_COUNT = 2;

export interface PortfolioExporter {
  writePdf(task: ExportTask, signal: AbortSignal): Promise<void>;
  close(): Promise<void>;
}

export function createPortfolioExporter(): PortfolioExporter {
  const workerUrl = new URL('export-worker', import.meta.url);
  const pool = createWorkerPool<ExportTask, undefined>(workerUrl, MAX_WORKER_COUNT);

  return {
    writePdf(task, signal) {
      const timeoutError = new Error(`portfolio export exceeded ${TIMEOUT_MS} ms`);
      return pool.runTask(task, { timeoutMs: TIMEOUT_MS, timeoutError, signal });
    },
    close: pool.close,
  };
}
