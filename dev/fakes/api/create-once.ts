import { randomUUID } from 'node:crypto';
import { ApiError } from '@server/http/api-error';
import { Created } from './define-route';
import type { Table } from './table';

interface CreateOperation<Row, Body> {
  id: string | undefined;
  /** The parent or owner that an existing row with `id` must have. */
  owner: Partial<Row>;
  insertRow(id: string): Row;
  formatRow(row: Row): Body;
}

/** A repeated client-generated `id` returns the existing record. */
export function createRecordOnce<Row extends { id: string }, Body>(
  table: Table<Row>,
  { id = randomUUID(), owner, insertRow, formatRow }: CreateOperation<Row, Body>,
): Body | Created<Body> {
  const existingRow = table.findRow({ ...owner, id });
  if (existingRow) return formatRow(existingRow);
  if (table.listRows().some((row) => row.id === id)) {
    throw new ApiError('id_taken', `id ${id} belongs to another record`, {
      fieldErrors: { id: 'id_taken' },
    });
  }
  return new Created(formatRow(insertRow(id)));
}
