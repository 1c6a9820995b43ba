const DEFAULT_PAGE_SIZE = 50;

/** The cursor is the index of the page's first item. */
export function paginateItems<Item>(
  items: Item[],
  { cursor, limit }: { cursor?: string; limit?: string },
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + Number(limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
