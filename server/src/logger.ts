import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config.ts';

/** Drizzle's message lists the bound parameters and PostgreSQL's `detail` quotes the row. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
