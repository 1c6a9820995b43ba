import { fireEvent, render, screen } from '@testing-library/react-native';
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
])('answers a request for %s with %s', (url, expectedAnswer) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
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

it('reports the page that the student moved to', () => {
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
