import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';

const schemaModules = import.meta.glob('../../src/db/schema/*.ts', { eager: true });

export function formatColumnName(column) {
  return `${getTableName(column.table)}.${column.name}`;
}

/** The foreign keys in `src/db/schema` that refer to one of `targetTables`. */
export function listForeignKeys(targetTables) {
  return Object.values(schemaModules)
    .flatMap((schemaModule) => Object.values(schemaModule))
    .filter((exportedValue) => is(exportedValue, PgTable))
    .flatMap((table) => getTableConfig(table).foreignKeys)
    .filter(({ reference }) => targetTables.includes(reference().foreignTable))
    .map(({ reference, onDelete }) => ({ column: reference().columns[0], onDelete }));
}

/** The names of the foreign keys to `targetTable` that `declaredColumns` lacks. */
export function findUndeclaredForeignKeys(targetTable, declaredColumns) {
  return listForeignKeys([targetTable])
    .filter(({ column }) => !declaredColumns.includes(column))
    .map(({ column }) => formatColumnName(column));
}
