import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { isWebUrl } from '@/lib/web-url';
import type { LinkHostProps } from '../link-host';
import { useCameraExposure } from './use-camera-exposure';

/** Pages build their inline frames from these. */
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];
const DOCUMENT_PATH_PATTERN = /\.(pdf|docx?|pptx?|xlsx?|zip)$/i;

/** Android's WebView refuses `http:`, and saves a document to Downloads instead of showing it. */
function isUnsupportedUrl(url: string): boolean {
  if (Platform.OS !== 'android') return false;
  const { protocol, pathname } = new URL(url);
  return protocol === 'http:' || DOCUMENT_PATH_PATTERN.test(pathname);
}

export function ExpoLinkHost({
  ref,
  url,
  onProgress,
  onNavigate,
  onUnsupportedUrl,
  onError,
}: LinkHostProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));

  const cameraExposure = useCameraExposure();
  // Android does not pass the first request to `filterRequest`.
  const isUnsupported = isUnsupportedUrl(url) || cameraExposure === 'exposed';
  const reportUnsupportedUrl = useEffectEvent(onUnsupportedUrl);
  useEffect(() => {
    if (isUnsupported) reportUnsupportedUrl(url);
  }, [isUnsupported, url]);

  function filterRequest(request: { url: string }): boolean {
    if (!isWebUrl(request.url)) return EMPTY_FRAME_URLS.includes(request.url);
    if (!isUnsupportedUrl(request.url)) return true;
    onUnsupportedUrl(request.url);
    return false;
  }

  if (isUnsupported || cameraExposure === 'pending') return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      // The library passes a URL outside this list to another app, so the callback filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={filterRequest}
      allowFileAccess={false}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      // Android would load a link to a new window in a hidden WebView that has no URL filter.
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (!isWebUrl(targetUrl)) return;
        webViewRef.current?.injectJavaScript(
          `location.assign(${JSON.stringify(targetUrl)}); true;`,
        );
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(page) => {
        if (isWebUrl(page.url)) onNavigate({ url: page.url, canGoBack: page.canGoBack });
      }}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
