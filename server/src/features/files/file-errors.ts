import { ApiError } from '../../http/api-error.ts';
import {
  BYTES_PER_MEGABYTE,
  getAcceptedMimeTypes,
  getFileKind,
  getMaxFileBytes,
  SRT_MIME,
  type FileKind,
  type FilePurpose,
} from './files.rules.ts';

export function createFileNotFoundError(fileKey: string): ApiError {
  return new ApiError('file_not_found', `file ${fileKey} does not exist`);
}

export function createFileTypeError(purpose: FilePurpose, mime: string): ApiError {
  const acceptedTypes = getAcceptedMimeTypes(purpose).join(', ');
  return new ApiError(
    'file_type_unsupported',
    `file type is ${mime}, purpose ${purpose} accepts ${acceptedTypes}`,
  );
}

export function createFileTooLargeError(maxBytes: number): ApiError {
  return new ApiError(
    'file_too_large',
    `file exceeds the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB`,
  );
}

/** Returns the kind and size limit of a file, or throws when `purpose` does not accept it. */
export function requireAcceptedType(
  purpose: FilePurpose,
  detectedMime = 'unknown',
): { kind: FileKind; maxBytes: number } {
  // SRT has no signature, and UTF-16 text is detected as MPEG audio, so the parser decides.
  const mime = purpose === 'captions' ? SRT_MIME : detectedMime;
  const kind = getFileKind(mime);
  const maxBytes = getMaxFileBytes(purpose, mime);
  if (!kind || !maxBytes) throw createFileTypeError(purpose, mime);
  return { kind, maxBytes };
}
