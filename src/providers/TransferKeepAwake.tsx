import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { KeepAwake } from '@/components/KeepAwake';
import { useIsOnline } from '@/hooks/use-is-online';
import { isRunnable } from '@/offline/downloads/download';
import { useIsCellularRestricted } from '@/queries/downloads/use-is-cellular-restricted';
import { useSession } from '@/session/session-context';

/** The system suspends the app, and with it the transfers, when the display turns off. */
export function TransferKeepAwake(): ReactElement | null {
  const { downloadQueue, uploadQueue } = useSession();
  const isOnline = useIsOnline();
  const isRestricted = useIsCellularRestricted();
  const isDownloading = useStore(downloadQueue.store, (downloads) =>
    Object.values(downloads).some((download) => isRunnable(download, isRestricted)),
  );
  const isUploading = useStore(uploadQueue.store, (uploads) =>
    Object.values(uploads).some(({ status }) => status === 'pending'),
  );
  return isOnline && (isDownloading || isUploading) ? <KeepAwake /> : null;
}
