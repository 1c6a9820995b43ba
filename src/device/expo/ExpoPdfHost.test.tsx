import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { webViewCommands } from '@dev/testing/web-view-mock';
import { ExpoPdfHost } from './ExpoPdfHost';
import { expoFileSystem } from './file-system';

jest.mock('react-native-webview', () => jest.requireActual('@dev/testing/web-view-mock'));

function mockViewerAsset(hash) {
  const bundledFile = new File(Paths.cache, 'bundled.html');
  bundledFile.write('<!doctype html>');
  const downloadAsync = jest.fn(async () => ({ localUri: bundledFile.uri }));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ hash, downloadAsync });
  return downloadAsync;
}

function renderHost() {
  const props = { ref: createRef(), onEvent: jest.fn() };
  render(<ExpoPdfHost {...props} />);
  return props;
}

const findWebView = () => screen.findByTestId('web-view');

beforeEach(async () => {
  await expoFileSystem.deleteDirectory('pdf-viewer');
  mockViewerAsset('first');
});

it('loads the page from the directory that the WebView may read', async () => {
  renderHost();

  const { props } = await findWebView();

  expect(Paths.relative(props.allowingReadAccessToURL, props.source.uri)).toBe(
    'pdf-viewer/first.html',
  );
});

it('replaces the page of an earlier release', async () => {
  renderHost();
  await findWebView();
  mockViewerAsset('second');

  renderHost();
  await findWebView();

  expect(await expoFileSystem.listFileNames('pdf-viewer')).toEqual(['second.html']);
});

it('reports a failure when the page cannot be installed', async () => {
  mockViewerAsset('first').mockRejectedValue(new Error('no space left on device'));

  const { onEvent } = renderHost();

  await waitFor(() => expect(onEvent).toHaveBeenCalledWith({ type: 'failed', reason: 'unknown' }));
});

it('posts a command as JSON', async () => {
  const { ref } = renderHost();
  await findWebView();

  ref.current.sendCommand({ type: 'goToPage', pageNumber: 3 });

  expect(webViewCommands.postMessage).toHaveBeenCalledWith('{"type":"goToPage","pageNumber":3}');
});

it('parses an event from the page', async () => {
  const { onEvent } = renderHost();

  fireEvent(await findWebView(), 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

it('refuses navigation to a web page', async () => {
  renderHost();

  const { props } = await findWebView();

  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'creates a new WebView after %s',
  async (eventName) => {
    renderHost();
    const webView = await findWebView();

    fireEvent(webView, eventName);

    expect((await findWebView()) === webView).toBe(false);
  },
);

it('reports a failure when the process is killed again right after a restart', async () => {
  const { onEvent } = renderHost();

  fireEvent(await findWebView(), 'renderProcessGone');
  fireEvent(await findWebView(), 'renderProcessGone');

  expect(onEvent.mock.calls).toEqual([[{ type: 'failed', reason: 'unknown' }]]);
});
