import { reorderRecords } from '@server/features/ordering/ordering.rules';
import { sortItems } from '@server/features/projects/projects.rules';
import type { Table } from './table';

export function reorderRows<Row extends { id: string; order: number }>(
  table: Table<Row>,
  filter: Partial<Row>,
  ids: string[],
): void {
  const rows = reorderRecords(sortItems(table.listRows(filter)), ids);
  rows.forEach((row, order) => table.insertRow({ ...row, order }));
}
