import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { createFailureLogger } from '@/lib/logger';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { parseStoredValue, serializeStoredValue } from '@/stores/stored-format';
import { removeSavedFile } from './files';

interface FileList {
  name: 'courses' | 'projects';
  fileKeys: string[];
  /** False while some of the records that refer to the files are loading. */
  isComplete: boolean;
}

async function updateFileList(
  session: Session,
  { name, fileKeys, isComplete }: FileList,
): Promise<void> {
  const path = `${session.scopes.files}/${name}.json`;
  const storedText = await session.device.fileSystem.readText(path);
  const storedKeys = storedText ? (parseStoredValue(storedText, path) as string[]) : [];
  const currentKeys = new Set(isComplete ? fileKeys : [...storedKeys, ...fileKeys]);
  const removedKeys = storedKeys.filter((fileKey) => !currentKeys.has(fileKey));
  if (removedKeys.length === 0 && currentKeys.size === storedKeys.length) return;

  for (const fileKey of removedKeys) await removeSavedFile(session, fileKey);
  await session.cache.writeFile(path, serializeStoredValue([...currentKeys]));
}

/**
 * Removes the saved files of each key that leaves `list`. The list is stored, because a record can
 * be removed at start-up before its saved copy has been read.
 */
export function useSavedFileCleanup(list: FileList): void {
  const session = useSession();
  const [mutex] = useState(() => new Mutex());
  const serializedList = JSON.stringify(list);

  useEffect(() => {
    mutex
      .runExclusive(() => updateFileList(session, JSON.parse(serializedList) as FileList))
      .catch(createFailureLogger('update the saved file list'));
  }, [session, mutex, serializedList]);
}
