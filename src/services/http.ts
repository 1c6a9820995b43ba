import type { Dependencies } from '@/device/device';
import { createAbortTimeout } from '@/lib/abort-timeout';
import { AppError } from '@/lib/app-error';
import { concatenateBytes } from '@/lib/concatenate-bytes';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('request was aborted'));
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

/**
 * Sends one request and reads its body within the timeout, which `readResponse` can restart as data
 * arrives. Every failure is an `AppError`.
 */
export async function sendHttpRequest<Result>(
  { fetch, device: { connectivity } }: Dependencies,
  { url, signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...init }: HttpRequest,
  readResponse: (response: Response, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const wasOffline = !connectivity.getState().isOnline;
  const timeout = createAbortTimeout(timeoutMs, signal);
  try {
    const resultPromise = fetch(url, { ...init, signal: timeout.signal }).then((response) =>
      readResponse(response, timeout.restartTimeout),
    );
    // On iOS, a body stream whose connection failed before its first read ignores the signal.
    const result = await rejectOnAbort(resultPromise, timeout.signal);
    // NetInfo misses changes while the app is in the background, so its `none` can be stale.
    if (wasOffline && !connectivity.getState().isOnline) connectivity.setState({ isOnline: true });
    return result;
  } catch (error) {
    if (error instanceof AppError) throw error;
    const message = `${init.method} ${url} failed: ${String(error)}`;
    if (wasOffline) throw new AppError('offline', message);
    throw new AppError(timeout.signal.aborted ? 'timeout' : 'unreachable', message);
  } finally {
    timeout.cancelTimeout();
  }
}

/** Passes each chunk of the body to `onChunk`. Expo's `fetch` streams it, as a browser's does. */
export async function readBodyChunks(
  response: Response,
  onChunk: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  if (!response.body) throw new AppError('unexpected_response', 'response has no body');
  const reader = response.body.getReader();
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      await onChunk(chunk.value);
    }
  } catch (error) {
    await reader.cancel();
    throw error;
  }
}

/** Unlike `response.text()`, calls `onProgress` each time that bytes arrive. */
export async function readBodyText(response: Response, onProgress: () => void): Promise<string> {
  if (!response.body) return '';
  const chunks: Uint8Array[] = [];
  await readBodyChunks(response, async (bytes) => {
    chunks.push(bytes);
    onProgress();
  });
  return new TextDecoder().decode(concatenateBytes(chunks));
}
