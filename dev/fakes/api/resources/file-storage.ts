import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { StoredFile } from '@/services/generated/api';
import type { FakeDatabase, FileRow } from '../database';

const MIME_SIGNATURES: [RegExp, string][] = [
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^%PDF/, 'application/pdf'],
  [/^[^]{4}ftyphei/, 'image/heic'],
  [/^[^]{4}ftyp/, 'video/mp4'],
];

export function detectMime(bytes: Uint8Array): string {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  const [, mime] = MIME_SIGNATURES.find(([signature]) => signature.test(header)) ?? [];
  return mime ?? 'application/octet-stream';
}

/** The bytes are stored as they are and never decoded, so only `metadata` gives dimensions. */
export function storeFile(
  database: FakeDatabase,
  bytes: Uint8Array,
  { metadata, ...row }: Omit<FileRow, 'metadata'> & { metadata?: Partial<StoredFile> },
): FileRow {
  writeFileSync(path.join(database.mediaDirectory, row.id), bytes);
  return database.files.insertRow({
    ...row,
    metadata: {
      fileKey: row.id,
      sizeBytes: bytes.length,
      mime: detectMime(bytes),
      md5: createHash('md5').update(bytes).digest('hex'),
      width: null,
      height: null,
      pageCount: null,
      durationSeconds: null,
      thumbhash: null,
      ...metadata,
    },
  });
}

export function readStoredFile(database: FakeDatabase, fileKey: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(path.join(database.mediaDirectory, fileKey)));
}

export function deleteStoredFile(database: FakeDatabase, fileKey: string): void {
  database.files.deleteRows({ id: fileKey });
  rmSync(path.join(database.mediaDirectory, fileKey));
}
