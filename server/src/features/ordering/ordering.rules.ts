/**
 * Sorts `currentIds` by `requestedIds`. A reorder may have been queued offline, so ids deleted
 * since are ignored, and ids added since keep their order at the end.
 */
export function applyOrder(
  currentIds: readonly string[],
  requestedIds: readonly string[],
): string[] {
  const existingIds = new Set(currentIds);
  return [...new Set([...requestedIds.filter((id) => existingIds.has(id)), ...currentIds])];
}

/** Sorts `records` with `applyOrder`. */
export function reorderRecords<Item extends { id: string }>(
  records: readonly Item[],
  requestedIds: readonly string[],
): Item[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return applyOrder([...recordsById.keys()], requestedIds).flatMap(
    (id) => recordsById.get(id) ?? [],
  );
}
