import { ApiError } from './http/api-error.ts';

/** True for a failed system call, which is a fault of the server and not of the uploaded file. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Returns a 503 for a full disk, and any other error unchanged. */
export function convertDiskFullError(error: unknown): unknown {
  // An error from a worker thread has lost its `code`, with which the message also starts.
  const hasDiskFullMessage = error instanceof Error && error.message.startsWith('ENOSPC:');
  if (!hasDiskFullMessage && !hasErrorCode(error, 'ENOSPC', 'EDQUOT')) return error;
  return new ApiError('storage_full', 'MEDIA_DIRECTORY has no free space');
}
