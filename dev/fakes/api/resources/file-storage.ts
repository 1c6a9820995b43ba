import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { detectMime } from '@/lib/detect-mime';
import type { StoredFile } from '@/services/generated/api';
import type { FakeDatabase, FileRow } from '../database';

export function getStoredMime(bytes: Uint8Array): string {
  return detectMime(bytes) ?? 'application/octet-stream';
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
      mime: getStoredMime(bytes),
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
