import type { ReactElement } from 'react';
import { usePreference } from '@/hooks/use-preference';
import type { Material } from '@/services/generated/api';
import { parseYouTubeUrl } from '@server/features/materials/links.rules';
import { FilePlayer } from './FilePlayer';
import { playbackRatePreference } from './playback-rate';
import type { PlayerProps } from './player-props';
import { VideoStage, WIDESCREEN_ASPECT_RATIO } from './VideoStage';
import { YouTubePlayer } from './YouTubePlayer';

export function getAspectRatio({ width, height }: Material): number {
  return width && height ? width / height : WIDESCREEN_ASPECT_RATIO;
}

export function VideoPlayer(props: Omit<PlayerProps, 'playbackRate'>): ReactElement {
  const { material, fullScreen } = props;
  const youTubeVideo = material.url ? parseYouTubeUrl(material.url) : null;
  const [playbackRate] = usePreference(playbackRatePreference);
  return (
    <VideoStage aspectRatio={getAspectRatio(material)} isFullScreen={fullScreen.isActive}>
      {youTubeVideo ? (
        <YouTubePlayer {...props} playbackRate={playbackRate} video={youTubeVideo} />
      ) : (
        <FilePlayer {...props} playbackRate={playbackRate} />
      )}
    </VideoStage>
  );
}
