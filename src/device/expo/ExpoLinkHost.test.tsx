import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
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

  async function renderCheckedHost(url = 'https://example.com/') {
    const onUnsupportedUrl = jest.fn();
    render(<ExpoLinkHost url={url} onUnsupportedUrl={onUnsupportedUrl} />);
    await act(async () => {});
    return { onUnsupportedUrl };
  }

  beforeEach(() => {
    jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  });
  afterEach(() => jest.restoreAllMocks());

  it.each(UNSUPPORTED_URLS)('reports the first URL %s instead of loading it', async (url) => {
    const { onUnsupportedUrl } = await renderCheckedHost(url);

    expect(screen.queryByTestId('web-view')).toBeNull();
    expect(onUnsupportedUrl).toHaveBeenCalledWith(url);
  });

  it.each(UNSUPPORTED_URLS)('reports a link to %s instead of following it', async (url) => {
    const { onUnsupportedUrl } = await renderCheckedHost();

    expect(screen.getByTestId('web-view').props.onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onUnsupportedUrl).toHaveBeenCalledWith(url);
  });

  it('mounts no WebView while the camera permission check is pending', async () => {
    PermissionsAndroid.check.mockReturnValue(new Promise(() => {}));

    await renderCheckedHost();

    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it.each([
    ['is granted', () => Promise.resolve(true)],
    ['check rejects', () => Promise.reject(new Error('no activity'))],
  ])('leaves the page to the browser if the camera permission %s', async (_case, check) => {
    jest.spyOn(console, 'warn').mockImplementation();
    PermissionsAndroid.check.mockImplementation(check);

    const { onUnsupportedUrl } = await renderCheckedHost();

    expect(screen.queryByTestId('web-view')).toBeNull();
    expect(onUnsupportedUrl).toHaveBeenCalledWith('https://example.com/');
  });

  it('unmounts the WebView if the camera permission was granted in the background', async () => {
    await renderCheckedHost();
    PermissionsAndroid.check.mockResolvedValue(true);

    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));

    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('loads a page whose query names a PDF', async () => {
    const url = 'https://example.com/view?file=guide.pdf';

    await renderCheckedHost();

    expect(screen.getByTestId('web-view').props.onShouldStartLoadWithRequest({ url })).toBe(true);
  });
});
