import { useState, type RefObject } from 'react';
import { clamp } from 'es-toolkit/math/clamp';
import type { VideoHostHandle, VideoHostProps, VideoSource } from '@/device/video-host';

interface PlaybackOptions {
  source: VideoSource | undefined;
  startPosition: number;
  expectedDuration: number;
  onPositionChange(seconds: number): void;
  onError(): void;
}

export interface Playback {
  status: 'playing' | 'paused' | 'ended';
  isLoaded: boolean;
  isBuffering: boolean;
  position: number;
  duration: number;
  seekTo(seconds: number): void;
  togglePlayback(): void;
  hostProps: Omit<VideoHostProps, 'ref' | 'source' | 'playbackRate' | 'isMirrored'>;
}

/** Keeps the position and the play state across a new token, a finished download and a retry. */
export function usePlayback(
  hostRef: RefObject<VideoHostHandle | null>,
  { source, startPosition, expectedDuration, onPositionChange, onError }: PlaybackOptions,
): Playback {
  const [status, setStatus] = useState<Playback['status']>('playing');
  const [position, setPosition] = useState(startPosition);
  const [duration, setDuration] = useState(expectedDuration);
  const [isStalled, setIsStalled] = useState(false);
  const [loadedSource, setLoadedSource] = useState<VideoSource | null>(null);
  const isLoaded = loadedSource === source;

  function updatePosition(seconds: number): void {
    if (seconds === position) return;
    setPosition(seconds);
    onPositionChange(seconds);
  }

  function seekTo(seconds: number): void {
    const targetSeconds = clamp(seconds, 0, duration);
    if (isLoaded) hostRef.current?.seekTo(targetSeconds);
    if (status === 'ended' && targetSeconds < duration) setStatus('playing');
    updatePosition(targetSeconds);
  }

  function togglePlayback(): void {
    if (status === 'ended') seekTo(0);
    setStatus(status === 'playing' ? 'paused' : 'playing');
  }

  // Until a source has loaded, the host's events describe the previous source or an empty player.
  const hostProps: Playback['hostProps'] = {
    isPlaying: isLoaded && status === 'playing',
    onLoad(durationSeconds) {
      if (position > 0) hostRef.current?.seekTo(position);
      if (durationSeconds > 0) setDuration(durationSeconds);
      setLoadedSource(source ?? null);
    },
    onTimeUpdate(seconds) {
      if (isLoaded && status !== 'ended') updatePosition(seconds);
    },
    onBufferingChange: setIsStalled,
    onPlayingChange(isPlaying) {
      const reportedStatus = isPlaying ? 'playing' : 'paused';
      if (isLoaded) setStatus((current) => (current === 'ended' ? current : reportedStatus));
    },
    onEnd() {
      if (!isLoaded) return;
      setStatus('ended');
      updatePosition(duration);
    },
    onError() {
      setLoadedSource(null);
      onError();
    },
  };

  const isBuffering = !isLoaded || (isStalled && status === 'playing');
  return { status, isLoaded, isBuffering, position, duration, seekTo, togglePlayback, hostProps };
}
