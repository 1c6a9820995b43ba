import type { Ref } from 'react';
import type { VideoHostHandle } from './video-host';

/** YouTube's embedded player, with its own controls. */
export interface YouTubeHostProps {
  ref?: Ref<VideoHostHandle>;
  /** Must come from `parseYouTubeUrl`: the player's page interpolates it unescaped. */
  videoId: string;
  /** Read once, when the player loads. */
  startSeconds: number;
  width: number;
  height: number;
  isPlaying: boolean;
  playbackRate: number;
  onLoad(): void;
  /** The player knows the duration only once it has started. */
  onDurationChange(seconds: number): void;
  onTimeUpdate(seconds: number): void;
  /** Also after a tap on the player while `isPlaying` is false. */
  onPlay(): void;
  onEnd(): void;
  onError(): void;
}
