import type { Ref } from 'react';

export interface VideoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoHostHandle {
  seekTo(seconds: number): void;
}

/** A video surface without controls, which fills its parent. */
export interface VideoHostProps {
  ref?: Ref<VideoHostHandle>;
  /** A new object loads the video again from its start. */
  source: VideoSource;
  isPlaying: boolean;
  isMirrored: boolean;
  playbackRate: number;
  /** `source` can now play and seek. */
  onLoad(durationSeconds: number): void;
  onTimeUpdate(seconds: number): void;
  onBufferingChange(isBuffering: boolean): void;
  /** The system paused or resumed playback, for example around a phone call. */
  onPlayingChange(isPlaying: boolean): void;
  onEnd(): void;
  onError(): void;
}
