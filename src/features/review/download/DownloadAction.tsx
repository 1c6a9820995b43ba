import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { hasTransfer } from '@/offline/downloads/download-state';
import { useDownloadActions } from '@/queries/downloads/downloads.commands';
import type { SubmissionDownload } from './use-submission-download';

/** The header button that starts or cancels the download, or removes a complete one. */
export function DownloadAction({ download }: { download: SubmissionDownload }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { cancelDownload } = useDownloadActions(download.target);

  if (hasTransfer(download.state))
    return <IconButton icon={X} label={t('downloads.action.cancel')} onPress={cancelDownload} />;
  if (download.savedCount < download.submissionCount) {
    return (
      <IconButton
        icon={Download}
        label={t('review.download.start')}
        isLoading={download.startAction.isPending}
        onPress={download.startAction.run}
      />
    );
  }
  return (
    <>
      <IconButton
        variant="tinted"
        icon={CloudCheck}
        label={t('review.download.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('review.download.removeTitle')}
        description={t('review.download.removeDescription')}
        confirmLabel={t('common.remove')}
        onConfirm={() => {
          setIsConfirming(false);
          download.removeDownload();
        }}
      />
    </>
  );
}
