import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Request } from 'express';

/** Twice the app's largest chunk. The range is read before the response starts. */
const MAX_DIGEST_BYTES = 8 * 1024 * 1024;

/** The `Content-Digest` (RFC 9530) for an unconditional request that asks for that of one range. */
export async function calculateRangeDigest(request: Request, path: string): Promise<string | null> {
  if (!request.get('Want-Content-Digest') || request.get('If-Range')) return null;

  // Sending the file reports that it is missing.
  const stats = await stat(path).catch(() => null);
  const ranges = stats && request.range(stats.size);
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  if (!range || range.end - range.start >= MAX_DIGEST_BYTES) return null;

  const hash = createHash('sha256');
  for await (const bytes of createReadStream(path, range)) hash.update(bytes as Buffer);
  return `sha-256=:${hash.digest('base64')}:`;
}
