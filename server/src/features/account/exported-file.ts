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

/** A directory name holds 255 bytes, and a character takes up to 4. */
const MAX_DIRECTORY_TITLE_LENGTH = 60;

export function formatOrdinal(index: number): string {
  return String(index + 1).padStart(2, '0');
}

/** Letters and digits are valid on every file system, and the ordinal makes the name unique. */
export function createDirectoryName(index: number, title: string): string {
  const characters = Array.from(title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim());
  return `${formatOrdinal(index)} ${characters.slice(0, MAX_DIRECTORY_TITLE_LENGTH).join('')}`.trim();
}
