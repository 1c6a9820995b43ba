import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import type { PagedKey } from '@/offline/cache/query-key';
import { removeRecord } from './record-lists';
import type { RecordPage } from './use-paged-query';

/** How an edit changes each page of the paged queries under `queryKey`. */
export function createPageUpdate<Result>(
  queryKey: PagedKey<Result>,
  updatePage: NoInfer<(page: Result) => Result>,
): CacheUpdate {
  return createCacheUpdate(queryKey, (data) => ({
    ...data,
    pages: data.pages.map(updatePage),
  }));
}

export function createItemRemoval(queryKey: PagedKey<RecordPage>, id: string): CacheUpdate {
  return createPageUpdate(queryKey, (page) => ({
    ...page,
    items: removeRecord(page.items, id),
  }));
}
