import type { DataTag, InfiniteData, QueryKey } from '@tanstack/react-query';

/** A key that carries the data type of every query under it, as the keys of `queryOptions` do. */
export type TypedKey<Data> = DataTag<QueryKey, Data>;

export type PagedKey<Page> = TypedKey<InfiniteData<Page>>;

/** Unlike `queryOptions`, needs no `queryFn`, so a mutation definition can name the key. */
export function createQueryKey<Data>(...parts: QueryKey): TypedKey<Data> {
  return parts as TypedKey<Data>;
}
