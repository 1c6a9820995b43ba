import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { Piscina } from 'piscina';
import sharp from 'sharp';

/** WebAssembly memory never shrinks, so it is released by ending idle workers. */
const WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface WorkerRequest<Task> {
  task: Task;
  /** The worker posts to it when it starts, and receives a message when the task is cancelled. */
  controlPort: MessagePort;
}

interface RunOptions {
  /** Counted from the task's start, so time in the queue is excluded. It terminates the worker. */
  timeoutMs: number;
  timeoutError: Error;
  /** Asks the worker to stop, which keeps its thread for the next task. */
  signal?: AbortSignal;
}

interface WorkerPool<Task, Result> {
  runTask(task: Task, options: RunOptions): Promise<Result>;
  close(): Promise<void>;
}

/** `moduleUrl` has no extension, which is `.ts` in development and `.js` in a build. */
export function createWorkerPool<Task, Result>(
  moduleUrl: URL,
  maxWorkerCount: number,
): WorkerPool<Task, Result> {
  // One core for each operation. sharp also has to be loaded by the main thread before any worker.
  sharp.concurrency(1);
  // No operation is repeated, so its cache would only retain images.
  sharp.cache(false);
  const pool = new Piscina<WorkerRequest<Task>, Result>({
    filename: moduleUrl.href + extname(import.meta.url),
    minThreads: 0,
    maxThreads: Math.max(1, Math.min(availableParallelism() - 1, maxWorkerCount)),
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  return {
    async runTask(task, { timeoutMs, timeoutError, signal }) {
      signal?.throwIfAborted();
      const timeout = new AbortController();
      const { port1: poolPort, port2: controlPort } = new MessageChannel();
      let timer: NodeJS.Timeout | undefined;
      poolPort.once('message', () => {
        timer = setTimeout(() => timeout.abort(), timeoutMs);
      });
      signal?.addEventListener('abort', () => poolPort.postMessage('cancelled'));
      try {
        return await pool.run(
          { task, controlPort },
          { signal: timeout.signal, transferList: [controlPort] },
        );
      } catch (error) {
        throw timeout.signal.aborted ? timeoutError : error;
      } finally {
        poolPort.removeAllListeners().close();
        clearTimeout(timer);
      }
    },
    close: () => pool.destroy(),
  };
}
