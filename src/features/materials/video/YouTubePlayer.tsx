import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spinner } from '@/components/ui/Spinner';
import type { YouTubeHostProps } from '@/device/youtube-host';
import { mergeClasses } from '@/lib/class-names';
import { useSession } from '@/session/session-context';
import type { YouTubeVideo } from '@server/features/materials/links.rules';
import { ChapterTrack } from '../chapters/ChapterTrack';
import { useLoadTimeout } from '../use-load-timeout';
import { useOnlineLoad } from '../use-online-load';
import type { PlayerProps } from './player-props';
import { PlayerMessage } from './PlayerMessage';
import { WIDESCREEN_ASPECT_RATIO } from './VideoStage';

const LOAD_TIMEOUT_MS = 30_000;

interface YouTubeEmbedProps extends Omit<YouTubeHostProps, 'width' | 'height' | 'onLoad'> {
  isFullScreen: boolean;
}

function YouTubeEmbed({ isFullScreen, ...hostProps }: YouTubeEmbedProps): ReactElement {
  const { YouTubeHost } = useSession().device;
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const [isLoaded, setIsLoaded] = useState(false);
  const width = Math.min(stageSize.width, stageSize.height * WIDESCREEN_ASPECT_RATIO);

  // The player's page reports nothing when YouTube's script does not arrive.
  useLoadTimeout(!isLoaded, LOAD_TIMEOUT_MS, hostProps.onError);

  return (
    <View
      className={mergeClasses(
        'items-center justify-center',
        isFullScreen ? 'flex-1' : 'aspect-video w-full',
      )}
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
  prompt,
  renderCaptions,
  onPositionChange,
  onPlay,
  onEnd,
}: PlayerProps & { video: YouTubeVideo }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
        isFullScreen={fullScreen.isActive}
        videoId={video.videoId}
        startSeconds={position}
        playbackRate={playbackRate}
        isPlaying={canPlay}
        onTimeUpdate={updatePosition}
        onDurationChange={setDuration}
        onPlay={() => onPlay?.()}
        onEnd={() => onEnd?.()}
        onError={reportError}
      />
      {/* YouTube's developer policies forbid covering any part of its player. */}
      <View testID="player-footer" style={fullScreen.isActive && { paddingBottom: insets.bottom }}>
        {chapters.length > 0 && duration > 0 && (
          <View className="px-5 py-2">
            <ChapterTrack chapters={chapters} position={position} duration={duration} />
          </View>
        )}
        {prompt ?? renderCaptions?.(false)}
      </View>
    </>
  );
}
