export const PORTFOLIO_VISIBILITIES = ['private', 'institute'] as const;

export const DEFAULT_PORTFOLIO_TITLE = 'My portfolio';

/** How many items of each portfolio the staff list returns. */
export const PREVIEW_ITEM_COUNT = 3;

export const PORTFOLIO_LIMITS = {
  title: { min: 1, max: 80 },
  bio: { max: 1000 },
  itemCount: { max: 40 },
  /** An image counts as one page, and a PDF as its `pageCount`. */
  exportPageCount: { max: 200 },
} as const;

/** The `items` that `itemIds` names, in that order. Repeated and unknown ids are ignored. */
export function selectItems<Item extends { id: string }>(
  items: readonly Item[],
  itemIds: readonly string[],
): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...new Set(itemIds)].flatMap((id) => itemsById.get(id) ?? []);
}
