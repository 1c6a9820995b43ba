import { randomBytes } from 'node:crypto';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { listMediaFiles } from '../../../../test/support/file-factories.ts';
import { createTestFormPdf, readDarkestValue } from '../../../../test/support/form-fixtures.ts';
import {
  createTestImage,
  createTestJpeg,
  createTestPdf,
} from '../../../../test/support/media-fixtures.ts';
import { createTestPortfolio } from '../../../../test/support/portfolio-factories.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestStudent } from '../../../../test/support/user-factories.ts';
import { encodePageImage } from './page-image.ts';

const server = await startTestServer();
const library = await PDFiumLibrary.init();
const photo = { content: await createTestJpeg({ width: 600, height: 800 }) };

async function exportPages(values) {
  const { client } = await createTestPortfolio(server, { items: [photo], ...values });
  const { body } = await client.get('/portfolio/export').responseType('blob').expect(200);
  return [...(await library.loadDocument(body)).pages()];
}

async function readCenterPixel(page) {
  const { data } = await page.render({ width: 101, height: 101 });
  const offset = (50 * 101 + 50) * 4;
  return [...data.subarray(offset, offset + 3)];
}

it('sends the export as application/pdf', async () => {
  const { client } = await createTestPortfolio(server, { items: [photo] });

  const response = await client.get('/portfolio/export').responseType('blob');

  expect(response.type).toBe('application/pdf');
});

it('prints the title, name and bio on the cover', async () => {
  const [cover] = await exportPages({ title: 'Cloth & <Climate>', bio: 'Natural dyes.' });

  expect(cover.getText()).toMatch(/Cloth & <Climate>\s+Asha Verma\s+Natural dyes\./);
});

it('prints each image and each page of a PDF with its caption, in order', async () => {
  const pdf = { content: await createTestPdf(['a', 'b']), mime: 'application/pdf', pageCount: 2 };

  const [, ...pages] = await exportPages({
    items: [
      { ...pdf, caption: 'Lookbook' },
      { ...photo, caption: 'Wrap dress' },
    ],
  });

  expect(pages.map((page) => page.getText().split('\r\n')[0])).toEqual([
    '01 Lookbook · 1/2',
    '01 Lookbook · 2/2',
    '02 Wrap dress',
  ]);
});

it('prints the form values of a PDF', async () => {
  const form = {
    content: await createTestFormPdf('Habotai'),
    mime: 'application/pdf',
    pageCount: 1,
  };

  const [, page] = await exportPages({ items: [form] });

  const { data, width, height } = await page.render();
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  const areaAboveCaption = image.extract({ left: 0, top: 0, width, height: 600 });
  expect(await readDarkestValue(areaAboveCaption)).toBeLessThan(50);
});

it('uses landscape orientation for a wide image', async () => {
  const plan = { content: await createTestJpeg({ width: 800, height: 500 }) };

  const pages = await exportPages({ items: [photo, plan] });

  const sizes = pages.map((page) =>
    Object.values(page.getOriginalSize()).map(Math.floor).join('x'),
  );
  expect(sizes).toEqual(['595x841', '595x841', '841x595']);
});

it("keeps an image's colour", async () => {
  const [, page] = await exportPages();

  expect(await readCenterPixel(page)).toEqual(
    [194, 96, 60].map((value) => expect.closeTo(value, -0.7)),
  );
});

it('prints transparency as white', async () => {
  const content = await createTestImage({
    width: 600,
    height: 800,
    channels: 4,
    background: 'transparent',
  })
    .png()
    .toBuffer();

  const [, page] = await exportPages({ items: [{ content, mime: 'image/png' }] });

  expect(await readCenterPixel(page)).toEqual([255, 255, 255]);
});

it.each(['Льняное платье', 'Λινό', 'कमल', '亚麻连衣裙', '桜の図案', '한복', '👗'])(
  'prints the caption %s',
  async (caption) => {
    const [, page] = await exportPages({ items: [{ ...photo, caption }] });

    expect(page.getText()).toContain(caption);
  },
);

it('prints the whole of a bio with 200 lines', async () => {
  const [cover] = await exportPages({ bio: 'silk\n'.repeat(200) });

  expect(cover.getText().match(/silk/g)).toHaveLength(200);
});

it('refuses text that no font has', async () => {
  const { client } = await createTestPortfolio(server, { items: [{ caption: 'Shawl ጥጥ' }] });

  const { body } = await client.get('/portfolio/export').expect(409);

  expect(body).toEqual({
    code: 'text_unprintable',
    message: 'no font has "ጥ" in items[0].caption',
  });
});

it('lists each unprintable text with its characters', async () => {
  const { client } = await createTestPortfolio(server, {
    title: 'Silk ሐር',
    bio: 'One\r\n\tTwo',
    items: [{}, { caption: 'ጥጥ' }],
  });

  const { body } = await client.get('/portfolio/unprintable-texts');

  expect(body.items).toEqual([
    { field: 'title', characters: 'ሐር' },
    { field: 'caption', itemIndex: 1, characters: 'ጥ' },
  ]);
});

it('refuses an empty portfolio', async () => {
  const { client } = await createTestStudent(server);

  expect((await client.get('/portfolio/export')).body.code).toBe('portfolio_empty');
});

it('refuses more than 200 pages', async () => {
  const { client } = await createTestPortfolio(server, {
    items: [{ mime: 'application/pdf', pageCount: 201 }],
  });

  expect((await client.get('/portfolio/export')).body.code).toBe('portfolio_too_long');
});

it('keeps no copy of an export', async () => {
  await exportPages();

  await expect.poll(() => listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});

it('deletes the partial file when the client disconnects', async () => {
  const pdf = {
    content: await createTestPdf(Array(200).fill('a')),
    mime: 'application/pdf',
    pageCount: 200,
  };
  const { client } = await createTestPortfolio(server, { items: [pdf] });
  const request = client.get('/portfolio/export');
  request.end(() => undefined);
  // The item's 2 variants, the export and its pending marker.
  await expect.poll(() => listMediaFiles(server)).toHaveLength(4);

  request.abort();

  await expect.poll(() => listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});

it('compresses fine texture until it fits maxBytes', async () => {
  const raw = { width: 600, height: 800, channels: 3 };

  const { jpeg } = await encodePageImage({ pixels: randomBytes(600 * 800 * 3), raw }, 110_000);

  expect(jpeg.length).toBeLessThanOrEqual(110_000);
});
