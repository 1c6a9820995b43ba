import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/components/downloads/download-text';
import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/lib/error-messages';
import { hasTransfer, isRunning, type DownloadState } from '@/offline/downloads/download-state';
import { useTargetDownloads } from '@/queries/downloads/downloads';
import { useDownloadActions } from '@/queries/downloads/downloads.commands';
import type { SubmissionDownload } from './use-submission-download';

interface DownloadNoticeProps {
  download: SubmissionDownload;
}

function TransferNotice({ download }: DownloadNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { target, state, savedCount, submissionCount } = download;
  const { resumeDownload, resumeOnCellular } = useDownloadActions(target);
  const failureText = describeFailure(useTargetDownloads(target));

  if (isRunning(state)) {
    const position = Math.min(savedCount + 1, submissionCount);
    const message = t('review.download.progress', { position, submissionCount });
    return <Notice tone="primary" icon={Download} message={message} />;
  }
  const noticeProps: Partial<Record<DownloadState, Partial<ComponentProps<typeof Notice>>>> = {
    waitingForWifi: {
      icon: WifiOff,
      detail: t('downloads.action.useCellularShort'),
      onPress: resumeOnCellular,
    },
    paused: { detail: t('downloads.action.resume'), onPress: resumeDownload },
    failed: { tone: 'danger', detail: t('common.retry'), onPress: resumeDownload },
  };
  const message = (state === 'failed' && failureText) || t(`downloads.state.${state}`);
  return <Notice tone="warning" icon={Download} message={message} {...noticeProps[state]} />;
}

export function DownloadNotice({ download }: DownloadNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { savedCount, submissionCount } = download;
  const { error, run: startDownload } = download.startAction;

  if (hasTransfer(download.state)) return <TransferNotice download={download} />;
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
