import { t } from 'i18next';
import { describeErrorCode } from '@/lib/error-messages';
import { formatBytes } from '@/lib/format-bytes';
import { joinDetails } from '@/lib/join-details';
import type { Download } from '@/offline/downloads/download';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import type { DownloadProgress } from '@/queries/downloads/downloads';
import type { ContentModule } from '@/services/generated/api';

/** "61 of 96 MB", or "640 KB of 96 MB" when the units differ. */
export function formatByteProgress({ receivedBytes, totalBytes }: DownloadProgress): string {
  const total = formatBytes(totalBytes);
  const receivedSize = formatBytes(receivedBytes);
  const [value = '', unit = ''] = receivedSize.split(/\s/);
  const received = receivedBytes === 0 || total.endsWith(unit) ? value : receivedSize;
  return t('downloads.byteProgress', { received, total });
}

export function formatFileTotal(count: number, sizeBytes: number): string {
  return joinDetails([count > 0 && t('downloads.fileCount', { count }), formatBytes(sizeBytes)]);
}

/** "2 on this phone" for a downloaded module with materials that need a connection. */
export function describePartialModule(
  { sources }: DownloadTarget,
  { materials }: ContentModule,
): string | undefined {
  if (sources.length === materials.length) return undefined;
  return t('downloads.partlyOnPhone', { savedCount: sources.length });
}

export function describeShortfall(shortfallBytes: number): string {
  return t('downloads.shortfall', { size: formatBytes(shortfallBytes) });
}

/** The cause of the first failure among `downloads`. */
export function describeFailure(downloads: (Download | undefined)[]): string | undefined {
  const failure = downloads.find((download) => download?.status === 'failed');
  if (!failure?.errorCode) return undefined;
  return failure.errorCode === 'disk_full' && failure.shortfallBytes > 0
    ? describeShortfall(failure.shortfallBytes)
    : describeErrorCode(failure.errorCode);
}
