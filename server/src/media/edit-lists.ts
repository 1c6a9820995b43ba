import { open, type FileHandle } from 'node:fs/promises';
import { findBox, iterateBoxes, readBytes, type ByteRange } from './mp4-boxes.ts';

/** An entry of an `elst` box (ISO/IEC 14496-12, 8.6.6). */
export interface Edit {
  /** `Infinity` when the edit lasts until the end of the media. */
  durationSeconds: number;
  /** An empty edit is a gap that presents no media. */
  isEmpty: boolean;
  rate: number;
}

const MAX_BOX_BYTES = 4096;
const FIRST_ENTRY_OFFSET = 8;
const FIXED_POINT_ONE = 0x10000;

/** Reads the field after the two timestamps: the timescale of `mvhd`, or the track id of `tkhd`. */
async function readHeaderField(
  file: FileHandle,
  parent: ByteRange,
  type: 'mvhd' | 'tkhd',
): Promise<number> {
  const box = await findBox(file, parent, type);
  if (!box) throw new Error(`box ${type} is missing`);
  const content = await readBytes(file, box, MAX_BOX_BYTES);
  return content.readUInt32BE(content[0] === 1 ? 20 : 12);
}

function parseEdits(content: Buffer, timescale: number, isFragmented: boolean): Edit[] {
  const is64Bit = content[0] === 1;
  const entryBytes = is64Bit ? 20 : 12;
  const entries = content.subarray(FIRST_ENTRY_OFFSET);
  const entryCount = Math.min(content.readUInt32BE(4), Math.floor(entries.length / entryBytes));

  return Array.from({ length: entryCount }, (_, index) => {
    const entry = entries.subarray(index * entryBytes);
    const duration = is64Bit ? Number(entry.readBigUInt64BE(0)) : entry.readUInt32BE(0);
    const mediaTime = is64Bit ? Number(entry.readBigInt64BE(8)) : entry.readInt32BE(4);
    const isEmpty = mediaTime === -1;
    // A fragmented file's header is written before the length of the recording is known.
    const isOpenEnded = !isEmpty && (duration === 0 || isFragmented);
    return {
      durationSeconds: isOpenEnded ? Infinity : duration / timescale,
      isEmpty,
      rate: entry.readInt32BE(entryBytes - 4) / FIXED_POINT_ONE,
    };
  });
}

/** Returns the edit lists by track id. mediabunny applies only the start of a track's first edit. */
export async function readEditLists(path: string): Promise<Map<number, Edit[]>> {
  const file = await open(path);
  try {
    const movie = await findBox(file, { start: 0, end: (await file.stat()).size }, 'moov');
    if (!movie) throw new Error('box moov is missing');
    const timescale = await readHeaderField(file, movie, 'mvhd');
    const isFragmented = (await findBox(file, movie, 'mvex')) !== undefined;

    const editsByTrackId = new Map<number, Edit[]>();
    for await (const track of iterateBoxes(file, movie, 'trak')) {
      const box = await findBox(file, await findBox(file, track, 'edts'), 'elst');
      if (!box) continue;
      const edits = parseEdits(await readBytes(file, box, MAX_BOX_BYTES), timescale, isFragmented);
      editsByTrackId.set(await readHeaderField(file, track, 'tkhd'), edits);
    }
    return editsByTrackId;
  } finally {
    await file.close();
  }
}
