import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { VideoHostProps, VideoSource } from '@/device/video-host';
import { fetchOverSimulatedNetwork } from './network';

/** A `<video>` element sends no headers, so the preview fetches the whole file. */
async function fetchObjectUrl({ uri, headers }: VideoSource, signal: AbortSignal): Promise<string> {
  const fetchFile = uri.startsWith('blob:') ? fetch : fetchOverSimulatedNetwork;
  const response = await fetchFile(uri, { headers, signal });
  if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

export function BrowserVideoHost({
  ref,
  source,
  isPlaying,
  isMirrored,
  playbackRate,
  ...handlers
}: VideoHostProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(handlers.onError);
  const reportPlayingChange = useEffectEvent(handlers.onPlayingChange);

  useImperativeHandle(ref, () => ({
    seekTo(seconds) {
      if (videoRef.current) videoRef.current.currentTime = seconds;
    },
  }));

  useEffect(() => {
    const controller = new AbortController();
    fetchObjectUrl(source, controller.signal).then(setObjectUrl, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [source]);
  useEffect(() => () => URL.revokeObjectURL(objectUrl ?? ''), [objectUrl]);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    video.playbackRate = playbackRate;
    if (!isPlaying) return video.pause();
    video.play().catch((error: DOMException) => {
      // Browsers refuse to play with sound before the first tap on the page.
      if (error.name === 'NotAllowedError') reportPlayingChange(false);
    });
  }, [isPlaying, playbackRate]);

  return (
    <video
      ref={videoRef}
      src={objectUrl}
      playsInline
      onLoadedMetadata={({ currentTarget }) => handlers.onLoad(currentTarget.duration)}
      onTimeUpdate={({ currentTarget }) => handlers.onTimeUpdate(currentTarget.currentTime)}
      onWaiting={() => handlers.onBufferingChange(true)}
      onCanPlay={() => handlers.onBufferingChange(false)}
      onEnded={handlers.onEnd}
      onError={handlers.onError}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
