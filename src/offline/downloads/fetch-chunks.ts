import { clamp } from 'es-toolkit/math/clamp';
import type { FileSystem } from '@/device/file-system';
import { AppError } from '@/lib/app-error';
import type { ApiClient } from '@/services/api-client';
import { DIGEST_REQUEST_HEADERS, isVerifiedInChunks, matchesContentDigest } from './chunk-digest';
import type { RemoteFile } from './download';
import { calculateShortfallBytes } from './free-space';

// Every attempt starts with the smallest chunk, which meets the timeout at 1.1 KB/s.
const MIN_CHUNK_BYTES = 64 * 1024;
const MAX_CHUNK_BYTES = 4 * 1024 * 1024;
const MAX_GROWTH_FACTOR = 4;
const TARGET_CHUNK_DURATION_MS = 3000;
const CHUNK_TIMEOUT_MS = 60_000;

interface FetchChunksOptions {
  api: ApiClient;
  fileSystem: FileSystem;
  file: RemoteFile;
  partialPath: string;
  signal: AbortSignal;
  onChunk(receivedBytes: number): void;
}

function calculateNextChunkBytes(chunkBytes: number, durationMs: number): number {
  const factor = Math.min(MAX_GROWTH_FACTOR, TARGET_CHUNK_DURATION_MS / Math.max(durationMs, 1));
  return clamp(Math.round(chunkBytes * factor), MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
}

async function requireFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (calculateShortfallBytes(requiredBytes, freeBytes) > 0) {
    throw new AppError('disk_full', `requiredBytes ${requiredBytes}, freeBytes ${freeBytes}`);
  }
}

async function fetchRange(
  { api, file, signal }: FetchChunksOptions,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const range = `bytes=${offset}-${offset + length - 1}`;
  const needsDigest = isVerifiedInChunks(file);
  const { status, headers, bytes } = await api.fetchBytes(`/files/${file.fileKey}`, {
    headers: { Range: range, ...(needsDigest && DIGEST_REQUEST_HEADERS) },
    signal,
    timeoutMs: CHUNK_TIMEOUT_MS,
  });
  if (bytes.length !== length) {
    throw new AppError(
      'unexpected_response',
      `expected ${length} bytes of file ${file.fileKey}, received ${bytes.length} with status ${status}`,
    );
  }
  if (needsDigest && !(await matchesContentDigest(bytes, headers))) {
    throw new AppError(
      'unexpected_response',
      `${range} of file ${file.fileKey} does not match its Content-Digest`,
    );
  }
  return bytes;
}

/** Appends the bytes of `file` that `partialPath` lacks, in chunks sized to the link's speed. */
export async function fetchChunks(options: FetchChunksOptions): Promise<void> {
  const { fileSystem, file, partialPath, onChunk } = options;
  let offset = (await fileSystem.getFileSize(partialPath)) ?? 0;
  let chunkBytes = MIN_CHUNK_BYTES;

  while (offset < file.sizeBytes) {
    const remainingBytes = file.sizeBytes - offset;
    await requireFreeSpace(fileSystem, remainingBytes);

    const startTime = Date.now();
    const bytes = await fetchRange(options, offset, Math.min(chunkBytes, remainingBytes));
    chunkBytes = calculateNextChunkBytes(chunkBytes, Date.now() - startTime);

    await fileSystem.appendBytes(partialPath, bytes).catch(async (error: unknown) => {
      // The platforms' write errors have no common code for a full disk.
      await requireFreeSpace(fileSystem, remainingBytes);
      throw error;
    });
    offset += bytes.length;
    onChunk(offset);
  }
}
