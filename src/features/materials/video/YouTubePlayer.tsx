import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { useSession } from '@/providers/session-context';
import type { YouTubeVideo } from '@server/features/materials/links.rules';
import { useOnlineLoad } from '../use-online-load';
import type { PlayerProps } from './player-props';
import { PlayerMessage } from './PlayerMessage';
import { WIDESCREEN_ASPECT_RATIO } from './VideoStage';

const LOAD_TIMEOUT_MS = 30_000;

interface YouTubePlayerProps extends PlayerProps {
  video: YouTubeVideo;
}

function YouTubeEmbed({
  ref,
  video,
  startPosition,
  playbackRate,
  onPositionChange,
  onError,
}: YouTubePlayerProps & { onError(): void }): ReactElement {
  const { YouTubeHost } = useSession().device;
  const isFocused = useIsFocused();
  const windowSize = useWindowDimensions();
  const [isLoaded, setIsLoaded] = useState(false);
  const reportTimeout = useEffectEvent(onError);
  const width = Math.min(windowSize.width, windowSize.height * WIDESCREEN_ASPECT_RATIO);

  // The player's page reports nothing when YouTube's script does not arrive.
  useEffect(() => {
    const timer = isLoaded ? undefined : setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <View className="absolute inset-0 items-center justify-center">
      <YouTubeHost
        ref={ref}
        videoId={video.videoId}
        startSeconds={startPosition ?? video.startSeconds}
        width={width}
        height={width / WIDESCREEN_ASPECT_RATIO}
        isPlaying={isFocused}
        playbackRate={playbackRate}
        onLoad={() => setIsLoaded(true)}
        onTimeUpdate={(seconds) => onPositionChange?.(seconds)}
        onError={onError}
      />
      {!isLoaded && (
        <View className="absolute">
          <Spinner color="on-media" size="large" />
        </View>
      )}
    </View>
  );
}

export function YouTubePlayer(props: YouTubePlayerProps): ReactElement {
  const { t } = useTranslation();
  const { failure, reportError, retryLoad } = useOnlineLoad();
  if (!failure) return <YouTubeEmbed {...props} onError={reportError} />;
  return (
    <PlayerMessage
      title={t(`materials.youTube.${failure}Title`)}
      description={t(`materials.youTube.${failure}Description`)}
      fullScreen={props.fullScreen}
      onRetry={failure === 'error' ? retryLoad : undefined}
    />
  );
}
