import type { PdfText } from '@/services/generated/api';
import { getFileKind } from '@server/features/files/files.rules';
import type { FakeDatabase, FileRow } from '../database';
import type { ReceivedRequest } from '../received-request';
import { readStoredFile } from './file-storage';

function createRangeResponse(
  bytes: Uint8Array<ArrayBuffer>,
  headers: { 'Content-Type': string; ETag: string },
  { range = '', 'if-range': expectedEtag = headers.ETag }: ReceivedRequest['headers'],
): Response {
  const [, firstByte, lastByte] = /^bytes=(\d+)-(\d*)$/.exec(range) ?? [];
  if (!firstByte || expectedEtag !== headers.ETag) {
    return new Response(bytes, { headers: { ...headers, 'Content-Length': String(bytes.length) } });
  }

  const startIndex = Number(firstByte);
  const chunk = bytes.subarray(startIndex, lastByte ? Number(lastByte) + 1 : undefined);
  if (chunk.length === 0) {
    return new Response(null, {
      status: 416,
      headers: { 'Content-Range': `bytes */${bytes.length}` },
    });
  }
  return new Response(chunk, {
    status: 206,
    headers: {
      ...headers,
      'Content-Length': String(chunk.length),
      'Content-Range': `bytes ${startIndex}-${startIndex + chunk.length - 1}/${bytes.length}`,
    },
  });
}

/** A thumbnail, and the text of a caption file, have the bytes of their original. */
export function createFileResponse(
  database: FakeDatabase,
  { id, metadata, pageTexts = [] }: FileRow,
  variant: string,
  requestHeaders: ReceivedRequest['headers'],
): Response {
  if (variant === 'text' && getFileKind(metadata.mime) === 'captions') {
    return new Response(readStoredFile(database, id), {
      headers: { 'Content-Type': 'application/json' },
    });
  }
  if (variant === 'text') return Response.json({ pages: pageTexts } satisfies PdfText);

  const headers = {
    'Content-Type': variant === 'thumbnail' ? 'image/webp' : metadata.mime,
    ETag: `"${metadata.md5}-${variant}"`,
  };
  return createRangeResponse(readStoredFile(database, id), headers, requestHeaders);
}
