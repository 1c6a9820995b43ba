import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderMaterial, renderModuleWithMaterials } from '@dev/testing/render-material';
import { pressButton } from '@dev/testing/user-actions';

const VIDEO = { type: 'video', title: 'Draping a cowl neck' };
const YOUTUBE_VIDEO = {
  type: 'video',
  title: 'Finishing a narrow hem',
  url: 'https://youtu.be/abcdefghijk?t=1m30s',
};

const getHost = () => screen.getByTestId('video-host');
const getAuthorization = () => getHost().props.source.headers.Authorization;

async function loadVideo() {
  fireEvent(await screen.findByTestId('video-host'), 'load', 300);
}

async function renderPlayingVideo(seconds = 0) {
  const app = await renderMaterial(VIDEO, YOUTUBE_VIDEO);
  await loadVideo();
  fireEvent(getHost(), 'timeUpdate', seconds);
  return app;
}

describe('the controls', () => {
  it('show the position and the duration', async () => {
    await renderPlayingVideo(62);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '1:02 of 5:00' });
  });

  it('pause the video', async () => {
    await renderPlayingVideo();

    await pressButton('Pause');

    expect(getHost()).toHaveProp('isPlaying', false);
  });

  it('offer Play after the system has paused the video', async () => {
    await renderPlayingVideo();

    fireEvent(getHost(), 'playingChange', false);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it.each([
    ['Forward 10 seconds', 62, 'seekTo 72'],
    ['Back 10 seconds', 4, 'seekTo 0'],
  ])('skip with "%s" from second %d', async (name, seconds, expectedCommand) => {
    await renderPlayingVideo(seconds);

    await pressButton(name);

    expect(getHost()).toHaveTextContent(expectedCommand);
  });

  it('play an ended video again from its start', async () => {
    await renderPlayingVideo(299);
    fireEvent(getHost(), 'end');

    await pressButton('Play again');

    expect(getHost()).toHaveTextContent('seekTo 0');
    expect(getHost()).toHaveProp('isPlaying', true);
  });

  it('show that the video is buffering', async () => {
    await renderPlayingVideo();

    fireEvent(getHost(), 'bufferingChange', true);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
  });

  it('enter full screen with the same player', async () => {
    await renderPlayingVideo(62);
    await pressButton('Forward 10 seconds');

    await pressButton('Full screen');

    expect(screen.queryByText('Material 1 of 2')).not.toBeOnTheScreen();
    expect(getHost()).toHaveTextContent('seekTo 72');
  });

  it('keep the speed for the next video', async () => {
    await renderPlayingVideo();
    await userEvent.press(screen.getByRole('radio', { name: '1.5×' }));

    await pressButton('Next');

    expect(screen.getByTestId('youtube-host')).toHaveProp('playbackRate', 1.5);
  });

  it('switch to another material of the module', async () => {
    await renderPlayingVideo();

    await pressButton('In this module');
    await pressButton(/Finishing a narrow hem/);

    expect(screen.getByText('Material 2 of 2')).toBeOnTheScreen();
  });
});

describe('an uploaded video', () => {
  it('streams with a stream token in a header', async () => {
    const { api, module } = await renderPlayingVideo();

    expect(getHost().props.source).toEqual({
      uri: `${api.url}/files/${module.materials[0].fileKey}/stream`,
      headers: { Authorization: expect.stringMatching(/^Bearer \S+$/) },
    });
  });

  it('opens at the requested position', async () => {
    const app = await renderModuleWithMaterials([VIDEO]);
    await app.openMaterial({ position: 95 });

    await loadVideo();

    expect(getHost()).toHaveTextContent('seekTo 95');
  });

  it('keeps its source while the access token and all queries are refreshed', async () => {
    const app = await renderPlayingVideo();
    const { source } = getHost().props;
    app.api.expireAccessTokens();

    await act(async () => app.device.setNetwork('offline'));
    await act(async () => app.device.setNetwork('wifi'));

    await waitFor(() => expect(app.api.listRequests('POST /auth/refresh')).toHaveLength(1));
    expect(app.api.listRequests('POST /files/{key}/stream-token')).toHaveLength(1);
    expect(getHost().props.source).toBe(source);
  });

  it('resumes at its position after the stream token has expired', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    await renderPlayingVideo(62);
    const oldAuthorization = getAuthorization();
    jest.setSystemTime(Date.now() + 12 * 3_600_000);

    fireEvent(getHost(), 'error');
    await waitFor(() => expect(getAuthorization()).not.toBe(oldAuthorization));
    fireEvent(getHost(), 'timeUpdate', 0);
    await loadVideo();

    expect(getHost()).toHaveTextContent('seekTo 62');
    expect(getHost()).toHaveProp('isPlaying', true);
  });

  it('names the cause when the server cannot be reached', async () => {
    const app = await renderPlayingVideo();
    app.api.dropRequests('GET /files/{key}');

    fireEvent(getHost(), 'error');

    expect(await screen.findByText('The institute’s server can’t be reached.')).toBeOnTheScreen();
  });

  it('resumes at its position on Retry', async () => {
    await renderPlayingVideo(62);
    fireEvent(getHost(), 'error');

    await pressButton('Retry');
    await loadVideo();

    expect(getHost()).toHaveTextContent('seekTo 62');
  });

  it('shows the offline state when it is not downloaded', async () => {
    const app = await renderModuleWithMaterials([VIDEO]);
    act(() => app.device.setNetwork('offline'));

    await app.openMaterial();

    expect(screen.getByText('This video isn’t on this phone')).toBeOnTheScreen();
  });

  it('keeps playing what it has buffered when the connection drops', async () => {
    const app = await renderPlayingVideo();

    act(() => app.device.setNetwork('offline'));

    expect(getHost()).toHaveProp('isPlaying', true);
  });

  it('plays its downloaded copy offline after a restart', async () => {
    const app = await renderPlayingVideo();
    await pressButton(/^Download/);
    await screen.findByText(/^Saved on this phone/);
    act(() => app.device.setNetwork('offline'));

    await app.restartApp();
    await app.openMaterial();

    expect((await screen.findByTestId('video-host')).props.source).toEqual({
      uri: expect.stringMatching(/^file:.*\.mp4$/),
    });
  });
});

describe('a YouTube video', () => {
  it('starts at the time in its URL', async () => {
    await renderMaterial(YOUTUBE_VIDEO);

    expect(screen.getByTestId('youtube-host')).toHaveTextContent('abcdefghijk at 90');
  });

  it('prefers the requested position to the time in its URL', async () => {
    const app = await renderModuleWithMaterials([YOUTUBE_VIDEO]);

    await app.openMaterial({ position: 200 });

    expect(screen.getByTestId('youtube-host')).toHaveTextContent('abcdefghijk at 200');
  });

  it('shows the offline state without a connection', async () => {
    const app = await renderModuleWithMaterials([YOUTUBE_VIDEO]);
    act(() => app.device.setNetwork('offline'));

    await app.openMaterial();

    expect(screen.getByText('YouTube needs a connection')).toBeOnTheScreen();
  });

  it('offers Retry when the player fails', async () => {
    await renderMaterial(YOUTUBE_VIDEO);
    fireEvent(screen.getByTestId('youtube-host'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('youtube-host')).toBeOnTheScreen();
  });
});
