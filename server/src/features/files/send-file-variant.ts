import type { Response } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { hasErrorCode } from '../../system-errors.ts';
import type { ReadableFile } from './file-access.service.ts';
import type { FileVariant } from './files.rules.ts';
import { calculateRangeDigest } from './range-digest.ts';

export async function sendFileVariant(
  { fileStorage }: Dependencies,
  response: Response,
  file: ReadableFile,
  variant: FileVariant,
): Promise<void> {
  const contentTypes = { original: file.mime, thumbnail: 'image/webp', text: 'application/json' };
  // A compressed body has no stable byte offsets, so a variant is either ranged or compressible.
  const acceptRanges = variant !== 'text';
  const headers = {
    'Content-Type': contentTypes[variant],
    ETag: `"${file.md5}-${variant}"`,
    // A phone's HTTP cache would keep a private file after signing out or deleting the account.
    'Cache-Control': acceptRanges ? 'no-store, no-transform' : 'no-store',
    // Access depends on a bearer token, which another site's <img> cannot send.
    'Cross-Origin-Resource-Policy': 'cross-origin',
  };

  const path = fileStorage.getPaths(file.storageId)[variant];
  const digest = acceptRanges && (await calculateRangeDigest(response.req, path));
  if (digest) response.setHeader('Content-Digest', digest);

  const options = { headers, acceptRanges, dotfiles: 'allow' } as const;
  const error = await new Promise<(Error & { status?: number }) | undefined>((resolve) =>
    response.sendFile(path, options, resolve),
  );

  if (!error || hasErrorCode(error, 'ECONNABORTED', 'EPIPE')) return;
  if (hasErrorCode(error, 'ENOENT')) {
    throw new ApiError('file_not_found', `file ${file.key} has no variant ${variant}`);
  }
  if (error.status !== 412 && error.status !== 416) throw error;
  response.status(error.status).end();
}
