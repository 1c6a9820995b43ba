import { Paths } from 'expo-file-system';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { WebView } from 'react-native-webview';
import type { PdfHostProps } from '../pdf-host';
import type { PdfEvent } from '../pdf-protocol';
import { installViewerPage } from './pdf-viewer-page';

/** A process that is killed again this soon ran out of memory, and would after every restart. */
const MIN_RESTART_INTERVAL_MS = 15_000;

export function ExpoPdfHost({ ref, onEvent }: PdfHostProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);
  const [restartedAt, setRestartedAt] = useState(0);

  const reportFailure = (): void => onEvent({ type: 'failed', reason: 'unknown' });
  const reportInstallFailure = useEffectEvent(reportFailure);

  useEffect(() => {
    installViewerPage().then(setPageUri, () => reportInstallFailure());
  }, []);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => webViewRef.current?.postMessage(JSON.stringify(command)),
  }));

  function restartWebView(): void {
    if (Date.now() - restartedAt < MIN_RESTART_INTERVAL_MS) reportFailure();
    else setRestartedAt(Date.now());
  }

  if (!pageUri) return null;
  return (
    <WebView
      // Android cannot reuse a WebView whose process has terminated.
      key={restartedAt}
      ref={webViewRef}
      source={{ uri: pageUri }}
      // The library passes a URL outside this list to the system instead of to the next prop.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={Paths.document.uri}
      allowsLinkPreview={false}
      // The page scrolls and zooms by itself, and its text layer has to match the canvas.
      automaticallyAdjustContentInsets={false}
      bounces={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as PdfEvent)}
      onError={reportFailure}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  );
}
