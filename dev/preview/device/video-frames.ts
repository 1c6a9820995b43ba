import { calculateFittedSize, JPEG_QUALITY } from '@/device/image-resizer';
import { MAX_FRAME_EDGE_PIXELS, type VideoFrames } from '@/device/video-frames';

function loadFrame(uri: string, durationFraction: number): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => (video.currentTime = video.duration * durationFraction);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`the browser cannot decode video ${uri}`));
    video.src = uri;
  });
}

export const browserVideoFrames: VideoFrames = {
  async extractFrame(uri, durationFraction) {
    const video = await loadFrame(uri, durationFraction);
    const videoSize = { width: video.videoWidth, height: video.videoHeight };
    const { width, height } = calculateFittedSize(videoSize, MAX_FRAME_EDGE_PIXELS);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
    );
  },
};
