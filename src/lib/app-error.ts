import type { FieldValues } from '@server/http/conflict.rules';
import type { ErrorCode, FieldErrors } from '@server/http/error.rules';

const TRANSIENT_CODES = [
  'offline',
  'unreachable',
  'timeout',
  'unexpected_response',
  'unauthenticated',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  'storage_full',
] as const;

/** The server's error codes, and those of failures that the phone detects itself. */
export type AppErrorCode =
  ErrorCode | (typeof TRANSIENT_CODES)[number] | 'session_ended' | 'disk_full' | 'unknown';

/** An error whose `code` selects the text that the user sees. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly fieldErrors: FieldErrors;
  /** The server's record, with code `edit_conflict`. */
  readonly currentRecord?: FieldValues;

  constructor(
    code: AppErrorCode,
    message: string,
    fieldErrors: FieldErrors = {},
    currentRecord?: FieldValues,
  ) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.currentRecord = currentRecord;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

export function getCurrentRecord(error: unknown): FieldValues | undefined {
  return error instanceof AppError ? error.currentRecord : undefined;
}

/** True when a saved copy is not merely stale: the user may no longer see it. */
export function isAccessErrorCode(code: AppErrorCode): boolean {
  return code === 'forbidden' || code === 'not_enrolled' || code === 'not_found';
}

/** True when the same request may succeed later. */
export function isTransientErrorCode(code: AppErrorCode): boolean {
  return TRANSIENT_CODES.some((transientCode) => transientCode === code);
}
