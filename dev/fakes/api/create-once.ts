import { Created } from './define-route';
import type { NewRow, Table } from './table';

/** Inserts `values` with status 201. A repeated client-generated `id` gets the stored row and 200. */
export function createRowOnce<Row extends { id: string }, Body = Row>(
  table: Table<Row>,
  values: NewRow<NoInfer<Row>>,
  formatRow: (row: Row) => Body = (row) => row as Row & Body,
): NoInfer<Body | Created<Body>> {
  const storedRow = table.listRows().find(({ id }) => id === values.id);
  return storedRow ? formatRow(storedRow) : new Created(formatRow(table.insertRow(values)));
}
