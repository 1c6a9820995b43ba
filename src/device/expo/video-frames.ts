import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { JPEG_QUALITY } from '../image-resizer';
import { MAX_FRAME_EDGE_PIXELS, type VideoFrames } from '../video-frames';

const LOAD_TIMEOUT_MS = 5000;

/** Resolves to the duration. On iOS, `replaceAsync` resolves before the player has the video. */
function loadVideo(player: VideoPlayer, uri: string): Promise<number> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    const timeoutError = new Error(`video ${uri} did not load within ${LOAD_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(timeoutError), LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
    player.replaceAsync(uri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export const expoVideoFrames: VideoFrames = {
  async extractFrame(uri, durationFraction) {
    const player = createVideoPlayer(null);
    try {
      const seconds = (await loadVideo(player, uri)) * durationFraction;
      const [frame] = await player.generateThumbnailsAsync([seconds], {
        maxWidth: MAX_FRAME_EDGE_PIXELS,
        maxHeight: MAX_FRAME_EDGE_PIXELS,
      });
      if (!frame) throw new Error(`video ${uri} has no frame at ${seconds} s`);
      const image = await ImageManipulator.manipulate(frame).renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      player.release();
    }
  },
};
