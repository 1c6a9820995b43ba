import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, it } from 'vitest';
import { downloadTestFile, uploadTestFile } from '../../test/support/file-factories.ts';
import { createTestImage, createTestJpeg, readFixture } from '../../test/support/media-fixtures.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStaff } from '../../test/support/user-factories.ts';

const server = await startTestServer();

async function uploadImage(content, purpose = 'work') {
  const { client } = await createTestStaff(server);
  const { status, body } = await uploadTestFile(client, content, { purpose });
  const openVariant = async (variant) =>
    sharp(await downloadTestFile(client, body.fileKey, variant));
  return { status, body, openVariant };
}

async function readFirstPixel(image) {
  return [...(await image.extract({ left: 0, top: 0, width: 1, height: 1 }).raw().toBuffer())];
}

/** Matches channels that differ by less than 5, which lossy encoding can cause. */
function matchColor(channels) {
  return channels.map((value) => expect.closeTo(value, -1));
}

it('stores a 12 MP photo with EXIF orientation 6 upright at 1920 × 2560', async () => {
  const photo = createTestImage({ width: 4032, height: 3024 }).withMetadata({ orientation: 6 });

  const { body } = await uploadImage(await photo.jpeg().toBuffer());

  expect(body).toMatchObject({ width: 1920, height: 2560 });
});

it('does not enlarge a small image', async () => {
  const { body } = await uploadImage(await createTestJpeg({ width: 32, height: 20 }));

  expect(body).toMatchObject({ width: 32, height: 20 });
});

it('accepts an image of one pixel in height', async () => {
  const { body } = await uploadImage(await createTestJpeg({ width: 6000, height: 1 }));

  expect(body).toMatchObject({ width: 2560, height: 1 });
});

it('removes EXIF and GPS data', async () => {
  const { openVariant } = await uploadImage(readFixture('room-with-gps.jpg'));

  const { exif } = await (await openVariant('original')).metadata();

  expect(exif).toBeUndefined();
});

it('stores a rotated HEIC named .jpg as an upright JPEG', async () => {
  const { openVariant } = await uploadImage(readFixture('portrait-rotated.heic'));

  const metadata = await (await openVariant('original')).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 96, height: 128 });
});

it.each([
  ['Display P3 JPEG', () => readFixture('terracotta-display-p3.jpg')],
  ['HEIC with a Display P3 profile', () => readFixture('terracotta-display-p3.heic')],
  ['HEIC with Display P3 primaries', () => readFixture('terracotta-display-p3-nclx.heic')],
  ['16-bit Display P3 PNG', () => readFixture('terracotta-display-p3-16-bit.png')],
  ['16-bit sRGB PNG', () => createTestImage().toColourspace('rgb16').png().toBuffer()],
])('converts a %s to the same colour in sRGB', async (_format, getContent) => {
  const { openVariant } = await uploadImage(await getContent());

  expect(await readFirstPixel(await openVariant('original'))).toEqual(matchColor([194, 96, 60]));
});

it('converts a CMYK JPEG to sRGB through its profile', async () => {
  const scan = await createTestImage().withIccProfile('cmyk').jpeg().toBuffer();

  const { openVariant } = await uploadImage(scan);

  // The expected value is ImageMagick's conversion of the same file, with perceptual intent.
  expect(await readFirstPixel(await openVariant('original'))).toEqual(matchColor([189, 88, 45]));
});

it.each([
  ['original', 'srgb'],
  ['original', 'b-w'],
  ['original', 'rgb16'],
  ['original', 'grey16'],
  ['thumbnail', 'srgb'],
])('keeps the transparency in the %s of a %s PNG', async (variant, colourspace) => {
  const image = createTestImage({ channels: 4, background: 'rgba(90, 90, 90, 0.4)' });

  const { openVariant } = await uploadImage(
    await image.toColourspace(colourspace).png().toBuffer(),
  );

  expect(await readFirstPixel(await openVariant(variant))).toEqual(matchColor([90, 90, 90, 102]));
});

it.each([
  ['work', 720],
  ['cover', 1440],
])('gives a 4:3 %s image a thumbnail of %i pixels in width', async (purpose, expectedWidth) => {
  const photo = await createTestJpeg({ width: 1600, height: 1200 });
  const { openVariant } = await uploadImage(photo, purpose);

  const { width } = await (await openVariant('thumbnail')).metadata();

  expect(width).toBe(expectedWidth);
});

it('keeps the thumbnail of a finely textured photo under 50 kB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const { openVariant } = await uploadImage(
    await createTestJpeg({ width: 960, height: 540, noise }),
  );

  const { size } = await (await openVariant('thumbnail')).metadata();

  expect(size).toBeLessThan(50_000);
});

it("returns a thumbhash with the image's average colour", async () => {
  const { body } = await uploadImage(await createTestJpeg());

  const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(body.thumbhash, 'base64'));

  expect([r * 255, g * 255, b * 255]).toEqual(matchColor([194, 96, 60]));
});

it('returns 413 for an image whose header declares more than 120 megapixels', async () => {
  const jpeg = await createTestJpeg();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(11_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(11_000, frameHeaderOffset + 7);

  expect(await uploadImage(jpeg)).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
});

it.each(['room-with-gps.jpg', 'terracotta-display-p3.heic'])(
  'returns 415 for a truncated %s',
  async (fileName) => {
    const content = readFixture(fileName);

    const response = await uploadImage(content.subarray(0, content.length * 0.97));

    expect(response).toMatchObject({ status: 415, body: { code: 'file_corrupt' } });
  },
);
