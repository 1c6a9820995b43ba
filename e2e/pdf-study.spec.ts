import { expect } from '@playwright/test';
import { createNumberedPages } from './support/pdf-fixtures';
import { test } from './support/pdf-viewer-test';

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
    await expect.poll(async () => (await page.locator('.page').boundingBox()).width).toBeGreaterThan(800);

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
