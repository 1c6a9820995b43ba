import { crc32, deflateSync } from 'node:zlib';
import decodeHeic from 'heic-decode';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';

/** The PNG signature and the IHDR chunk, which precede every other chunk. */
const PNG_HEADER_BYTES = 33;
/** The start of the box that names a colour space by ITU-T H.273 code instead of by profile. */
const NCLX_BOX_TAG = 'colrnclx';
const DISPLAY_P3_PRIMARIES_CODE = 12;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** sharp can convert pixels to a profile, but cannot declare the one that they are already in. */
function assignIccProfile(png: Buffer, profile: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.from('iCCP'), content]);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    encodeUint32(content.length),
    chunk,
    encodeUint32(crc32(chunk)),
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

async function findNclxProfile(heic: Buffer): Promise<Buffer | undefined> {
  const tagOffset = heic.indexOf(NCLX_BOX_TAG);
  const primariesCode = tagOffset >= 0 && heic.readUInt16BE(tagOffset + NCLX_BOX_TAG.length);
  if (primariesCode !== DISPLAY_P3_PRIMARIES_CODE) return undefined;
  // sharp exposes its built-in profile only by embedding it in an image.
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } });
  return (await sharp(await pixel.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** sharp reads a HEIC's header but has no HEVC decoder. The PNG keeps the colour profile. */
export async function convertHeicToPng(
  heic: Buffer,
  header: Metadata,
  resizeOptions: ResizeOptions,
): Promise<Buffer> {
  const images = await decodeHeic.all({ buffer: heic });
  try {
    const primaryImage = images[header.pagePrimary ?? 0];
    if (!primaryImage) throw new Error('HEIC has no primary image');
    const { data, width, height } = await primaryImage.decode();
    const png = await sharp(data, { raw: { width, height, channels: 4 } })
      .flatten({ background: 'white' })
      .resize(resizeOptions)
      .png({ compressionLevel: 0 })
      .toBuffer();
    const profile = header.icc ?? (await findNclxProfile(heic));
    return profile ? assignIccProfile(png, profile) : png;
  } finally {
    images.dispose();
  }
}
