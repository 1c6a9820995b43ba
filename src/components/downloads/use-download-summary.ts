import { useStore } from 'zustand';
import { describeErrorCode } from '@/lib/error-messages';
import { formatBytes } from '@/lib/format-bytes';
import { countOriginals } from '@/offline/downloads/asset';
import { getFileName, hasCurrentCopy } from '@/offline/downloads/download';
import { hasTransfer, isRunning, type DownloadState } from '@/offline/downloads/download-state';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import {
  useDownloadProgress,
  useDownloadState,
  useMissingAssets,
  useTargetDownloads,
} from '@/queries/downloads/downloads';
import { useSession } from '@/session/session-context';
import { describeFailure, formatByteProgress, formatFileTotal } from './download-text';

export interface DownloadSummary {
  state: DownloadState;
  percent: number;
  remainingBytes: number;
  hasSavedCopy: boolean;
  /** A transfer's progress; otherwise the size of what is left to download, or of what is saved. */
  sizeText: string;
  failureText: string | undefined;
  /** The cause of a running transfer's retry. */
  retryText: string | undefined;
}

export function useDownloadSummary(target: DownloadTarget): DownloadSummary {
  const { kind, sources } = target;
  const state = useDownloadState(target);
  const downloads = useTargetDownloads(target);
  const missingAssets = useMissingAssets(target);
  const progress = useDownloadProgress(target);
  const remainingBytes = progress.totalBytes - progress.receivedBytes;
  const retryErrorCode = useStore(useSession().downloadQueue.progressStore, (transfers) =>
    sources.map((source) => transfers[getFileName(source)]?.retryErrorCode).find(Boolean),
  );

  function describeSize(): string {
    if (hasTransfer(state)) return formatByteProgress(progress);
    if (kind === 'material') return formatBytes(progress.totalBytes);
    const files = sources.flatMap(({ file }) => file ?? []);
    if (state === 'downloaded') {
      const imageCount = countOriginals(sources.flatMap(({ assets = [] }) => assets));
      return formatFileTotal(files.length + imageCount, progress.totalBytes);
    }
    const missing = sources.filter((source, index) => !hasCurrentCopy(downloads[index], source));
    return formatFileTotal(missing.length + countOriginals(missingAssets), remainingBytes);
  }

  return {
    state,
    percent: progress.percent,
    remainingBytes,
    hasSavedCopy: downloads.some((download) => download?.savedFile),
    sizeText: describeSize(),
    failureText: describeFailure(downloads),
    retryText: retryErrorCode && isRunning(state) ? describeErrorCode(retryErrorCode) : undefined,
  };
}
