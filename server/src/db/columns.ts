import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a stored value equals its JavaScript `Date` in a cursor. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
