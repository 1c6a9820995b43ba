import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { QueryStorage } from './query-storage';

export const PAGE_PREFIX = 'page';

type PagedData = InfiniteData<unknown>;

export function isPaged(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function getPageKey(queryKey: QueryKey, index: number): QueryKey {
  return [PAGE_PREFIX, String(index), ...queryKey];
}

function listPageIndexes(storage: QueryStorage, queryKey: QueryKey): number[] {
  return storage
    .listQueryKeys()
    .filter(([prefix, , ...key]) => prefix === PAGE_PREFIX && hashKey(key) === hashKey(queryKey))
    .map(([, index]) => Number(index));
}

export async function removePages(
  storage: QueryStorage,
  queryKey: QueryKey,
  startIndex = 0,
): Promise<void> {
  for (const index of listPageIndexes(storage, queryKey)) {
    if (index >= startIndex) await storage.removeQuery(getPageKey(queryKey, index));
  }
}

/** Appends the separately stored pages to `baseData`, up to the first missing one. */
export async function attachPages(
  storage: QueryStorage,
  queryKey: QueryKey,
  baseData: PagedData,
): Promise<PagedData> {
  const pages = [...baseData.pages];
  while (pages.length < baseData.pageParams.length) {
    const page = await storage.readQuery(getPageKey(queryKey, pages.length));
    if (!page) break;
    pages.push(page);
  }
  return { pages, pageParams: baseData.pageParams.slice(0, pages.length) };
}

/** Stores each page after the first separately, and skips those that `storedData` shares. */
export async function writePages(
  storage: QueryStorage,
  queryKey: QueryKey,
  data: PagedData,
  storedData: unknown,
): Promise<void> {
  const storedPages = isPaged(storedData) ? storedData.pages : [];
  // Version 1 stored a list whole, so a page of `storedData` can lack a key of its own.
  const storedIndexes = listPageIndexes(storage, queryKey);
  for (const [index, page] of data.pages.entries()) {
    const isStored = page === storedPages[index] && storedIndexes.includes(index);
    if (index > 0 && !isStored) await storage.writeQuery(getPageKey(queryKey, index), page);
  }
  await storage.writeQuery(queryKey, { ...data, pages: data.pages.slice(0, 1) });
  await removePages(storage, queryKey, data.pages.length);
}
