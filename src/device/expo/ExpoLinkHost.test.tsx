import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { webViewCommands } from '@dev/testing/web-view-mock';
import { ExpoLinkHost } from './ExpoLinkHost';

jest.mock('react-native-webview', () => jest.requireActual('@dev/testing/web-view-mock'));

function renderWebView(props = {}) {
  render(<ExpoLinkHost url="https://example.com/" {...props} />);
  return screen.getByTestId('web-view');
}

it.each([
  ['https://example.com/dresses', true],
  ['http://example.com/', true],
  ['file:///notes.txt', false],
  ['croquis://downloads', false],
  ['intent://scan#Intent;end', false],
])('filters a request for %s as %s', (url, isAllowed) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('gives pages no file access', () => {
  const fileProps = Object.entries(renderWebView().props).filter(([name]) => /Access/.test(name));

  expect(fileProps).toEqual([['allowFileAccess', false]]);
});

it('opens a link to a new window in the same view', () => {
  fireEvent(renderWebView(), 'openWindow', {
    nativeEvent: { targetUrl: 'https://example.org/"a' },
  });

  expect(webViewCommands.injectJavaScript).toHaveBeenLastCalledWith(
    'location.assign("https://example.org/\\"a"); true;',
  );
});

it('reports a navigation', () => {
  const onNavigate = jest.fn();
  const page = { url: 'https://example.org/', canGoBack: true };

  fireEvent(renderWebView({ onNavigate }), 'navigationStateChange', { ...page, loading: false });

  expect(onNavigate).toHaveBeenCalledWith(page);
});

it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as an error',
  (eventName) => {
    const onError = jest.fn();

    fireEvent(renderWebView({ onError }), eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

describe('on Android', () => {
  const UNSUPPORTED_URLS = ['http://example.com/', 'https://example.com/Guide.PDF?v=2#page=3'];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  });
  afterEach(() => jest.restoreAllMocks());

  it.each(UNSUPPORTED_URLS)('reports the first URL %s instead of loading it', (url) => {
    const onUnsupportedUrl = jest.fn();

    render(<ExpoLinkHost url={url} onUnsupportedUrl={onUnsupportedUrl} />);

    expect(screen.queryByTestId('web-view')).toBeNull();
    expect(onUnsupportedUrl).toHaveBeenCalledWith(url);
  });

  it.each(UNSUPPORTED_URLS)('reports a link to %s instead of following it', (url) => {
    const onUnsupportedUrl = jest.fn();
    const { props } = renderWebView({ onUnsupportedUrl });

    expect(props.onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onUnsupportedUrl).toHaveBeenCalledWith(url);
  });

  it('leaves every page to the browser while the app may use the camera', async () => {
    PermissionsAndroid.check.mockResolvedValue(true);
    const onUnsupportedUrl = jest.fn();

    renderWebView({ onUnsupportedUrl });

    await waitFor(() => expect(onUnsupportedUrl).toHaveBeenCalledWith('https://example.com/'));
  });

  it('loads a page whose query names a PDF', () => {
    const url = 'https://example.com/view?file=guide.pdf';

    expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(true);
  });
});
