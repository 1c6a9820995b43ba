import { runInNewContext } from 'node:vm';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { webViewCommands } from '@dev/testing/web-view-mock';
import { ExpoYouTubeHost } from './ExpoYouTubeHost';

jest.mock('react-native-webview', () => jest.requireActual('@dev/testing/web-view-mock'));
jest.mock('expo-application', () => ({ applicationId: 'host.exp.Exponent' }));

function renderWebView(props = {}) {
  const defaults = { videoId: 'abcdefghijk', startSeconds: 0, width: 320, height: 180 };
  render(<ExpoYouTubeHost {...defaults} {...props} />);
  return screen.getByTestId('web-view');
}

function sendPageEvent(eventType, data) {
  const nativeEvent = { data: JSON.stringify({ eventType, data }) };
  return act(async () => fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent }));
}

it('loads the local page under the application’s id', () => {
  expect(renderWebView().props.source).toEqual({
    html: expect.stringContaining("videoId: 'abcdefghijk'"),
    baseUrl: 'https://host.exp.exponent',
  });
});

it('starts at a whole second', () => {
  expect(renderWebView({ startSeconds: 90.7 }).props.source.html).toContain('start: 90,');
});

it.each([
  ['iOS', 'window'],
  ['Android', 'document'],
])('sets the playback rate on %s, where commands arrive on the %s', async (_platform, target) => {
  const page = {
    window: new EventTarget(),
    document: new EventTarget(),
    MessageEvent,
    player: { setPlaybackRate: jest.fn() },
  };
  runInNewContext(renderWebView({ playbackRate: 1.5 }).props.injectedJavaScript, page);
  webViewCommands.postMessage.mockImplementation((data) =>
    page[target].dispatchEvent(new MessageEvent('message', { data })),
  );

  await sendPageEvent('playerReady');

  expect(page.player.setPlaybackRate.mock.calls).toEqual([[1.5]]);
});

it('reports the position at which the student pauses', async () => {
  const pausedState = 2;
  const onTimeUpdate = jest.fn();
  renderWebView({ onTimeUpdate });

  await sendPageEvent('playerStateChange', pausedState);
  await sendPageEvent('getCurrentTime', 62);

  expect(onTimeUpdate).toHaveBeenCalledWith(62);
});

it('reports the end of the video', async () => {
  const endedState = 0;
  const onEnd = jest.fn();
  renderWebView({ onEnd });

  await sendPageEvent('playerStateChange', endedState);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('reports that playback has started', async () => {
  const playingState = 1;
  const onPlay = jest.fn();
  renderWebView({ onPlay });

  await sendPageEvent('playerStateChange', playingState);

  expect(onPlay).toHaveBeenCalledTimes(1);
});
