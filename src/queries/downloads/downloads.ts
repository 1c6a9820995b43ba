import { sumBy } from 'es-toolkit/math/sumBy';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Asset } from '@/offline/downloads/asset';
import {
  getFileName,
  getSavedFileName,
  hasCurrentCopy,
  sumBytes,
  type Download,
  type DownloadSource,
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
  /** The key of the file at `path`. */
  fileKey: string | undefined;
  isOutdated: boolean;
  /** Downloads the current version first, on the current network. Does nothing when it is saved. */
  startDownload(): void;
}

interface SourceStatus {
  source: DownloadSource;
  download: Download | undefined;
  hasAssets: boolean;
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

/** The assets of the target's sources that are not on the phone. */
export function useMissingAssets({ sources }: DownloadTarget): Asset[] {
  const { store, listMissingAssets } = useSession().downloadQueue.assetIndex;
  return useStore(
    store,
    useShallow(() => sources.flatMap(listMissingAssets)),
  );
}

/** While a requested course or module transfers, its cancelled and removed materials are left out. */
function useRequestedSources(target: DownloadTarget): SourceStatus[] {
  const { assetIndex, subscriptionStore } = useSession().downloadQueue;
  const downloads = useTargetDownloads(target);
  const missingCounts = useStore(
    assetIndex.store,
    useShallow(() => target.sources.map((source) => assetIndex.listMissingAssets(source).length)),
  );
  const isRequested = useStore(subscriptionStore, (records) => selectIsRequested(records, target));
  const statuses = target.sources.map((source, index) => ({
    source,
    download: downloads[index],
    hasAssets: missingCounts[index] === 0,
  }));
  const isTransferring = downloads.some((download) => download && download.status !== 'idle');
  if (!isRequested || !isTransferring) return statuses;
  return statuses.filter(
    ({ source, download, hasAssets }) => download || (!source.file && hasAssets),
  );
}

export function useDownloadState(target: DownloadTarget): DownloadState {
  const statuses = useRequestedSources(target);
  const network = { isOnline: useIsOnline(), isCellularRestricted: useIsCellularRestricted() };
  return useStore(useSession().downloadQueue.progressStore, (progress) =>
    combineDownloadStates(
      statuses.map(({ source, download, hasAssets }) => {
        const isActive = progress[getFileName(source)]?.isActive ?? false;
        return getDownloadState(source, download, { ...network, hasAssets, isActive });
      }),
    ),
  );
}

/** Re-renders its component for each chunk and asset of `target`, and for no other. */
export function useDownloadProgress(target: DownloadTarget): DownloadProgress {
  const statuses = useRequestedSources(target);
  const sources = statuses.map(({ source }) => source);
  const missingAssetBytes = sumBytes(useMissingAssets({ ...target, sources }));
  const missingFileBytes = useStore(useSession().downloadQueue.progressStore, (progress) =>
    sumBy(statuses, ({ source, download }) =>
      source.file && !hasCurrentCopy(download, source)
        ? source.file.sizeBytes - (progress[getFileName(source)]?.receivedBytes ?? 0)
        : 0,
    ),
  );
  const totalBytes = sumBytes(sources.flatMap(({ file, assets = [] }) => [file, ...assets]));
  const receivedBytes = totalBytes - missingFileBytes - missingAssetBytes;
  return { receivedBytes, totalBytes, percent: totalBytes && (receivedBytes * 100) / totalBytes };
}

/** The space that the matching downloads use, partial files included. */
export function useDownloadedBytes(isMatch: (download: Download) => boolean = () => true): number {
  const downloads = useDownloads().filter(isMatch);
  const transfers = downloads.filter((download) => !hasCurrentCopy(download, download));
  const partialBytes = useStore(useSession().downloadQueue.progressStore, (progress) =>
    sumBy(transfers, (download) => progress[getFileName(download)]?.receivedBytes ?? 0),
  );
  return partialBytes + sumBytes(downloads.map(({ savedFile }) => savedFile));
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

  const fileKey = download?.savedFile?.fileKey;
  const isOutdated = path !== undefined && fileKey !== material.fileKey;
  return { state, path, fileKey, isOutdated, startDownload };
}
