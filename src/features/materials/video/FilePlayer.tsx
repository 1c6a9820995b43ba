import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { VideoHostHandle } from '@/device/video-host';
import { useSession } from '@/session/session-context';
import { FilePlayerFailure } from './FilePlayerFailure';
import type { PlayerProps } from './player-props';
import { PosterBackdrop } from './PosterBackdrop';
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
  chapters,
  isMirrored = false,
  prompt,
  renderCaptions,
  onPositionChange,
  onEnd,
}: PlayerProps): ReactElement {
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

  // After the render, so that a seek from `onEnd` changes `isPlaying` and restarts the host.
  const reportEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (playback.status === 'ended') reportEnd();
  }, [playback.status]);

  const poster = material.posterKey ? <PosterBackdrop posterKey={material.posterKey} /> : null;
  if (failure) {
    return (
      <>
        {poster}
        <FilePlayerFailure failure={failure} fullScreen={fullScreen} onRetry={retryLoad} />
      </>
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
          isMirrored={isMirrored}
          playbackRate={playbackRate}
        />
      )}
      {!playback.isLoaded && poster}
      {prompt ?? (
        <VideoControls
          playback={playback}
          title={material.title}
          chapters={chapters}
          fullScreen={fullScreen}
          renderCaptions={renderCaptions}
        />
      )}
    </>
  );
}
