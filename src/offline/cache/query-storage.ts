import type { QueryKey } from '@tanstack/react-query';
import type { Device } from '@/device/device';
import { createScopedStorage } from '@/stores/scoped-storage';
import { parseStoredValue, serializeStoredValue } from '@/stores/stored-format';
import { writeFileAtomically } from '../atomic-write';

// Android's async-storage holds 6 MB and the queues need that space, so a user's cached rows stay
// under 512 KB. A result past either limit is stored as a file.
const MAX_ROW_LENGTH = 8192;
const MAX_ROW_COUNT = 64;

const KEY_SEPARATOR = '.';
const FILE_EXTENSION = '.json';

/** One row or file per query. The parts of a saved query's key are ids and fixed names. */
export interface QueryStorage {
  listQueryKeys(): QueryKey[];
  readQuery(queryKey: QueryKey): Promise<unknown>;
  writeQuery(queryKey: QueryKey, data: unknown): Promise<void>;
  removeQuery(queryKey: QueryKey): Promise<void>;
}

/** An object or typed text in `queryKey` could give two queries the same name, so it throws. */
function getStorageName(queryKey: QueryKey): string {
  if (!queryKey.every((part) => typeof part === 'string' && /^[\w-]+$/.test(part))) {
    throw new Error(`queryKey ${JSON.stringify(queryKey)} cannot be saved: set meta.isMemoryOnly`);
  }
  return queryKey.join(KEY_SEPARATOR);
}

export async function openQueryStorage(
  { keyValueStorage, fileSystem }: Device,
  scope: string,
): Promise<QueryStorage> {
  const rows = createScopedStorage(keyValueStorage, scope);
  const rowNames = new Set(await rows.listKeys());
  const fileNames = new Set(
    (await fileSystem.listFileNames(scope))
      .filter((fileName) => fileName.endsWith(FILE_EXTENSION))
      .map((fileName) => fileName.slice(0, -FILE_EXTENSION.length)),
  );
  const getPath = (name: string): string => `${scope}/${name}${FILE_EXTENSION}`;

  async function removeRow(name: string): Promise<void> {
    if (rowNames.delete(name)) await rows.removeValues([name]);
  }

  async function removeFile(name: string): Promise<void> {
    if (fileNames.delete(name)) await fileSystem.deleteFile(getPath(name));
  }

  return {
    listQueryKeys: () => [...rowNames, ...fileNames].map((name) => name.split(KEY_SEPARATOR)),

    async readQuery(queryKey) {
      const name = getStorageName(queryKey);
      if (rowNames.has(name)) return rows.readValue(name);
      const text = fileNames.has(name) ? await fileSystem.readText(getPath(name)) : null;
      return text === null ? undefined : parseStoredValue(text, getPath(name));
    },

    async writeQuery(queryKey, data) {
      const name = getStorageName(queryKey);
      const text = serializeStoredValue(data);
      if (text.length <= MAX_ROW_LENGTH && (rowNames.has(name) || rowNames.size < MAX_ROW_COUNT)) {
        await rows.writeValue(name, data);
        rowNames.add(name);
        await removeFile(name);
      } else {
        await writeFileAtomically(fileSystem, getPath(name), text);
        fileNames.add(name);
        await removeRow(name);
      }
    },

    async removeQuery(queryKey) {
      await removeRow(getStorageName(queryKey));
      await removeFile(getStorageName(queryKey));
    },
  };
}
