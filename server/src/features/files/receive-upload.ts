import { writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { Request, Response } from 'express';
import { fileTypeFromBuffer } from 'file-type';
import { createFileTooLargeError, requireAcceptedType } from './file-errors.ts';
import { getMaxUploadBytes, type FileKind, type FilePurpose } from './files.rules.ts';
import { readFileField } from './multipart.ts';

const TYPE_DETECTION_BYTES = 4100;
/** Content-Length also counts the multipart boundaries, part headers and other fields. */
const MAX_FORM_OVERHEAD_BYTES = 32 * 1024;

function assertContentLength(request: Request, maxBytes: number): void {
  if (Number(request.get('Content-Length')) > maxBytes + MAX_FORM_OVERHEAD_BYTES) {
    throw createFileTooLargeError(maxBytes);
  }
}

/** An upper bound of the file's size, from the headers. A chunked request can have any size. */
export function getDeclaredBytes(request: Request, purpose: FilePurpose): number {
  const maxBytes = getMaxUploadBytes(purpose);
  assertContentLength(request, maxBytes);
  return Number(request.get('Content-Length') ?? maxBytes);
}

async function readFileHeader(stream: Readable): Promise<Buffer> {
  let header = Buffer.alloc(0);
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    header = Buffer.concat([header, chunk]);
    if (header.length >= TYPE_DETECTION_BYTES) break;
  }
  return header;
}

async function* limitContentSize(
  header: Buffer,
  remainder: Readable,
  maxBytes: number,
): AsyncGenerator<Buffer> {
  let sizeBytes = header.length;
  yield header;
  for await (const chunk of remainder) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes) throw createFileTooLargeError(maxBytes);
    yield chunk;
  }
}

/** Streams the request's file to `path`, and refuses it as soon as its type or size is known. */
export async function receiveUpload(
  request: Request,
  response: Response,
  purpose: FilePurpose,
  path: string,
): Promise<FileKind> {
  const receivedKind = await readFileField(request, response, async (stream) => {
    const header = await readFileHeader(stream);
    const mime = (await fileTypeFromBuffer(header))?.mime;
    const { kind, maxBytes } = requireAcceptedType(purpose, mime);
    assertContentLength(request, maxBytes);

    await writeFile(path, limitContentSize(header, stream, maxBytes));
    return kind;
  });
  // The socket is idle during processing, which has its own timeout.
  request.setTimeout(0);
  return receivedKind;
}
