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
  type InputVideoTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { ApiError } from '../http/api-error.ts';
import type { MediaProperties, MediaTask } from './media-task.ts';

/** Videos are not re-encoded, so an editing codec such as ProRes would not play on a phone. */
const PLAYABLE_CODECS = ['avc', 'hevc', 'vp9', 'av1'];
const WRITE_CHUNK_BYTES = 4 * 1024 * 1024;
const DURATION_TOLERANCE_SECONDS = 1;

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
async function remuxToMp4(input: Input, outputPath: string): Promise<void> {
  const output = new Output({
    // Writing the index first would hold every packet in memory.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: await createFileTarget(outputPath),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced' },
    tags: {},
    showWarnings: false,
  });
  const [discarded] = conversion.discardedTracks;
  if (discarded) {
    throw new ApiError(
      'file_type_unsupported',
      `${discarded.track.type} track cannot be stored in an MP4: ${discarded.reason}`,
    );
  }
  await conversion.execute();
}

export async function processVideo({ paths }: MediaTask): Promise<MediaProperties> {
  const declaredSeconds = await readVideo(paths.upload, async (input, track) => {
    const codec = (await track.getCodec()) ?? 'unknown';
    if (!PLAYABLE_CODECS.includes(codec)) {
      throw new ApiError(
        'file_type_unsupported',
        `video codec is ${codec}, expected one of ${PLAYABLE_CODECS.join(', ')}`,
      );
    }
    await remuxToMp4(input, paths.original);
    return track.getDurationFromMetadata();
  });

  return readVideo(paths.original, async (input, track) => {
    const durationSeconds = await input.computeDuration();
    if (durationSeconds < (declaredSeconds ?? 0) - DURATION_TOLERANCE_SECONDS) {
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
