import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { SubmissionDownload } from './use-submission-download';

/** The header button that starts the download, or removes a complete one. */
export function DownloadAction({ download }: { download: SubmissionDownload }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (download.savedCount < download.submissionCount) {
    return (
      <IconButton
        icon={Download}
        label={t('review.download.start')}
        isLoading={download.isRunning}
        onPress={download.startDownload}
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
