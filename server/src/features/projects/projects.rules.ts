import { reorderRecords } from '../ordering/ordering.rules.ts';

export const PROJECT_STATUSES = ['idea', 'in_progress', 'review', 'done'] as const;

export const MAX_PROJECT_COUNT = 500;

export const PROJECT_LIMITS = {
  title: { min: 1, max: 80 },
  description: { max: 2000 },
  itemCount: { max: 60 },
} as const;

export const WORK_ITEM_LIMITS = {
  caption: { max: 300 },
  order: { min: 0, max: 1_000_000_000 },
} as const;

interface OrderedItem {
  id: string;
  order: number;
}

/** Two clients can assign the same `order`, so `id` is the secondary sort key. */
export function sortItems<Item extends OrderedItem>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

export function getNextOrder(items: readonly OrderedItem[]): number {
  return Math.max(-1, ...items.map((item) => item.order)) + 1;
}

/**
 * Numbers the items of `requestedIds` from 0. The others follow, and keep their `order` where they
 * can: a gap among them belongs to an item that is still uploading.
 */
export function reorderItems<Item extends OrderedItem>(
  items: readonly Item[],
  requestedIds: readonly string[],
): Item[] {
  let order = -1;
  return reorderRecords(items, requestedIds).map((item) => {
    order = requestedIds.includes(item.id) ? order + 1 : Math.max(order + 1, item.order);
    return { ...item, order };
  });
}
