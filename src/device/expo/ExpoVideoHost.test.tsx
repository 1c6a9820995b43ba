import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';
import { ExpoVideoHost } from './ExpoVideoHost';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const SOURCE = { uri: 'https://api.test/files/1', headers: { Authorization: 'Bearer first' } };

function renderHost(values = {}) {
  const player = Object.assign(new EventEmitter(), {
    status: 'readyToPlay',
    playing: false,
    playbackRate: 1,
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn().mockResolvedValue(),
  });
  useVideoPlayer.mockImplementation((_source, configurePlayer) => {
    configurePlayer(player);
    return player;
  });
  const props = {
    ref: createRef(),
    source: SOURCE,
    isPlaying: true,
    playbackRate: 1,
    onLoad: jest.fn(),
    onPlayingChange: jest.fn(),
    onError: jest.fn(),
    ...values,
  };
  const { rerender } = render(<ExpoVideoHost {...props} />);
  return {
    player,
    props,
    updateProps: (changes) => rerender(<ExpoVideoHost {...props} {...changes} />),
    emitEvent: (name, payload) => act(() => player.emit(name, payload)),
  };
}

it('gives the player the headers of a new source', () => {
  const { player, updateProps } = renderHost();
  const source = { ...SOURCE, headers: { Authorization: 'Bearer second' } };

  updateProps({ source });

  expect(player.replaceAsync.mock.calls).toEqual([[SOURCE], [source]]);
});

it('changes the speed without changing the pitch', () => {
  const { player } = renderHost({ playbackRate: 2 });

  expect(player).toMatchObject({ playbackRate: 2, preservesPitch: true });
});

it('does not set the rate of a paused player, which would start it on iOS', () => {
  const { player, updateProps } = renderHost({ isPlaying: false });

  updateProps({ playbackRate: 2 });

  expect(player.playbackRate).toBe(1);
});

it('seeks', () => {
  const { player, props } = renderHost();

  props.ref.current.seekTo(62);

  expect(player.currentTime).toBe(62);
});

it('reports an error status', () => {
  const { props, emitEvent } = renderHost();

  emitEvent('statusChange', { status: 'error' });

  expect(props.onError).toHaveBeenCalledTimes(1);
});

it.each([
  ['loading', [[300]]],
  ['error', []],
])('with the status %s, reports a loaded source as %j', (status, expectedCalls) => {
  const { player, props, emitEvent } = renderHost();
  player.status = status;

  emitEvent('sourceLoad', { duration: 300 });

  expect(props.onLoad.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['readyToPlay', [[false]]],
  ['loading', []],
])('with the status %s, reports stopped playback as %j', (status, expectedCalls) => {
  const { player, props, emitEvent } = renderHost();
  player.status = status;

  emitEvent('playingChange', { isPlaying: false });

  expect(props.onPlayingChange.mock.calls).toEqual(expectedCalls);
});
