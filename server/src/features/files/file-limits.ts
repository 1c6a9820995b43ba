import { ApiError } from '../../http/api-error.ts';
import {
  BYTES_PER_MEGABYTE,
  getAcceptedMimeTypes,
  getMaxFileBytes,
  type FilePurpose,
} from './files.rules.ts';

/** Returns the size limit of `mime`, or throws 415 when `purpose` does not accept that type. */
export function requireMaxFileBytes(purpose: FilePurpose, mime: string): number {
  const maxBytes = getMaxFileBytes(purpose, mime);
  if (maxBytes !== undefined) return maxBytes;
  const acceptedTypes = getAcceptedMimeTypes(purpose).join(', ');
  throw new ApiError(
    'file_type_unsupported',
    `file has type ${mime}, purpose ${purpose} accepts ${acceptedTypes}`,
  );
}

export function createFileTooLargeError(maxBytes: number): ApiError {
  return new ApiError(
    'file_too_large',
    `file exceeds the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB`,
  );
}
