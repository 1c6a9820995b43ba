import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const CONNECTION_ERROR_CODE = /^(08...|53...|57P..|ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE)$/;
/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|trying to connect|not queryable|Query read timeout/;

export function isConnectionError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;
  const { code, syscall, message }: NodeJS.ErrnoException = cause;
  if (syscall === 'connect' || syscall === 'getaddrinfo') return true;
  return code ? CONNECTION_ERROR_CODE.test(code) : CONNECTION_ERROR_MESSAGE.test(message);
}

/** True when a row refers to a user who does not exist. Drizzle names each foreign key this way. */
export function isMissingUserError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError))
    return false;
  return error.cause.constraint?.endsWith('_users_id_fk') ?? false;
}
