import { hash, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { detectMime } from '@/offline/uploads/detect-mime';
import type { StoredFile } from '@/services/generated/api';
import type { FakeDatabase, FileRow } from '../database';

/** `bytes` are stored as they are and never decoded, so only `values` gives dimensions. */
export function storeFile(
  database: FakeDatabase,
  bytes: Uint8Array,
  {
    fileKey = randomUUID(),
    pageTexts,
    ...values
  }: Partial<StoredFile> & Pick<FileRow, 'pageTexts'>,
): StoredFile {
  writeFileSync(path.join(database.mediaDirectory, fileKey), bytes);
  const metadata = {
    fileKey,
    sizeBytes: bytes.length,
    mime: detectMime(bytes) ?? 'application/octet-stream',
    md5: hash('md5', bytes),
    width: null,
    height: null,
    pageCount: null,
    durationSeconds: null,
    thumbhash: null,
    ...values,
  };
  return database.files.insertRow({ id: fileKey, metadata, pageTexts }).metadata;
}

export function readStoredFile(database: FakeDatabase, fileKey: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(path.join(database.mediaDirectory, fileKey)));
}
