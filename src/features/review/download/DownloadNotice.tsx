import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeepAwake } from '@/components/KeepAwake';
import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/lib/error-messages';
import type { SubmissionDownload } from './use-submission-download';

interface DownloadNoticeProps {
  download: SubmissionDownload;
}

function ProgressNotice({ download }: DownloadNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { savedCount, submissionCount } = download;
  const position = Math.min(savedCount + 1, submissionCount);
  return (
    <>
      <KeepAwake />
      <Notice
        tone="primary"
        icon={Download}
        message={t('review.download.progress', { position, submissionCount })}
        detail={t('review.download.stop')}
        onPress={download.stopDownload}
      />
    </>
  );
}

export function DownloadNotice({ download }: DownloadNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { savedCount, submissionCount, error, startDownload } = download;

  if (download.isRunning) return <ProgressNotice download={download} />;
  if (savedCount > 0 && savedCount === submissionCount) {
    const message = t('review.download.complete', { count: savedCount });
    return <Notice tone="primary" icon={CircleCheck} message={message} />;
  }
  if (error) {
    const message = describeError(error);
    return (
      <Notice tone="danger" message={message} detail={t('common.retry')} onPress={startDownload} />
    );
  }
  if (savedCount === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon={Download}
      message={t('review.download.partial', { savedCount, submissionCount })}
      detail={t('review.download.resume')}
      onPress={startDownload}
    />
  );
}
