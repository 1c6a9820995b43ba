import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { KeepAwake } from '@/components/KeepAwake';
import { renderMaterial } from '@dev/testing/render-material';
import { pressButton } from '@dev/testing/user-actions';
import { playVideoTo } from '@dev/testing/viewer-events';

const VIDEO = {
  type: 'video',
  title: 'Draping a cowl neck',
  file: { durationSeconds: 300 },
  chapters: [
    { startSeconds: 0, title: 'Mark the bias' },
    { startSeconds: 60, title: 'Pin the shoulders' },
    { startSeconds: 200, title: 'Let the fold fall' },
  ],
};

const getHost = () => screen.getByTestId(/^(video|youtube)-host$/);
const toggleMode = (name) => fireEvent.press(screen.getByRole('switch', { name }));

function sendTimeUpdates(...times) {
  for (const seconds of times) fireEvent(getHost(), 'timeUpdate', seconds);
}

async function renderVideo(mode) {
  await renderMaterial(VIDEO);
  await playVideoTo(1);
  if (mode) toggleMode(mode);
}

it('seeks to a chapter from the list', async () => {
  await renderVideo();

  await pressButton(/Pin the shoulders/);

  expect(getHost()).toHaveTextContent('seekTo 60');
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('mirrors an uploaded video', async () => {
  await renderVideo('Mirror');

  expect(getHost()).toHaveProp('isMirrored', true);
});

it('offers no chapter or caption control for a video without them', async () => {
  await renderMaterial({ type: 'video' });

  expect(screen.queryByText(/Step|Work along|Repeat|Transcript/)).not.toBeOnTheScreen();
});

describe('Work along', () => {
  it('keeps the display on', async () => {
    await renderVideo('Work along');

    expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(1);
  });

  it('pauses at the end of a chapter', async () => {
    await renderVideo('Work along');

    sendTimeUpdates(59.9, 60.1);

    expect(getHost()).toHaveProp('isPlaying', false);
    expect(screen.getByText('Your turn: Mark the bias')).toBeOnTheScreen();
  });

  it('continues at a tap on the video, even if the seek lands early', async () => {
    await renderVideo('Work along');
    sendTimeUpdates(59.9, 60.1);

    await pressButton(/Tap anywhere/);
    sendTimeUpdates(59.95, 60.2);

    expect(getHost()).toHaveProp('isPlaying', true);
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('replays the chapter, even if a stale time update follows the seek', async () => {
    await renderVideo('Work along');
    sendTimeUpdates(59.9, 60.1);

    await pressButton('Watch again');
    sendTimeUpdates(60.15, 0.2);

    expect(getHost()).toHaveTextContent('seekTo 0');
    expect(getHost()).toHaveProp('isPlaying', true);
  });

  it('does not pause at a skip into the next chapter', async () => {
    await renderVideo('Work along');
    sendTimeUpdates(55);

    await pressButton('Forward 10 seconds');

    expect(getHost()).toHaveProp('isPlaying', true);
  });
});

describe('Work along on YouTube', () => {
  beforeEach(async () => {
    await renderMaterial({ ...VIDEO, url: 'https://youtu.be/abcdefghijk' });
    toggleMode('Work along');
    sendTimeUpdates(59.9, 60.1);
  });

  it('pauses at the end of a chapter', () => {
    expect(getHost()).toHaveProp('isPlaying', false);
  });

  it('shows the prompt below the player', () => {
    const footer = within(screen.getByTestId('player-footer'));

    expect(footer.getByText('Your turn: Mark the bias')).toBeOnTheScreen();
  });

  it('continues at a tap on the player', () => {
    fireEvent(getHost(), 'play');
    sendTimeUpdates(59.95, 60.2);

    expect(getHost()).toHaveProp('isPlaying', true);
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });
});

describe('Repeat', () => {
  it('loops the current chapter', async () => {
    await renderVideo('Repeat');

    sendTimeUpdates(199.9, 200.1);

    expect(getHost()).toHaveTextContent('seekTo 60');
  });

  it('loops the last chapter when the video ends', async () => {
    await renderVideo('Repeat');
    sendTimeUpdates(299.9);

    await act(async () => fireEvent(getHost(), 'end'));

    expect(getHost()).toHaveTextContent('seekTo 200');
    expect(getHost()).toHaveProp('isPlaying', true);
  });
});
