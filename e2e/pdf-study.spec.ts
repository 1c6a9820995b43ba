import { expect } from '@playwright/test';
import { createNumberedPages } from './support/pdf-fixtures';
import { test } from './support/pdf-viewer-test';

/** Shows 型紙 in a font that it does not embed. pdf.js rebuilds the omitted cross-reference table. */
const JAPANESE_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R
  /Resources<</Font<</F1 5 0 R>>>>>> endobj
4 0 obj <</Length 39>> stream
BT /F1 40 Tf 50 700 Td <578B7D19> Tj ET
endstream endobj
5 0 obj <</Type/Font/Subtype/Type0/BaseFont/HeiseiMin-W3/Encoding/UniJIS-UCS2-H
  /DescendantFonts[<</Type/Font/Subtype/CIDFontType0/BaseFont/HeiseiMin-W3
  /CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>
  /FontDescriptor<</Type/FontDescriptor/FontName/HeiseiMin-W3/Flags 6>>>>]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

/** The largest difference between the position or size of the two elements, in pixels. */
async function measureMisalignment(first, second) {
  const [firstBox, secondBox] = await Promise.all([first.boundingBox(), second.boundingBox()]);
  if (!firstBox || !secondBox) return Infinity;
  return Math.max(...Object.keys(firstBox).map((key) => Math.abs(firstBox[key] - secondBox[key])));
}

for (const rotation of [0, 90]) {
  test(`keeps a highlight on its text at another scale, rotated by ${rotation}°`, async ({
    page,
    viewer,
  }) => {
    await viewer.openPages([{ text: 'The true bias', rotation }]);
    const text = page.getByText('The true bias');
    await text.selectText();
    await expect.poll(() => viewer.getLastEvent('selectionChanged')).toBeDefined();
    const { rectangles } = viewer.getLastEvent('selectionChanged').selection;

    await viewer.sendCommand({ type: 'setHighlights', highlights: [{ id: 'note', rectangles }] });
    await page.setViewportSize({ width: 844, height: 390 });
    await expect
      .poll(async () => (await page.locator('.page').boundingBox()).width)
      .toBeGreaterThan(800);

    await expect.poll(() => measureMisalignment(text, page.locator('mark'))).toBeLessThan(3);
  });
}

test('reports the bookmarks, and the section of the current page', async ({ viewer }) => {
  await viewer.openPages([{ text: 'Cover' }, { bookmark: 'Cutting' }, { bookmark: 'Seams' }], 2);

  await expect.poll(() => viewer.getLastEvent('sectionChanged')?.sectionIndex).toBe(0);
  expect(viewer.getLastEvent('outlineLoaded').outline.sections).toMatchObject([
    { title: 'Cutting', location: { pageNumber: 2 } },
    { title: 'Seams', location: { pageNumber: 3 } },
  ]);
});

test('passes the location of an internal link to the app', async ({ page, viewer }) => {
  await viewer.openPages([
    { text: 'See the seams', goTo: 'seams' },
    ...createNumberedPages(4),
    { destination: 'seams' },
  ]);

  await page.getByRole('link').tap();

  await expect.poll(() => viewer.getLastEvent('internalLinkPressed')?.location.pageNumber).toBe(6);
});

test('reads Japanese text whose font is not embedded', async ({ page, viewer }) => {
  await viewer.openFile(Buffer.from(JAPANESE_PDF));

  await expect(page.locator('.textLayer')).toHaveText('型紙');
});
