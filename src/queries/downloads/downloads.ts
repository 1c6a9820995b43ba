import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  getFileName,
  getSavedFileName,
  hasCurrentCopy,
  type Download,
} from '@/offline/downloads/download';
import {
  combineDownloadStates,
  getDownloadState,
  type DownloadState,
} from '@/offline/downloads/download-state';
import { selectIsRequested } from '@/offline/downloads/download-subscriptions';
import { createMaterialTarget, type DownloadTarget } from '@/offline/downloads/download-target';
import type { Material } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useDownloadCommand } from './downloads.commands';
import { useIsCellularRestricted } from './use-is-cellular-restricted';

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
  percent: number;
}

export interface MaterialFile {
  state: DownloadState;
  /** The verified copy in the app's storage, which may be outdated. */
  path: string | undefined;
  isOutdated: boolean;
  /** Downloads the current version first, on the current network. Does nothing when it is saved. */
  startDownload(): void;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function useDownloads(): Download[] {
  return useStore(
    useSession().downloadQueue.store,
    useShallow((records) => Object.values(records)),
  );
}

/** The record of each of the target's sources, at the same index. */
export function useTargetDownloads({ sources }: DownloadTarget): (Download | undefined)[] {
  return useStore(
    useSession().downloadQueue.store,
    useShallow((records) => sources.map(({ id }) => records[id])),
  );
}

/** While a requested course or module transfers, its cancelled and removed materials do not count. */
function useRequestedTarget(target: DownloadTarget): DownloadTarget {
  const downloads = useTargetDownloads(target);
  const isRequested = useStore(useSession().downloadQueue.subscriptionStore, (subscriptions) =>
    selectIsRequested(subscriptions, target),
  );
  const isTransferring = downloads.some((download) => download && download.status !== 'idle');
  if (!isRequested || !isTransferring) return target;
  return { ...target, sources: target.sources.filter((_, index) => downloads[index]) };
}

export function useDownloadState(wholeTarget: DownloadTarget): DownloadState {
  const target = useRequestedTarget(wholeTarget);
  const downloads = useTargetDownloads(target);
  const network = { isOnline: useIsOnline(), isCellularRestricted: useIsCellularRestricted() };
  return useStore(useSession().downloadQueue.progressStore, (progress) =>
    combineDownloadStates(
      target.sources.map((source, index) => {
        const isActive = progress[getFileName(source)]?.isActive ?? false;
        return getDownloadState(source, downloads[index], { ...network, isActive });
      }),
    ),
  );
}

/** Re-renders its component for each chunk of `wholeTarget`, and for no other. */
export function useDownloadProgress(wholeTarget: DownloadTarget): DownloadProgress {
  const target = useRequestedTarget(wholeTarget);
  const downloads = useTargetDownloads(target);
  const receivedBytes = useStore(useSession().downloadQueue.progressStore, (progress) =>
    sumValues(
      target.sources.map((source, index) =>
        hasCurrentCopy(downloads[index], source)
          ? source.file.sizeBytes
          : (progress[getFileName(source)]?.receivedBytes ?? 0),
      ),
    ),
  );
  const totalBytes = sumValues(target.sources.map(({ file }) => file.sizeBytes));
  return { receivedBytes, totalBytes, percent: totalBytes && (receivedBytes * 100) / totalBytes };
}

/** The space that the matching downloads use, partial files included. */
export function useDownloadedBytes(isMatch: (download: Download) => boolean = () => true): number {
  const downloads = useDownloads().filter(isMatch);
  const transfers = downloads.filter((download) => !hasCurrentCopy(download, download));
  const partialBytes = useStore(useSession().downloadQueue.progressStore, (progress) =>
    sumValues(transfers.map((download) => progress[getFileName(download)]?.receivedBytes ?? 0)),
  );
  return partialBytes + sumValues(downloads.map(({ savedFile }) => savedFile?.sizeBytes ?? 0));
}

export function useMaterialFile(courseId: string, material: Material): MaterialFile {
  const { scopes } = useSession();
  const runCommand = useDownloadCommand();
  const target = useMemo(() => createMaterialTarget(courseId, material), [courseId, material]);
  const state = useDownloadState(target);
  const [download] = useTargetDownloads(target);
  const fileName = download && getSavedFileName(download);
  const path = fileName ? `${scopes.downloads}/${fileName}` : undefined;

  const allowsCellular = useIsCellularRestricted();
  const startDownload = useCallback(() => {
    runCommand((queue) => queue.enqueueDownloads(target, { isUrgent: true, allowsCellular }));
  }, [runCommand, target, allowsCellular]);

  return { state, path, isOutdated: path !== undefined && state !== 'downloaded', startDownload };
}
