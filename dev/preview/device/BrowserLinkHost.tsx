import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { LinkHostProps } from '@/device/link-host';
import { fetchOverSimulatedNetwork } from './network';

/** Unlike a WebView, a frame hides its history, and a site can refuse to be shown in one. */
export function BrowserLinkHost({ url, onProgress, onError }: LinkHostProps): ReactElement | null {
  const [isReachable, setIsReachable] = useState(false);
  const reportError = useEffectEvent(onError);

  // A frame has no error event, so a separate request detects an unreachable host.
  useEffect(() => {
    fetchOverSimulatedNetwork(url, { method: 'HEAD', mode: 'no-cors' }).then(
      () => setIsReachable(true),
      () => reportError(),
    );
  }, [url]);

  if (!isReachable) return null;
  return (
    <iframe
      title="Web page"
      src={url}
      sandbox="allow-forms allow-same-origin allow-scripts"
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
