import { Asset } from 'expo-asset';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { PdfHostProps } from '@/device/pdf-host';
import type { PdfEvent } from '@/device/pdf-protocol';
import viewerPageAssetId from '@assets/generated/pdf-viewer.html';

/** Emulates the object that react-native-webview injects before a page's own scripts. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };
</script>`;

/** Runs the phone's viewer page in an iframe. */
export function BrowserPdfHost({ ref, onEvent }: PdfHostProps): ReactElement | null {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string | null>(null);

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frameRef.current?.contentWindow) onEvent(JSON.parse(data) as PdfEvent);
  });

  useEffect(() => {
    void fetch(Asset.fromModule(viewerPageAssetId).uri)
      .then((response) => response.text())
      .then(setHtml);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(command)),
  }));

  if (!html) return null;
  return (
    <iframe
      ref={frameRef}
      title="PDF"
      srcDoc={BRIDGE_SCRIPT + html}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
