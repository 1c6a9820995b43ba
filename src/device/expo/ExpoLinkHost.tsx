import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { isWebUrl } from '@/lib/web-url';
import type { LinkHostProps } from '../link-host';

/** Pages build their inline frames from these. */
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export function ExpoLinkHost({
  ref,
  url,
  onProgress,
  onNavigate,
  onError,
}: LinkHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      // The library hands a URL outside this list to another app, so the callback filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isWebUrl(request.url) || EMPTY_FRAME_URLS.includes(request.url)
      }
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
