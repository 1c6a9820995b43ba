import { sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { encodeJson, type JsonText } from './json-text.ts';

const MAX_LIST_COUNT = 1000;
const MAX_TOTAL_BYTES = 32 * 1024 * 1024;

interface ListRevision<Item> {
  revision: string;
  items: Item[];
}

/**
 * The JSON of lists that many users read. An entry is never stale: each read sends its revision to
 * PostgreSQL, which returns the list again if a row differs.
 */
export type ListCache = LRUCache<string, ListRevision<JsonText<unknown>>>;

interface CachedList {
  /** The value for the placeholder of `buildChangedList`. */
  cachedRevision: string | null;
  /** Takes the result of `buildChangedList`, and returns the current items. */
  resolveItems<Item>(changedList: ListRevision<Item> | null): JsonText<Item>[];
}

export function createListCache(): ListCache {
  return new LRUCache({
    max: MAX_LIST_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: ({ items }, key) =>
      items.reduce((sizeBytes, item) => sizeBytes + item.toBuffer().length, key.length),
  });
}

/** The id of the transaction that last wrote the row, so it differs after any update. */
export function buildRowVersion(table: Table): SQL {
  return sql`${table}.xmin`;
}

/**
 * Selects `items`, or null if the placeholder `cachedRevision` is their revision. The revision is a
 * hash of the subquery `rowVersions`, whose result must differ whenever `items` does.
 */
export function buildChangedList<Item>(
  rowVersions: SQLWrapper,
  items: SQL<Item[]>,
): SQL<ListRevision<Item> | null> {
  return sql`(
    select json_build_object('revision', revision, 'items', ${items})
    from md5(array(select versions from ${rowVersions} as versions)::text) as revision
    where revision is distinct from ${sql.placeholder('cachedRevision')}
  )`;
}

export function getCachedList(cache: ListCache, key: string): CachedList {
  // Another request can replace or evict the entry while the statement runs.
  const cachedList = cache.get(key);
  return {
    cachedRevision: cachedList?.revision ?? null,
    resolveItems<Item>(changedList: ListRevision<Item> | null) {
      if (!changedList) return cachedList?.items as JsonText<Item>[];
      const items = changedList.items.map(encodeJson);
      cache.set(key, { revision: changedList.revision, items });
      return items;
    },
  };
}
