import { randomUUID } from 'node:crypto';
import { requireRecord } from '@server/http/api-error';

export type NewRow<Row> = Omit<Row, 'id'> & { id?: string };

/** Rows in insertion order. A `filter` selects the rows whose fields equal its values. */
export class Table<Row extends { id: string }> {
  private readonly rowsById = new Map<string, Row>();

  /** Generates a missing `id`, and replaces a row that has the same `id`. */
  insertRow(values: NewRow<Row>): Row {
    const row = { ...values, id: values.id ?? randomUUID() } as Row;
    this.rowsById.set(row.id, row);
    return row;
  }

  /** Throws `not_found` when no row has `id`, as `updateRow` and `deleteRow` do. */
  getRow(id: string): Row {
    return requireRecord(this.rowsById.get(id), 'row', id);
  }

  findRow(filter: Partial<Row>): Row | undefined {
    return this.listRows(filter)[0];
  }

  listRows(filter: Partial<Row> = {}): Row[] {
    const fields = Object.keys(filter) as (keyof Row)[];
    return [...this.rowsById.values()].filter((row) =>
      fields.every((field) => row[field] === filter[field]),
    );
  }

  updateRow(id: string, changes: Partial<Row>): Row {
    return this.insertRow({ ...this.getRow(id), ...changes });
  }

  deleteRow(id: string): void {
    this.rowsById.delete(this.getRow(id).id);
  }

  deleteRows(filter?: Partial<Row>): void {
    for (const { id } of this.listRows(filter)) this.rowsById.delete(id);
  }
}
