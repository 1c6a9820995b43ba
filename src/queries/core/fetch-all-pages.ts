import { readData } from '@/services/api-client';

const PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Returns every item of a list route. `onProgress` receives the items so far while more remain. */
export async function fetchAllPages<Item>(
  requestPage: (query: { cursor?: string; limit: number }) => Promise<{ data?: Page<Item> }>,
  onProgress?: (items: Item[]) => void,
): Promise<Item[]> {
  let page = await readData(requestPage({ limit: PAGE_SIZE }));
  let { items } = page;
  while (page.nextCursor) {
    onProgress?.(items);
    page = await readData(requestPage({ cursor: page.nextCursor, limit: PAGE_SIZE }));
    items = [...items, ...page.items];
  }
  return items;
}
