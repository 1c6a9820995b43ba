import { applicationId } from 'expo-application';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import UntypedYoutubeIframe, {
  PLAYER_STATES,
  type YoutubeIframeProps,
  type YoutubeIframeRef,
} from 'react-native-youtube-iframe';
import type { YouTubeHostProps } from '../youtube-host';

// The library declares its component with `React.VFC`, which React 19 removed.
const YoutubeIframe: ComponentType<YoutubeIframeProps> = UntypedYoutubeIframe;

const TIME_UPDATE_INTERVAL_MS = 250;

/**
 * The local page listens for the library's commands on `window`, while Android dispatches them on
 * `document`, and it has no handler for the playback rate.
 */
const PAGE_SCRIPT = `
  document.addEventListener('message', (event) => {
    window.dispatchEvent(new MessageEvent('message', { data: event.data }));
  });
  window.addEventListener('message', (event) => {
    if (event.origin) return;
    const { eventName, meta } = JSON.parse(event.data);
    if (eventName === 'setPlaybackRate') player.setPlaybackRate(meta.playbackRate);
  });
  true;
`;

export function ExpoYouTubeHost({
  ref,
  startSeconds,
  isPlaying,
  onLoad,
  onDurationChange,
  onTimeUpdate,
  onPlay,
  onEnd,
  onError,
  ...playerProps
}: YouTubeHostProps): ReactElement {
  const playerRef = useRef<YoutubeIframeRef>(null);
  const [playerState, setPlayerState] = useState(PLAYER_STATES.UNSTARTED);
  const reportTime = useEffectEvent(() => {
    void playerRef.current?.getCurrentTime().then(onTimeUpdate);
  });

  useImperativeHandle(ref, () => ({
    seekTo: (seconds) => playerRef.current?.seekTo(seconds, true),
  }));
  // The player has no time event.
  useEffect(() => {
    if (playerState === PLAYER_STATES.PAUSED) reportTime();
    if (playerState !== PLAYER_STATES.PLAYING) return undefined;
    const timer = setInterval(() => reportTime(), TIME_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playerState]);

  function handleStateChange(state: PLAYER_STATES): void {
    setPlayerState(state);
    if (state === PLAYER_STATES.PLAYING) {
      onPlay();
      void playerRef.current?.getDuration().then(onDurationChange);
    }
    if (state === PLAYER_STATES.ENDED) onEnd();
  }

  return (
    <YoutubeIframe
      {...playerProps}
      ref={playerRef}
      // Without both, the library loads a third party's page. It compares this URL with the page's
      // own, whose host is in lower case.
      useLocalHTML
      baseUrlOverride={`https://${applicationId}`.toLowerCase()}
      initialPlayerParams={{ start: Math.floor(startSeconds) }}
      play={isPlaying}
      onReady={onLoad}
      onChangeState={handleStateChange}
      onError={onError}
      webViewProps={{
        injectedJavaScript: PAGE_SCRIPT,
        onRenderProcessGone: onError,
        onContentProcessDidTerminate: onError,
      }}
    />
  );
}
