import { DrizzleQueryError } from 'drizzle-orm';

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
