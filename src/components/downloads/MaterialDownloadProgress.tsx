import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRunning } from '@/offline/downloads/download-state';
import { createMaterialTarget } from '@/offline/downloads/download-target';
import { useMaterialFile } from '@/queries/downloads/downloads';
import { EmptyState } from '../layout/EmptyState';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { ProgressBar } from '../ui/ProgressBar';
import type { MaterialDownloadProps } from './download-props';
import { useDownloadSummary } from './use-download-summary';

/** The body of a viewer, from its call of `startDownload` until the file is on the phone. */
export function MaterialDownloadProgress({
  courseId,
  material,
}: MaterialDownloadProps): ReactElement {
  const { t } = useTranslation();
  const { startDownload } = useMaterialFile(courseId, material);
  const { state, percent, sizeText, failureText, retryText } = useDownloadSummary(
    createMaterialTarget(courseId, material),
  );

  if (state === 'waitingForConnection') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('downloads.notSavedTitle')}
        description={t('downloads.notSavedDescription')}
      />
    );
  }
  if (state === 'failed') {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="danger"
        title={t('downloads.state.failed')}
        description={failureText}
        action={{
          variant: 'tinted',
          icon: RefreshCw,
          label: t('common.retry'),
          onPress: startDownload,
        }}
      />
    );
  }

  if (retryText) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title={t('downloads.retrying')}
        description={retryText}
      />
    );
  }

  const isStopped = !isRunning(state) && state !== 'notDownloaded';
  return (
    <Message
      icon={Download}
      title={t(`downloads.state.${isStopped ? state : 'downloading'}`)}
      description={sizeText}
      className="grow justify-center py-10"
    >
      <ProgressBar
        percent={percent}
        label={t('downloads.progressLabel', { title: material.title })}
        className="w-56"
      />
      {isStopped && (
        <Button variant="tinted" label={t('downloads.action.resume')} onPress={startDownload} />
      )}
    </Message>
  );
}
