import Play from 'lucide-react-native/icons/play';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { YouTubeHostProps } from '@/device/youtube-host';
import { formatPlaybackTime } from '@/lib/format-playback-time';

const EMBED_ORIGIN = 'https://www.youtube-nocookie.com';

function sendCommand(frame: HTMLIFrameElement | null, func: string, args: unknown[]): void {
  frame?.contentWindow?.postMessage(JSON.stringify({ event: 'command', func, args }), EMBED_ORIGIN);
}

/** Contacts YouTube only after a tap, so that tests and screenshots reach no outside host. */
export function BrowserYouTubeHost({
  ref,
  videoId,
  startSeconds,
  width,
  height,
  playbackRate,
  onLoad,
}: YouTubeHostProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [embedUrl, setEmbedUrl] = useState<string>();

  useImperativeHandle(ref, () => ({
    seekTo: (seconds) => sendCommand(frameRef.current, 'seekTo', [seconds, true]),
  }));
  useEffect(() => sendCommand(frameRef.current, 'setPlaybackRate', [playbackRate]), [playbackRate]);
  useEffect(onLoad, [onLoad]);

  if (!embedUrl) {
    const query = `autoplay=1&enablejsapi=1&start=${Math.floor(startSeconds)}`;
    return (
      <Button
        variant="muted"
        icon={Play}
        label={`Play on YouTube from ${formatPlaybackTime(startSeconds)}`}
        onPress={() => setEmbedUrl(`${EMBED_ORIGIN}/embed/${videoId}?${query}`)}
      />
    );
  }
  return (
    <iframe
      ref={frameRef}
      title="YouTube"
      src={embedUrl}
      allow="autoplay; fullscreen"
      style={{ width, height, border: 0 }}
    />
  );
}
