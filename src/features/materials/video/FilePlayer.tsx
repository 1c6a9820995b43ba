import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VideoHostHandle } from '@/device/video-host';
import { describeErrorCode } from '@/lib/error-messages';
import { useSession } from '@/session/session-context';
import type { PlayerProps } from './player-props';
import { PlayerMessage } from './PlayerMessage';
import { usePlayback } from './use-playback';
import { useVideoSource } from './use-video-source';
import { VideoControls } from './VideoControls';

/** Plays an uploaded video. */
export function FilePlayer({
  ref,
  module,
  material,
  startPosition = 0,
  canPlay,
  playbackRate,
  fullScreen,
  onPositionChange,
}: PlayerProps): ReactElement {
  const { t } = useTranslation();
  const { VideoHost } = useSession().device;
  const hostRef = useRef<VideoHostHandle>(null);
  const { source, failure, reportError, retryLoad } = useVideoSource(module.courseId, material);
  const playback = usePlayback(hostRef, {
    source,
    startPosition,
    expectedDuration: material.durationSeconds ?? 0,
    onPositionChange,
    onError: reportError,
  });
  useImperativeHandle(ref, () => ({
    seekTo(seconds) {
      playback.seekTo(seconds);
      if (playback.status === 'paused') playback.togglePlayback();
    },
  }));

  if (failure === 'offline') {
    return (
      <PlayerMessage
        title={t('materials.video.offlineTitle')}
        description={t('materials.video.offlineDescription')}
        fullScreen={fullScreen}
      />
    );
  }
  if (failure) {
    return (
      <PlayerMessage
        title={t('materials.video.errorTitle')}
        description={
          failure === 'unplayable' ? t('materials.video.unplayable') : describeErrorCode(failure)
        }
        fullScreen={fullScreen}
        onRetry={retryLoad}
      />
    );
  }
  return (
    <>
      {source && (
        <VideoHost
          {...playback.hostProps}
          ref={hostRef}
          source={source}
          isPlaying={canPlay && playback.hostProps.isPlaying}
          playbackRate={playbackRate}
        />
      )}
      <VideoControls playback={playback} title={material.title} fullScreen={fullScreen} />
    </>
  );
}
