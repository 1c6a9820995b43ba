import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import type { YouTubeHostProps } from '@/device/youtube-host';
import { useSession } from '@/session/session-context';
import type { YouTubeVideo } from '@server/features/materials/links.rules';
import { ChapterTrack } from '../chapters/ChapterTrack';
import { useLoadTimeout } from '../use-load-timeout';
import { useOnlineLoad } from '../use-online-load';
import type { PlayerProps } from './player-props';
import { PlayerMessage } from './PlayerMessage';
import { WIDESCREEN_ASPECT_RATIO } from './VideoStage';

const LOAD_TIMEOUT_MS = 30_000;

type YouTubeEmbedProps = Omit<YouTubeHostProps, 'width' | 'height' | 'onLoad'>;

function YouTubeEmbed(hostProps: YouTubeEmbedProps): ReactElement {
  const { YouTubeHost } = useSession().device;
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const [isLoaded, setIsLoaded] = useState(false);
  const width = Math.min(stageSize.width, stageSize.height * WIDESCREEN_ASPECT_RATIO);

  // The player's page reports nothing when YouTube's script does not arrive.
  useLoadTimeout(!isLoaded, LOAD_TIMEOUT_MS, hostProps.onError);

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      <YouTubeHost
        {...hostProps}
        width={width}
        height={width / WIDESCREEN_ASPECT_RATIO}
        onLoad={() => setIsLoaded(true)}
      />
      {!isLoaded && (
        <View className="absolute">
          <Spinner color="on-media" size="large" />
        </View>
      )}
    </View>
  );
}

export function YouTubePlayer({
  ref,
  video,
  startPosition = video.startSeconds,
  canPlay,
  playbackRate,
  fullScreen,
  chapters,
  overlay,
  renderCaptions,
  onPositionChange,
  onEnd,
}: PlayerProps & { video: YouTubeVideo }): ReactElement {
  const { t } = useTranslation();
  const { failure, reportError, retryLoad } = useOnlineLoad();
  // A retry resumes from here.
  const [position, setPosition] = useState(startPosition);
  const [duration, setDuration] = useState(0);

  function updatePosition(seconds: number): void {
    setPosition(seconds);
    onPositionChange(seconds);
  }

  if (failure) {
    return (
      <PlayerMessage
        title={t(`materials.youTube.${failure}Title`)}
        description={t(`materials.youTube.${failure}Description`)}
        fullScreen={fullScreen}
        onRetry={failure === 'error' ? retryLoad : undefined}
      />
    );
  }
  return (
    <>
      <YouTubeEmbed
        ref={ref}
        videoId={video.videoId}
        startSeconds={position}
        playbackRate={playbackRate}
        isPlaying={canPlay}
        onTimeUpdate={updatePosition}
        onDurationChange={setDuration}
        onEnd={() => onEnd?.()}
        onError={reportError}
      />
      {overlay ?? renderCaptions?.(true)}
      {/* YouTube's own seek bar cannot be marked, so the chapters lie along the bottom edge. */}
      {chapters.length > 0 && duration > 0 && (
        <View className="absolute inset-x-0 bottom-0" style={{ pointerEvents: 'none' }}>
          <ChapterTrack chapters={chapters} position={position} duration={duration} />
        </View>
      )}
    </>
  );
}
