import type { FileHandle } from 'node:fs/promises';

/** The byte range of a box's content, or of a whole file. */
export interface ByteRange {
  start: number;
  end: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_LARGE_HEADER = 1;

export async function readBytes(
  file: FileHandle,
  { start, end }: ByteRange,
  maxBytes: number,
): Promise<Buffer> {
  const buffer = Buffer.alloc(Math.min(end - start, maxBytes));
  await file.read({ buffer, position: start });
  return buffer;
}

/** Yields the content of each child of `parent` that has the four-character `type`. */
export async function* iterateBoxes(
  file: FileHandle,
  parent: ByteRange,
  type: string,
): AsyncGenerator<ByteRange, undefined> {
  let offset = parent.start;
  while (offset + HEADER_BYTES <= parent.end) {
    const header = await readBytes(file, { start: offset, end: parent.end }, LARGE_HEADER_BYTES);
    const sizeField = header.readUInt32BE(0);
    const isLarge = sizeField === SIZE_IN_LARGE_HEADER;
    const size = isLarge ? Number(header.readBigUInt64BE(HEADER_BYTES)) : sizeField;
    const start = offset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const end = size === SIZE_TO_END_OF_FILE ? parent.end : Math.min(offset + size, parent.end);
    if (end < start) throw new Error(`box at offset ${offset} has invalid size ${size}`);
    if (header.toString('latin1', 4, HEADER_BYTES) === type) yield { start, end };
    offset = end;
  }
}

export async function findBox(
  file: FileHandle,
  parent: ByteRange | undefined,
  type: string,
): Promise<ByteRange | undefined> {
  return parent && (await iterateBoxes(file, parent, type).next()).value;
}
