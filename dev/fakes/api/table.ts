import { requireRecord } from '@server/http/api-error';

/** Rows in insertion order. A `filter` selects the rows whose fields equal its values. */
export interface Table<Row> {
  insertRow(row: Row): Row;
  /** Throws `not_found` when no row has `id`. */
  getRow(id: string): Row;
  findRow(filter: Partial<Row>): Row | undefined;
  listRows(filter?: Partial<Row>): Row[];
  updateRow(id: string, changes: Partial<Row>): Row;
  deleteRows(filter?: Partial<Row>): void;
}

export function createTable<Row extends { id: string }>(recordType: string): Table<Row> {
  const rowsById = new Map<string, Row>();
  const getRow = (id: string): Row => requireRecord(rowsById.get(id), recordType, id);

  function insertRow(row: Row): Row {
    rowsById.set(row.id, row);
    return row;
  }

  function listRows(filter: Partial<Row> = {}): Row[] {
    const fields = Object.keys(filter) as (keyof Row)[];
    return [...rowsById.values()].filter((row) =>
      fields.every((field) => row[field] === filter[field]),
    );
  }

  return {
    insertRow,
    getRow,
    listRows,
    findRow: (filter) => listRows(filter)[0],
    updateRow: (id, changes) => insertRow({ ...getRow(id), ...changes }),
    deleteRows: (filter) => listRows(filter).forEach(({ id }) => rowsById.delete(id)),
  };
}
