import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileSystem } from '@/device/file-system';
import { AppError, getErrorCode, isTransientErrorCode, type AppErrorCode } from '@/lib/app-error';
import type { ApiClient } from '@/services/api-client';
import type { TransferContext } from '../transfer-scheduler';
import { isVerifiedInChunks } from './chunk-digest';
import {
  getFileName,
  getPartialFileName,
  getSavedFileName,
  hasCurrentCopy,
  sumBytes,
  type Download,
  type RemoteFile,
} from './download';
import { fetchChunks } from './fetch-chunks';
import { calculateShortfallBytes } from './free-space';

interface TransferProgress {
  receivedBytes: number;
  isActive: boolean;
  /** The transient error of the last attempt, until another chunk arrives. */
  retryErrorCode?: AppErrorCode;
}

/** The progress of each unfinished transfer, by `getFileName`. */
export type ProgressByFileName = Record<string, TransferProgress | undefined>;

/** The content of the download directory. */
interface DownloadFiles {
  /** Not persisted: the partial files are the record of progress. */
  progressStore: StoreApi<ProgressByFileName>;
  restoreProgress(download: Download): Promise<void>;
  /** The downloads whose `savedFile` is not on disk, as after a partial restore from a backup. */
  listMissingCopies(downloads: Download[]): Promise<Download[]>;
  /** Resolves when the verified file is stored under `getFileName(download)`. */
  transferFile(download: Download, file: RemoteFile, context: TransferContext): Promise<void>;
  /** Shows `download` as active during `runTransfer`, and afterwards the cause of a retry. */
  trackTransfer(
    download: Download,
    context: TransferContext,
    runTransfer: (context: TransferContext) => Promise<void>,
  ): Promise<void>;
  getShortfallBytes(download: Download): Promise<number>;
  deleteUnreferencedFiles(listDownloads: () => Download[]): Promise<void>;
}

function listReferencedNames(download: Download): (string | null)[] {
  const savedName = getSavedFileName(download);
  if (download.status === 'idle') return [savedName];
  return [savedName, getFileName(download), getPartialFileName(download)];
}

export function createDownloadFiles(
  api: ApiClient,
  fileSystem: FileSystem,
  directory: string,
): DownloadFiles {
  const progressStore = createStore<ProgressByFileName>(() => ({}));
  const mismatchedFileKeys = new Set<string>();

  const getPartialPath = (download: Download): string =>
    `${directory}/${getPartialFileName(download)}`;
  const getPartialBytes = async (download: Download): Promise<number> =>
    (await fileSystem.getFileSize(getPartialPath(download))) ?? 0;

  function setProgress(download: Download, changes: Partial<TransferProgress>): void {
    const name = getFileName(download);
    progressStore.setState((progress) => ({
      [name]: { receivedBytes: 0, isActive: false, ...progress[name], ...changes },
    }));
  }

  async function verifyPartialFile(download: Download, file: RemoteFile): Promise<void> {
    const { fileKey, sizeBytes, md5 } = file;
    const path = getPartialPath(download);
    const hasExpectedSize = (await getPartialBytes(download)) === sizeBytes;
    if (hasExpectedSize && isVerifiedInChunks(file)) return;
    if (hasExpectedSize && (await fileSystem.calculateMd5(path)) === md5) return;

    await fileSystem.deleteFile(path);
    setProgress(download, { receivedBytes: 0 });
    // A second mismatch is permanent, so a file damaged on the server is not fetched indefinitely.
    const code = mismatchedFileKeys.has(fileKey) ? 'file_corrupt' : 'unexpected_response';
    mismatchedFileKeys.add(fileKey);
    throw new AppError(code, `file ${fileKey} does not match size ${sizeBytes} and MD5 ${md5}`);
  }

  return {
    progressStore,

    async restoreProgress(download) {
      setProgress(download, { receivedBytes: await getPartialBytes(download) });
    },

    async listMissingCopies(downloads) {
      const names = new Set(await fileSystem.listFileNames(directory));
      return downloads.filter((download) => {
        const savedName = getSavedFileName(download);
        return savedName !== null && !names.has(savedName);
      });
    },

    async transferFile(download, file, { signal, resetRetryCount }) {
      const path = `${directory}/${getFileName(download)}`;
      // The app can be killed between the rename and the update of the record.
      if ((await fileSystem.getFileSize(path)) === file.sizeBytes) return;

      const partialPath = getPartialPath(download);
      const onChunk = (receivedBytes: number): void => {
        resetRetryCount();
        setProgress(download, { receivedBytes });
      };
      await fetchChunks({ api, fileSystem, file, partialPath, signal, onChunk });
      await verifyPartialFile(download, file);
      await fileSystem.moveFile(partialPath, path);
    },

    async trackTransfer(download, { signal, resetRetryCount }, runTransfer) {
      function reportProgress(): void {
        resetRetryCount();
        setProgress(download, { retryErrorCode: undefined });
      }

      setProgress(download, { isActive: true });
      try {
        await runTransfer({ signal, resetRetryCount: reportProgress });
      } catch (error) {
        const errorCode = getErrorCode(error);
        const isRetried = !signal.aborted && isTransientErrorCode(errorCode);
        setProgress(download, { retryErrorCode: isRetried ? errorCode : undefined });
        throw error;
      } finally {
        setProgress(download, { isActive: false });
      }
    },

    async getShortfallBytes(download) {
      const { file, assets = [] } = download;
      const parts = file && !hasCurrentCopy(download, download) ? [file, ...assets] : assets;
      const remainingBytes = sumBytes(parts) - (await getPartialBytes(download));
      return calculateShortfallBytes(remainingBytes, await fileSystem.getFreeBytes());
    },

    async deleteUnreferencedFiles(listDownloads) {
      const names = await fileSystem.listFileNames(directory);
      const downloads = listDownloads();
      const transferNames = downloads.filter(({ status }) => status !== 'idle').map(getFileName);
      progressStore.setState(
        (progress) => Object.fromEntries(transferNames.map((name) => [name, progress[name]])),
        true,
      );
      const referencedNames = new Set(downloads.flatMap(listReferencedNames));
      for (const name of names) {
        if (!referencedNames.has(name)) await fileSystem.deleteFile(`${directory}/${name}`);
      }
    },
  };
}
