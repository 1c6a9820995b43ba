import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { listHeldFileKeys, restoreHolder, type FileHolder } from '@/offline/files/file-holder';
import type { Session } from '@/session/session';
import { parseStoredValue, serializeStoredValue } from '@/stores/stored-format';
import { removeSavedFile } from './files';

interface FileList {
  holder: FileHolder;
  isLoaded: boolean;
  path: string;
  storedKeys: string[];
}

/** The list is stored, because a record can be removed at start-up before its saved copy is read. */
async function readFileList(session: Session, holder: FileHolder): Promise<FileList> {
  const { cache, device, scopes } = session;
  const path = `${scopes.files}/${holder.name}.json`;
  const storedText = await device.fileSystem.readText(path);
  const storedKeys = storedText ? (parseStoredValue(storedText, path) as string[]) : [];
  return { holder, path, storedKeys, isLoaded: await restoreHolder(cache, holder) };
}

/** Removes the saved files that one of `holders` referred to, and that none refers to now. */
export async function removeUnusedFiles(session: Session, holders: FileHolder[]): Promise<void> {
  const storedLists = await Promise.all(holders.map((holder) => readFileList(session, holder)));
  const updates = session.mutationQueue.listCacheUpdates();
  const lists = storedLists.map(({ holder, isLoaded, path, storedKeys }) => {
    const heldKeys = listHeldFileKeys(session.cache, holder, updates);
    return { path, storedKeys, currentKeys: union(heldKeys, isLoaded ? [] : storedKeys) };
  });
  const usedKeys = new Set(lists.flatMap(({ currentKeys }) => currentKeys));

  for (const { path, storedKeys, currentKeys } of lists) {
    for (const fileKey of storedKeys) {
      if (!usedKeys.has(fileKey)) await removeSavedFile(session, fileKey);
    }
    if (xor(storedKeys, currentKeys).length > 0)
      await session.cache.writeFile(path, serializeStoredValue(currentKeys));
  }
}
