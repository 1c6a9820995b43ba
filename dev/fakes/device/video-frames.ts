import type { VideoFrames } from '@/device/video-frames';
import { readTemporaryFile, writeTemporaryFile } from './temporary-files';

export function createFakeVideoFrames(directory: string): VideoFrames {
  return {
    async extractFrame(uri) {
      if (!readTemporaryFile(uri).isDecodable) throw new Error(`no decoder for video ${uri}`);
      return writeTemporaryFile(directory, { width: 1280, height: 720 });
    },
  };
}
