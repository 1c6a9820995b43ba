export const MAX_FRAME_EDGE_PIXELS = 1280;

export interface VideoFrames {
  /**
   * Writes the frame at `durationFraction` of the local video at `uri` to a temporary JPEG, and
   * resolves to its URI. Rejects when the platform cannot decode the video.
   */
  extractFrame(uri: string, durationFraction: number): Promise<string>;
}
