import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { removeRecord } from './record-lists';
import type { RecordPage } from './use-paged-query';

/** How an edit changes each page of the paged queries under `queryKey`. */
export function createPageUpdate<Result>(
  queryKey: QueryKey,
  updatePage: (page: Result) => Result,
): CacheUpdate {
  return createCacheUpdate<InfiniteData<Result>>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map(updatePage),
  }));
}

export function createItemRemoval(queryKey: QueryKey, id: string): CacheUpdate {
  return createPageUpdate<RecordPage>(queryKey, (page) => ({
    ...page,
    items: removeRecord(page.items, id),
  }));
}
