import { STATUS_BY_ERROR_CODE, type ErrorCode, type FieldErrors } from './error.rules.ts';

/** An error that is sent to the client. Its code determines the HTTP status. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: {
      fieldErrors?: FieldErrors;
      retryAfterSeconds?: number;
      currentRecord?: object;
    } = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** Returns `record`, or throws 404 when the lookup found nothing. */
export function requireRecord<Row>(record: Row | undefined, recordType: string, id: string): Row {
  if (record === undefined) throw new ApiError('not_found', `${recordType} ${id} does not exist`);
  return record;
}
