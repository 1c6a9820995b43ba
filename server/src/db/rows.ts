/** Returns the first row of a statement that always yields one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected 1 row, received 0');
  return row;
}
