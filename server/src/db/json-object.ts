import { sql, type Column, type SQL } from 'drizzle-orm';

/** PostgreSQL builds the object, which spares Drizzle from mapping each row of a nested list. */
export function buildJsonObject(columns: Record<string, Column>): SQL {
  const fields = Object.entries(columns).map(([name, column]) =>
    sql`${name}, ${column}`.inlineParams(),
  );
  return sql`json_build_object(${sql.join(fields, sql`, `)})`;
}
