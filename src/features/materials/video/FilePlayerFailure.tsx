import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeErrorCode } from '@/lib/error-messages';
import { PlayerMessage } from './PlayerMessage';
import type { FullScreen } from './use-full-screen';
import type { VideoFailure } from './use-video-source';

interface FilePlayerFailureProps {
  failure: VideoFailure;
  fullScreen: FullScreen;
  onRetry(): void;
}

export function FilePlayerFailure({
  failure,
  fullScreen,
  onRetry,
}: FilePlayerFailureProps): ReactElement {
  const { t } = useTranslation();
  if (failure === 'offline') {
    return (
      <PlayerMessage
        title={t('materials.video.offlineTitle')}
        description={t('materials.video.offlineDescription')}
        fullScreen={fullScreen}
      />
    );
  }
  return (
    <PlayerMessage
      title={t('materials.video.errorTitle')}
      description={
        failure === 'unplayable' ? t('materials.video.unplayable') : describeErrorCode(failure)
      }
      fullScreen={fullScreen}
      onRetry={onRetry}
    />
  );
}
