import type { ConnectivityState } from '@/device/connectivity';
import type { AppErrorCode } from '@/lib/app-error';
import type { MaterialType, StoredFile } from '@/services/generated/api';
import type { Preference } from '@/stores/preferences.store';
import { getFileExtension } from '@server/features/files/files.rules';
import type { Asset } from './asset';

export type RemoteFile = Pick<StoredFile, 'fileKey' | 'sizeBytes' | 'md5' | 'mime'>;

/** A material, or a submission that staff review, that can be used offline. */
export interface DownloadSource {
  /** The material's or submission's id. */
  id: string;
  courseId: string;
  /** For a submission: its milestone's id. */
  moduleId: string;
  title: string;
  type: MaterialType | 'submission';
  /** The newest version that the server has reported. Null for a lesson or a submission. */
  file: RemoteFile | null;
  /** Absent from a record that release 1.1.0 stored, until its course is refreshed. */
  assets?: Asset[];
}

/** A material without a `file` has a record only during its transfer. */
export interface Download extends DownloadSource {
  /** The verified copy on the phone. It is outdated when it differs from `file`. */
  savedFile: RemoteFile | null;
  /** The status of the transfer of `file` and `assets`; `idle` when there is no transfer. */
  status: 'idle' | 'pending' | 'paused' | 'failed';
  sequence: number;
  /** Exempts this transfer from the Wi-Fi only preference. */
  allowsCellular: boolean;
  errorCode: AppErrorCode | null;
  /** With the `errorCode` `disk_full`: the space to free. */
  shortfallBytes: number;
}

export const wifiOnlyPreference: Preference<boolean> = {
  id: 'downloads-wifi-only',
  scope: 'device',
  defaultValue: true,
};

/** Includes the material's id, because the materials of a duplicated course can share a file key. */
export function getFileName({ id, file }: Pick<DownloadSource, 'id' | 'file'>): string {
  return file ? `${file.fileKey}_${id}.${getFileExtension(file.mime)}` : id;
}

/** Changes with the material's content, which aborts a transfer of the old content. */
export function getTransferId({ id, file, assets }: DownloadSource): string {
  return JSON.stringify([id, file?.fileKey, assets]);
}

export function getPartialFileName(source: DownloadSource): string {
  return `${getFileName(source)}.part`;
}

export function getSavedFileName({ id, savedFile }: Download): string | null {
  return savedFile && getFileName({ id, file: savedFile });
}

/** True also for a source without a file. */
export function hasCurrentCopy(download: Download | undefined, { file }: DownloadSource): boolean {
  return download?.savedFile?.fileKey === file?.fileKey;
}

export function isCellularRestricted(network: ConnectivityState, isWifiOnly: boolean): boolean {
  return isWifiOnly && network.isOnline && !network.isWifi;
}

export function isRunnable({ status, allowsCellular }: Download, isRestricted: boolean): boolean {
  return status === 'pending' && (allowsCellular || !isRestricted);
}

export function sumBytes(parts: ({ sizeBytes: number } | null)[]): number {
  return parts.reduce((sum, part) => sum + (part?.sizeBytes ?? 0), 0);
}
