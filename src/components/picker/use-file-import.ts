import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '@/device/pickers';
import { createFailureLogger } from '@/lib/logger';
import { useSession } from '@/session/session-context';
import { enqueuePickedFile, type FileRefusal, type QueuedFile } from './enqueue-picked-file';
import type { FileFilter } from './picker-sources';

export interface FileImportOptions extends FileFilter {
  /** Allows several files at once. Those past `remainingCount` are refused with `message`. */
  limit?: { remainingCount: number; message: string };
  /** Called for each file as soon as it is queued. The next file waits for a returned promise. */
  onFile(file: QueuedFile): unknown;
}

interface FileImport {
  /** Continues after the screen has closed. Resolves to the files that were not added. */
  importFiles(files: PickedFile[]): Promise<FileRefusal[]>;
  preparingFiles: PickedFile[];
}

/** Queues picked files in order and one at a time, because a decoded photo takes 50 MB or more. */
export function useFileImport(options: FileImportOptions): FileImport {
  const { t } = useTranslation();
  const session = useSession();
  const [mutex] = useState(() => new Mutex());
  const [preparingFiles, setPreparingFiles] = useState<PickedFile[]>([]);
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  const isSignedOut = (): boolean =>
    session.auth.store.getState().account?.id !== session.account?.id;

  function removePreparingFiles(finishedFiles: PickedFile[]): void {
    setPreparingFiles((files) => files.filter((file) => !finishedFiles.includes(file)));
  }

  async function importBatch(remainingFiles: PickedFile[]): Promise<FileRefusal[]> {
    const { remainingCount = 1, message = t('picker.singleFile') } = optionsRef.current.limit ?? {};
    const refusals: FileRefusal[] = [];
    let addedCount = 0;

    while (addedCount < remainingCount && !isSignedOut()) {
      const file = remainingFiles.shift();
      if (!file) break;
      const result = await enqueuePickedFile(session, file, optionsRef.current);
      if ('reason' in result) {
        refusals.push(result);
      } else {
        await optionsRef.current.onFile(result);
        addedCount += 1;
      }
      removePreparingFiles([file]);
    }

    if (remainingFiles.length > 0) {
      refusals.push({
        name: t('picker.excessFiles', { count: remainingFiles.length }),
        reason: message,
      });
      removePreparingFiles(remainingFiles);
    }
    for (const { uri } of remainingFiles)
      await session.device.pickers
        .deleteFile(uri)
        .catch(createFailureLogger('delete a picked file'));
    return refusals;
  }

  return {
    preparingFiles,
    importFiles(files) {
      setPreparingFiles((earlierFiles) => [...earlierFiles, ...files]);
      return mutex.runExclusive(() => importBatch([...files]));
    },
  };
}
