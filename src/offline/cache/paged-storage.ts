import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { QueryStorage } from './query-storage';

const PAGE_PREFIX = 'page';

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function getPageKey(queryKey: QueryKey, index: number): QueryKey {
  return [PAGE_PREFIX, String(index), ...queryKey];
}

/** Stores each page after a list's first apart, so that an edit does not rewrite every page. */
export function createPagedStorage(storage: QueryStorage): QueryStorage {
  const storedPagesByKey = new Map<string, unknown[]>();

  async function removePages(queryKey: QueryKey, startIndex: number): Promise<void> {
    for (const key of storage.listQueryKeys()) {
      const index = Number(key[1]);
      if (index >= startIndex && hashKey(key) === hashKey(getPageKey(queryKey, index))) {
        await storage.removeQuery(key);
      }
    }
  }

  return {
    listQueryKeys: () => storage.listQueryKeys().filter(([name]) => name !== PAGE_PREFIX),

    async readQuery(queryKey) {
      const data = await storage.readQuery(queryKey);
      if (!isPaged(data)) return data;
      const pages = [...data.pages];
      while (pages.length < data.pageParams.length) {
        const page = await storage.readQuery(getPageKey(queryKey, pages.length));
        if (!page) break;
        pages.push(page);
      }
      return { pages, pageParams: data.pageParams.slice(0, pages.length) };
    },

    async writeQuery(queryKey, data) {
      if (!isPaged(data)) return storage.writeQuery(queryKey, data);
      const storedPages = storedPagesByKey.get(hashKey(queryKey)) ?? [];
      for (const [index, page] of data.pages.entries()) {
        if (index === 0 || page === storedPages[index]) continue;
        await storage.writeQuery(getPageKey(queryKey, index), page);
      }
      await storage.writeQuery(queryKey, { ...data, pages: data.pages.slice(0, 1) });
      await removePages(queryKey, data.pages.length);
      storedPagesByKey.set(hashKey(queryKey), data.pages);
    },

    async removeQuery(queryKey) {
      storedPagesByKey.delete(hashKey(queryKey));
      await storage.removeQuery(queryKey);
      await removePages(queryKey, 0);
    },
  };
}
