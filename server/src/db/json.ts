import { is, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp, type PgSelectBuilder } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { JsonText } from './json-text.ts';
import { subquery } from './subquery.ts';

export type Columns = Record<string, Column | SQL>;

/** A subquery whose only column is `element`. */
export type JsonElements<Element> = SQLWrapper & { _: { result: { element: Element }[] } };

/** Writes a timestamp as `JSON.stringify` writes a `Date`, whatever the connection's time zone. */
export function buildJsonTimestamp(timestamp: SQLWrapper): SQL<Date | null> {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** JSON has no `Date`, so select an object that holds a timestamp only through `buildJsonText`. */
export function buildJsonObject<Fields extends Columns>(
  columns: Fields,
): SQL<SelectResultFields<Fields>> {
  const fields = Object.entries(columns).map(([name, column]) => {
    const value = is(column, PgTimestamp) ? buildJsonTimestamp(column) : column;
    return sql`${value} as ${sql.identifier(name)}`;
  });
  // Faster than `json_build_object`, and without its whitespace.
  return sql`(select row_to_json(fields) from (select ${sql.join(fields, sql`, `)}) as fields)`;
}

/** Starts a subquery for `buildJsonArray` that has one object for each row. */
export function selectJsonObjects<Fields extends Columns>(
  columns: Fields,
): PgSelectBuilder<{ element: SQL<SelectResultFields<Fields>> }, 'qb'> {
  return subquery.select({ element: buildJsonObject(columns) });
}

export function buildJsonArray<Element>(elements: JsonElements<Element>): SQL<Element[]> {
  return sql`array_to_json(array${elements})`;
}

/** Selects a response body as JSON text, so that Node neither parses nor serialises it. */
export function buildJsonText<Fields extends Columns>(
  columns: Fields,
): SQL<JsonText<SelectResultFields<Fields>>> {
  return sql`${buildJsonObject(columns)}::text`.mapWith(
    (text: string) => new JsonText<SelectResultFields<Fields>>(text),
  );
}
