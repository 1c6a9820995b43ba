import { randomUUID } from 'expo-crypto';
import { AppError } from '@/lib/app-error';
import { calculateShortfallBytes } from '../downloads/free-space';
import type { FileContext } from './file-context';
import { createFileName } from './share-file';

/** The server may build the whole document before it sends the first byte. */
const IDLE_TIMEOUT_MS = 60_000;

interface ResponseRequest {
  /** A GET route that generates a file, such as `/me/export`. */
  apiPath: string;
  /** Any text. It becomes the file's name. */
  title: string;
  extension: string;
  signal?: AbortSignal;
  onProgress?(receivedBytes: number): void;
}

/** Streams a response into a temporary file, which stays until the next start. */
export async function saveResponse(
  { api, device: { fileSystem }, scopes }: FileContext,
  { apiPath, title, extension, signal, onProgress }: ResponseRequest,
): Promise<{ path: string; mime: string }> {
  const path = `${scopes.temporary}/${randomUUID()}/${createFileName(title, extension)}`;
  const freeBytes = await fileSystem.getFreeBytes();
  let receivedBytes = 0;

  async function appendChunk(bytes: Uint8Array): Promise<void> {
    receivedBytes += bytes.length;
    if (calculateShortfallBytes(receivedBytes, freeBytes) > 0) {
      throw new AppError('disk_full', `receivedBytes ${receivedBytes}, freeBytes ${freeBytes}`);
    }
    await fileSystem.appendBytes(path, bytes).catch((error: unknown) => {
      throw new AppError('disk_full', `cannot append to ${path}: ${String(error)}`);
    });
    onProgress?.(receivedBytes);
  }

  try {
    const options = { signal, timeoutMs: IDLE_TIMEOUT_MS };
    return { path, mime: await api.streamBytes(apiPath, appendChunk, options) };
  } catch (error) {
    await fileSystem.deleteFile(path);
    throw error;
  }
}

/** Saves a response and opens the share sheet with it. */
export async function shareResponse(context: FileContext, request: ResponseRequest): Promise<void> {
  await context.device.sharing.shareFile(await saveResponse(context, request));
}
