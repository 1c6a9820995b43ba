import { randomUUID } from 'node:crypto';
import { requireRecord } from '@server/http/api-error';
import type { FieldValues } from '@server/http/conflict.rules';
import { checkExpectedValues } from '@server/http/conflicts';

type Precondition = { expectedValues?: FieldValues };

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

  /** Throws `edit_conflict` when the row differs from `expectedValues`, as `deleteRow` does. */
  updateRow(id: string, request: Partial<Row> & Precondition): Row {
    const row = this.getRow(id);
    return this.insertRow({ ...row, ...checkExpectedValues(row, request) });
  }

  deleteRow(id: string, precondition?: Precondition): void {
    checkExpectedValues(this.getRow(id), { ...precondition });
    this.rowsById.delete(id);
  }

  deleteRows(filter?: Partial<Row>): void {
    for (const { id } of this.listRows(filter)) this.rowsById.delete(id);
  }
}
