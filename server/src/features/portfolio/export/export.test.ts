import { randomBytes } from 'node:crypto';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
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
import { encodeJpeg } from './page-image.ts';

const server = await startTestServer();
const library = await PDFiumLibrary.init();
const photo = {
  content: await createTestJpeg({ width: 600, height: 800 }),
  width: 600,
  height: 800,
};

async function exportPdf(values) {
  const { client } = await createTestPortfolio(server, { items: [photo], ...values });
  return (await client.get('/portfolio/export').responseType('blob').expect(200)).body;
}

async function exportPages(values) {
  return [...(await library.loadDocument(await exportPdf(values))).pages()];
}

const openWithPdfJs = (pdf) => getDocument({ data: new Uint8Array(pdf) }).promise;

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

it('prints the title and name on the cover', async () => {
  const [cover] = await exportPages({ title: 'Cloth & <Climate>' });

  expect(cover.getText()).toMatch(/Cloth &\s+<Climate>\s+Asha Verma/);
});

it('keeps a long word of the title whole in the boldest theme', async () => {
  const items = [{ ...photo, width: 800, height: 500 }];
  const title = 'Zero-waste outerwear for cyclists, cut from decommissioned sailcloth and awnings';

  const [cover] = await exportPages({ title, theme: 'studio', items });

  expect(cover.getText()).toContain('decommissioned');
});

it('keeps the lines of a 16-line bio', async () => {
  const lines = Array.from({ length: 16 }, (_, index) => `Placement ${index + 1}`);

  const [, about] = await exportPages({ bio: lines.join('\n') });

  expect(about.getText()).toContain(lines.join('\r\n'));
});

it.each([0, 1])('keeps the lines of an 8-line caption on the page with index %i', async (index) => {
  const lines = Array.from({ length: 8 }, (_, lineIndex) => `Panel ${lineIndex + 1}`);

  const pages = await exportPages({
    items: Array(2).fill({ ...photo, caption: lines.join('\n') }),
  });

  expect(pages[index].getText()).toContain(lines.join('\r\n'));
});

it('has bookmarks', async () => {
  const document = await openWithPdfJs(
    await exportPdf({ title: 'Cloth', items: [photo, photo], bio: 'Dyes.' }),
  );

  expect((await document.getOutline()).map(({ title }) => title)).toEqual([
    'Cloth',
    'Work',
    'About',
  ]);
});

it('links a contact detail', async () => {
  const document = await openWithPdfJs(await exportPdf({ contactEmail: 'asha@example.com' }));

  const about = await document.getPage(2);

  expect(await about.getAnnotations()).toMatchObject([{ url: 'mailto:asha@example.com' }]);
});

it('prints the captions in order', async () => {
  const pdf = { content: await createTestPdf(['a', 'b']), mime: 'application/pdf', pageCount: 2 };

  const pages = await exportPages({
    items: [photo, { ...pdf, caption: 'Lookbook' }, { ...photo, caption: 'Wrap dress' }],
  });

  expect(pages.map((page) => page.getText()).join()).toMatch(/Lookbook.*Wrap dress/s);
});

it('prints the form values of a PDF', async () => {
  const form = {
    content: await createTestFormPdf('Habotai'),
    mime: 'application/pdf',
    pageCount: 1,
  };

  const [, page] = await exportPages({ items: [photo, form], orientation: 'portrait' });

  const { data, width, height } = await page.render();
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  const areaAboveCaption = image.extract({ left: 0, top: 0, width, height: 600 });
  expect(await readDarkestValue(areaAboveCaption)).toBeLessThan(50);
});

it.each([
  ['landscape', '842x595'],
  ['portrait', '595x842'],
])('gives every page the %s orientation', async (orientation, expectedSize) => {
  const size = { width: 800, height: 500 };
  const plan = { content: await createTestJpeg(size), ...size };

  const pages = await exportPages({ items: [photo, plan], orientation });

  const sizes = pages.map((page) => Object.values(page.getOriginalSize()).join('x'));
  expect(sizes).toEqual([expectedSize, expectedSize]);
});

it("keeps an image's colour", async () => {
  const [, page] = await exportPages({ items: [photo, photo] });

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

  const [, page] = await exportPages({ items: [photo, { content, mime: 'image/png' }] });

  expect(await readCenterPixel(page)).toEqual([255, 255, 255]);
});

it.each(['Льняное платье', 'Λινό', 'कमल', '亚麻连衣裙', '桜の図案', '한복', '👗'])(
  'prints the caption %s',
  async (caption) => {
    const [, page] = await exportPages({ items: [photo, { ...photo, caption }] });

    expect(page.getText()).toContain(caption);
  },
);

it.each(['鄭婭萱', 'ሰላም', 'Անահիտ', 'ნინო', 'කමල', 'କମଳ', 'សុខា', 'မမ'])(
  'prints the name %s',
  async (fullName) => {
    const [cover] = await exportPages({ profile: { fullName } });

    expect(cover.getText()).toContain(fullName);
  },
);

it('prints the whole of a bio with 200 lines', async () => {
  const [, about] = await exportPages({ bio: 'silk\n'.repeat(200) });

  expect(about.getText().match(/silk/g)).toHaveLength(200);
});

it('refuses text that no font has', async () => {
  const { client } = await createTestPortfolio(server, { items: [{ caption: 'Shawl ᏣᏣ' }] });

  const { body } = await client.get('/portfolio/export').expect(409);

  expect(body).toEqual({
    code: 'text_unprintable',
    message: 'no font has "Ꮳ" in items[0].caption',
  });
});

it('lists each unprintable text with its characters', async () => {
  const { client } = await createTestPortfolio(server, {
    title: 'Silk ᎳᎩ',
    bio: 'One\r\n\tTwo',
    items: [{}, { caption: 'ᏣᏣ' }],
  });

  const { body } = await client.get('/portfolio/unprintable-texts');

  expect(body.items).toEqual([
    { field: 'title', characters: 'ᎳᎩ' },
    { field: 'caption', itemIndex: 1, characters: 'Ꮳ' },
  ]);
});

it('refuses an empty portfolio', async () => {
  const { client } = await createTestStudent(server);

  expect((await client.get('/portfolio/export')).body.code).toBe('portfolio_empty');
});

it('refuses more than 200 chosen pages', async () => {
  const items = Array(11).fill({ mime: 'application/pdf', pageCount: 20 });
  const { client, itemIds } = await createTestPortfolio(server, { items });
  const pageNumbers = Array.from({ length: 20 }, (_, index) => index + 1);
  for (const id of itemIds) await client.patch(`/portfolio/items/${id}`).send({ pageNumbers });

  expect((await client.get('/portfolio/export')).body.code).toBe('portfolio_too_long');
});

it('keeps no copy of an export', async () => {
  await exportPages();

  await expect.poll(() => listMediaFiles(server)).toEqual(['original', 'thumbnail']);
});

it('ends the connection when an image cannot be read', async () => {
  const { client } = await createTestPortfolio(server, { items: [photo, { content: 'damaged' }] });

  await expect(client.get('/portfolio/export').responseType('blob')).rejects.toThrow('aborted');
});

it('compresses fine texture until it fits maxBytes', async () => {
  const raw = { width: 600, height: 800, channels: 3 };

  const jpeg = await encodeJpeg({ pixels: randomBytes(600 * 800 * 3), raw }, 110_000);

  expect(jpeg.length).toBeLessThanOrEqual(110_000);
});
