import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { useSession } from '@/session/session-context';
import { Notice } from '../ui/Notice';
import { UnsentEditsSheet } from './UnsentEditsSheet';

interface SyncBannerProps {
  hasRefreshError: boolean;
  onRetry(): void;
}

/** Indicates that the data on screen is a saved copy, and opens the list of unsent edits. */
export function SyncBanner({ hasRefreshError, onRetry }: SyncBannerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const edits = useUnsentEdits();
  const isDelayed = useStore(useSession().mutationQueue.errorStore) !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = (): void => setIsSheetOpen(true);
  const failedCount = edits.filter((edit) => edit.errorCode).length;
  const editsLink = edits.length > 0 && {
    detail: t('sync.toSync', { count: edits.length }),
    onPress: openSheet,
  };

  return (
    <>
      {!isOnline && (
        <Notice tone="warning" icon={CloudOff} message={t('sync.offline')} {...editsLink} />
      )}
      {isOnline && hasRefreshError && (
        <Notice
          tone="warning"
          icon={CloudAlert}
          message={t('sync.refreshFailed')}
          detail={t('common.retry')}
          onPress={onRetry}
        />
      )}
      {isOnline && failedCount > 0 && (
        <Notice
          tone="danger"
          message={t('sync.failedEdits', { count: failedCount })}
          detail={t('sync.review')}
          onPress={openSheet}
        />
      )}
      {isOnline && isDelayed && failedCount === 0 && edits.length > 0 && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message={t('sync.delayedEdits', { count: edits.length })}
          detail={t('sync.review')}
          onPress={openSheet}
        />
      )}
      <UnsentEditsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
