import { hasCurrentCopy, type Download, type DownloadSource } from './download';

/** In order of precedence: several files together have the first state that any of them has. */
const DOWNLOAD_STATES = [
  'notDownloaded',
  'downloading',
  'queued',
  'waitingForConnection',
  'waitingForWifi',
  'failed',
  'paused',
  'outdated',
  'downloaded',
] as const;

export type DownloadState = (typeof DOWNLOAD_STATES)[number];

interface TransferConditions {
  hasAssets: boolean;
  isActive: boolean;
  isOnline: boolean;
  isCellularRestricted: boolean;
}

export function getDownloadState(
  source: DownloadSource,
  download: Download | undefined,
  { hasAssets, isActive, isOnline, isCellularRestricted }: TransferConditions,
): DownloadState {
  const hasFile = hasCurrentCopy(download, source);
  if (hasFile && hasAssets) return 'downloaded';
  if (!download) return 'notDownloaded';
  if (download.status === 'idle') return hasFile ? 'notDownloaded' : 'outdated';
  if (download.status !== 'pending') return download.status;
  if (!isOnline) return 'waitingForConnection';
  if (isCellularRestricted && !download.allowsCellular) return 'waitingForWifi';
  return isActive ? 'downloading' : 'queued';
}

export function combineDownloadStates(states: DownloadState[]): DownloadState {
  return DOWNLOAD_STATES.find((state) => states.includes(state)) ?? 'notDownloaded';
}

/** True from the request for a download until it completes or is cancelled. */
export function hasTransfer(state: DownloadState): boolean {
  return state !== 'notDownloaded' && state !== 'outdated' && state !== 'downloaded';
}

export function isRunning(state: DownloadState): boolean {
  return state === 'downloading' || state === 'queued';
}
