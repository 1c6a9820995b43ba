import type { Dependencies } from '@/device/device';
import { AppError } from '@/lib/app-error';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Sends one request and reads its body within the timeout. Every failure is an `AppError`. */
export async function sendHttpRequest<Result>(
  { fetch, device }: Dependencies,
  { url, signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...init }: HttpRequest,
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  const description = `${init.method} ${url}`;
  if (!device.connectivity.getState().isOnline) {
    throw new AppError('offline', `${description} was not sent: no network connection`);
  }

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    return await readResponse(await fetch(url, { ...init, signal: controller.signal }));
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = controller.signal.aborted ? 'timeout' : 'unreachable';
    throw new AppError(code, `${description} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
