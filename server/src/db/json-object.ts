import { sql, type Column, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * PostgreSQL builds the object, so that Drizzle does not map each field of a long list.
 * Not for timestamp columns, which would arrive as strings in the connection's time zone.
 */
export function buildJsonObject<Columns extends Record<string, Column | SQL>>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> {
  const fields = Object.entries(columns).map(([name, column]) =>
    sql`${name}, ${column}`.inlineParams(),
  );
  return sql`json_build_object(${sql.join(fields, sql`, `)})`;
}
