import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import {
  Conversion,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type InputTrack,
  type InputVideoTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { ApiError } from '../http/api-error.ts';
import type { MediaProperties, MediaTask } from './media-task.ts';
import { selectPlayableTracks } from './video-tracks.ts';
import { calculateTrimEnd, DURATION_TOLERANCE_SECONDS } from './video-trim.ts';

const WRITE_CHUNK_BYTES = 4 * 1024 * 1024;

async function readVideo<Result>(
  path: string,
  readInput: (input: Input, track: InputVideoTrack) => Promise<Result>,
): Promise<Result> {
  const input = new Input({ formats: [MP4, QTFF], source: new FilePathSource(path) });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new ApiError('file_corrupt', 'file has no video track');
    return await readInput(input, track);
  } finally {
    input.dispose();
  }
}

/** mediabunny's `FilePathTarget` ignores a partial write, which is how a disk becomes full. */
async function createFileTarget(path: string): Promise<StreamTarget> {
  await writeFile(path, '');
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) =>
      pipeline([data], createWriteStream(path, { flags: 'r+', start: position })),
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_BYTES });
}

/** Copies the packets and the rotation into a new MP4, without the tags that hold the location. */
async function remuxToMp4(
  input: Input,
  { tracks, endSeconds }: { tracks: InputTrack[]; endSeconds: number },
  outputPath: string,
): Promise<void> {
  const output = new Output({
    // Writing the index first would hold every packet in memory.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: await createFileTarget(outputPath),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'all',
    video: (track) => ({ discard: !tracks.includes(track) }),
    audio: (track) => ({ discard: !tracks.includes(track) }),
    trim: { end: endSeconds },
    copy: { mode: 'forced' },
    tags: {},
    showWarnings: false,
  });
  const discarded = conversion.discardedTracks.find(({ track }) => tracks.includes(track));
  if (discarded) {
    throw new ApiError(
      'video_codec_unsupported',
      `${discarded.track.type} track cannot be stored in an MP4: ${discarded.reason}`,
    );
  }
  await conversion.execute();
}

export async function processVideo({ paths }: MediaTask): Promise<MediaProperties> {
  const declaredSeconds = await readVideo(paths.upload, async (input, track) => {
    const tracks = await selectPlayableTracks(input, track);
    const endSeconds = await calculateTrimEnd(paths.upload, tracks);
    await remuxToMp4(input, { tracks, endSeconds }, paths.original);
    return Math.min(endSeconds, (await track.getDurationFromMetadata()) ?? 0);
  });

  return readVideo(paths.original, async (input, track) => {
    const durationSeconds = await input.computeDuration();
    if (durationSeconds < declaredSeconds - DURATION_TOLERANCE_SECONDS) {
      throw new ApiError(
        'file_corrupt',
        `video is truncated at ${durationSeconds} of ${declaredSeconds} seconds`,
      );
    }
    return {
      mime: 'video/mp4',
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationSeconds,
    };
  });
}
