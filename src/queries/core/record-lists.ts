interface Identified {
  id: string;
}

/** A refetch can return a created record before its edit is removed from the queue. */
function hasRecord(records: Identified[], id: string): boolean {
  return records.some((record) => record.id === id);
}

export function appendRecord<Item extends Identified>(records: Item[], record: Item): Item[] {
  return hasRecord(records, record.id) ? records : [...records, record];
}

export function prependRecord<Item extends Identified>(records: Item[], record: Item): Item[] {
  return hasRecord(records, record.id) ? records : [record, ...records];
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
