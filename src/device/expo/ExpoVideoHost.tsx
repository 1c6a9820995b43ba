import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoHostProps } from '../video-host';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  // Android's default raises and lowers the voice with the speed.
  player.preservesPitch = true;
}

function applyPlayback(player: VideoPlayer, isPlaying: boolean, playbackRate: number): void {
  if (isPlaying) {
    // Setting the rate starts playback on iOS, so a paused player gets it when it resumes.
    player.playbackRate = playbackRate;
    player.play();
  } else {
    player.pause();
  }
}

function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

export function ExpoVideoHost({
  ref,
  source,
  isPlaying,
  isMirrored,
  playbackRate,
  onLoad,
  onTimeUpdate,
  onBufferingChange,
  onPlayingChange,
  onEnd,
  onError,
}: VideoHostProps): ReactElement {
  const player = useVideoPlayer(null, configurePlayer);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({ seekTo: (seconds) => seekPlayer(player, seconds) }), [player]);
  useEffect(
    () => applyPlayback(player, isPlaying, playbackRate),
    [player, isPlaying, playbackRate],
  );
  useEffect(() => {
    player.replaceAsync(source).catch(() => reportError());
  }, [player, source]);

  useEventListener(player, 'sourceLoad', ({ duration }) => {
    // iOS also sends this event for a source that failed.
    if (player.status !== 'error') onLoad(duration);
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    else onBufferingChange(status === 'loading');
  });
  useEventListener(player, 'playingChange', (event) => {
    // Buffering also stops playback, and may be over by the time that its event arrives.
    const isCurrent = player.status === 'readyToPlay' && event.isPlaying === player.playing;
    if (isCurrent && event.isPlaying !== isPlaying) onPlayingChange(event.isPlaying);
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeUpdate(currentTime));
  useEventListener(player, 'playToEnd', onEnd);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView draws outside the view tree, so a transform cannot flip it.
      surfaceType="textureView"
      style={[StyleSheet.absoluteFill, { transform: [{ scaleX: isMirrored ? -1 : 1 }] }]}
    />
  );
}
