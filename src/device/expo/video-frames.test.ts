import { EventEmitter } from 'expo';
import { createVideoPlayer } from 'expo-video';
import { expoVideoFrames } from './video-frames';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: ({ requestedTime }) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///${requestedTime}.${format}` }),
      }),
    }),
  },
}));

function createFakePlayer() {
  const player = Object.assign(new EventEmitter(), {
    replaceAsync: jest.fn(async () => player.emit('sourceLoad', { duration: 300 })),
    generateThumbnailsAsync: async (times) => times.map((requestedTime) => ({ requestedTime })),
    release: jest.fn(),
  });
  createVideoPlayer.mockReturnValue(player);
  return player;
}

it('saves the frame at a fraction of the duration', async () => {
  createFakePlayer();

  expect(await expoVideoFrames.extractFrame('file:///video.mp4', 0.5)).toBe('file:///150.jpeg');
});

it('releases the player when the video does not load', async () => {
  const player = createFakePlayer();
  player.replaceAsync.mockRejectedValue(new Error('no decoder'));

  await expect(expoVideoFrames.extractFrame('file:///video.mp4', 0.5)).rejects.toThrow(
    'no decoder',
  );

  expect(player.release).toHaveBeenCalledTimes(1);
});
