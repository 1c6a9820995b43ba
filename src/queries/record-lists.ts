interface Identified {
  id: string;
}

/** Keeps an existing record with the same id: a refetch can return it before its edit is removed. */
export function appendRecord<Item extends Identified>(records: Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id) ? records : [...records, record];
}

export function patchRecord<Item extends Identified>(
  records: Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function removeRecord<Item extends Identified>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}
