import type { FileRow } from '../../db/schema/files.ts';
import { getFileExtension } from '../files/files.rules.ts';

export interface ExportedFile extends Pick<FileRow, 'storageId' | 'createdAt'> {
  /** The path inside the archive. */
  path: string;
}

export function createExportedFile(
  { storageId, createdAt, mime }: FileRow,
  name: string,
): ExportedFile {
  return { storageId, createdAt, path: `${name}.${getFileExtension(mime)}` };
}
