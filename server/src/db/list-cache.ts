import { sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { JsonText } from './json-text.ts';
import type { JsonElements } from './json.ts';

const MAX_LIST_COUNT = 1000;
const MAX_TOTAL_BYTES = 32 * 1024 * 1024;

interface JsonList<Item> {
  revision: string;
  items: JsonText<Item>[];
}

/** Its revision matches no rows, so PostgreSQL returns the list. */
const UNCACHED_LIST: JsonList<unknown> = { revision: '', items: [] };

/**
 * The JSON of lists that many users read. No read is stale: each sends the cached revision to
 * PostgreSQL, which returns the list again if a row has changed.
 */
export type ListCache = LRUCache<string, JsonList<unknown>>;

interface ListRead {
  /** The value for the placeholder of `buildChangedList`. */
  cachedRevision: string;
  /** Caches the result of `buildChangedList` unless it is null, and returns the current items. */
  finishListRead<Item>(changedList: JsonList<Item> | null): JsonText<Item>[];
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
 * Selects `elements`, or null if the placeholder `cachedRevision` is their revision. The revision
 * is a hash of the subquery `rowVersions`, whose result must change whenever `elements` does.
 */
export function buildChangedList<Item>(
  rowVersions: SQLWrapper,
  elements: JsonElements<Item>,
): SQL<JsonList<Item> | null> {
  // JSON escapes its own line feeds, so the items can be separated without parsing them.
  return sql`(
    select array_to_string(revision || array${elements}::text[], chr(10))
    from md5(array(select versions from ${rowVersions} as versions)::text) as revision
    where revision <> ${sql.placeholder('cachedRevision')}
  )`.mapWith((text: string) => {
    // Every line is copied, because a cached substring would keep all of `text` in memory.
    const [revision, ...items] = text.split('\n').map((line) => Buffer.from(line));
    return { revision: String(revision), items: items.map((bytes) => new JsonText<Item>([bytes])) };
  });
}

export function startListRead(cache: ListCache, key: string): ListRead {
  // Read once, because another request can replace or evict the entry while the statement runs.
  const cachedList = cache.get(key) ?? UNCACHED_LIST;
  return {
    cachedRevision: cachedList.revision,
    finishListRead<Item>(changedList: JsonList<Item> | null) {
      if (!changedList) return cachedList.items as JsonText<Item>[];
      cache.set(key, changedList);
      return changedList.items;
    },
  };
}
