import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/device/key-value-storage';
import { createScopedStorage } from './scoped-storage';

export type RecordsById<Item> = Record<string, Item>;

/** Records held in memory and in storage. A change is persisted before `store` shows it. */
export interface PersistedCollection<Item> {
  store: StoreApi<RecordsById<Item>>;
  getRecord(id: string): Item | undefined;
  listRecords(): Item[];
  putRecord(record: Item): Promise<void>;
  /** Does nothing when the record was removed. */
  patchRecord(id: string, changes: Partial<Item>): Promise<void>;
  removeRecords(ids: string[]): Promise<void>;
}

export async function openPersistedCollection<Item extends { id: string }>(
  keyValueStorage: KeyValueStorage,
  scope: string,
): Promise<PersistedCollection<Item>> {
  const storage = createScopedStorage<Item>(keyValueStorage, scope);
  const storedRecords = await storage.readAllValues();
  const store = createStore<RecordsById<Item>>(() =>
    Object.fromEntries(storedRecords.map((record) => [record.id, record])),
  );
  const writeMutex = new Mutex();

  async function writeRecord(record: Item): Promise<void> {
    await storage.writeValue(record.id, record);
    store.setState({ [record.id]: record });
  }

  return {
    store,
    getRecord: (id) => store.getState()[id],
    listRecords: () => Object.values(store.getState()),
    putRecord: (record) => writeMutex.runExclusive(() => writeRecord(record)),
    patchRecord: (id, changes) =>
      writeMutex.runExclusive(async () => {
        const record = store.getState()[id];
        if (record) await writeRecord({ ...record, ...changes });
      }),
    removeRecords: (ids) =>
      writeMutex.runExclusive(async () => {
        await storage.removeValues(ids);
        const remainingEntries = Object.entries(store.getState()).filter(
          ([id]) => !ids.includes(id),
        );
        store.setState(Object.fromEntries(remainingEntries), true);
      }),
  };
}

export async function removeMatchingRecords<Item extends { id: string }>(
  collection: PersistedCollection<Item>,
  isMatch: (record: Item) => boolean,
): Promise<void> {
  const matches = collection.listRecords().filter(isMatch);
  if (matches.length > 0) await collection.removeRecords(matches.map(({ id }) => id));
}
