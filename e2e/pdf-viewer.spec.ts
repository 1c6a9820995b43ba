import { expect } from '@playwright/test';
import { getCenter } from './support/controls';
import { createNumberedPages } from './support/pdf-fixtures';
import { test } from './support/pdf-viewer-test';

const SLIDE_SIZE = [960, 540];
/** The 390 px screen without the gap on either side. */
const FITTED_PAGE_WIDTH = 366;

/** The zoom level that `canvas` was rendered at, as opposed to stretched to. */
async function getRenderedZoom(canvas) {
  return (await canvas.evaluate(({ width }) => width)) / FITTED_PAGE_WIDTH;
}

/** Sends each `[type, touchPoints]` with one timestamp, so that the machine's speed has no effect. */
async function sendTouches(page, touches) {
  const client = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  for (const [type, touchPoints = []] of touches)
    await client.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
}

function pinchPoint(page, { x, y }, factor) {
  const createPoints = (offset) => [
    { x, y: y - offset },
    { x, y: y + offset },
  ];
  return sendTouches(page, [
    ['touchStart', createPoints(40)],
    ['touchMove', createPoints(40 * factor)],
    ['touchEnd'],
  ]);
}

function doubleTapPoint(page, point) {
  const tap = [['touchStart', [point]], ['touchEnd']];
  return sendTouches(page, [...tap, ...tap]);
}

test('renders a page with unchanged colors', async ({ viewer }) => {
  await viewer.openPages([{}]);

  const centerPixel = await viewer
    .getCanvas(1)
    .evaluate((canvas) => [
      ...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
    ]);

  expect(centerPixel).toEqual([194, 96, 60, 255]);
});

test('fits the widest page and keeps the relative size of a narrower one', async ({ viewer }) => {
  await viewer.openPages([{ size: [400, 600] }, { size: [800, 600] }]);

  expect(await getRenderedZoom(viewer.getCanvas(1))).toBeCloseTo(0.5, 1);
  expect(await getRenderedZoom(viewer.getCanvas(2))).toBeCloseTo(1, 1);
});

test('opens at the last page when the start page is past the end', async ({ page, viewer }) => {
  await viewer.openPages(createNumberedPages(20), 94);

  await expect(page.getByText('Sheet 20')).toBeInViewport();
});

test('a pinch renders at the new scale around the same point', async ({ page, viewer }) => {
  await viewer.openPages(createNumberedPages(9), 4);
  const center = await getCenter(page.getByText('Sheet 5'));

  await pinchPoint(page, center, 3);

  await expect.poll(() => getRenderedZoom(viewer.getCanvas(5))).toBeCloseTo(3, 1);
  await expect(page.getByText('Sheet 5')).toBeVisible();
  expect(await getCenter(page.getByText('Sheet 5'))).toEqual({
    x: expect.closeTo(center.x, -1),
    y: expect.closeTo(center.y, -1),
  });
});

test('a double tap toggles the zoom', async ({ page, viewer }) => {
  await viewer.openPages(createNumberedPages(3));

  await doubleTapPoint(page, { x: 200, y: 300 });
  await expect.poll(() => getRenderedZoom(viewer.getCanvas(1))).toBeCloseTo(2.5, 1);

  await doubleTapPoint(page, { x: 200, y: 300 });
  await expect.poll(() => getRenderedZoom(viewer.getCanvas(1))).toBeCloseTo(1, 1);
});

test('rotating to landscape fits the same page to the new width', async ({ page, viewer }) => {
  await viewer.openPages(createNumberedPages(30), 17);

  await page.setViewportSize({ width: 756, height: 390 });

  await expect.poll(() => getRenderedZoom(viewer.getCanvas(17))).toBeCloseTo(2, 1);
  await expect(page.getByText('Sheet 17')).toBeInViewport();
});

test('keeps at most 7 canvases in 500 pages', async ({ page, viewer }) => {
  await viewer.openPages(createNumberedPages(500, SLIDE_SIZE));

  for (const pageNumber of [3, 5, 7, 9, 250, 248, 496]) {
    await viewer.sendCommand({ type: 'goToPage', pageNumber });
    await expect(viewer.getCanvas(pageNumber)).toBeVisible();
    await expect(viewer.getCanvas(pageNumber + 3)).toBeVisible();
    expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(7);
  }
});

test('reports the last page when scrolled to the end of short pages', async ({ page, viewer }) => {
  await viewer.openPages(createNumberedPages(12, SLIDE_SIZE));

  await page.locator('#container').evaluate((element) => element.scrollTo(0, element.scrollHeight));

  await expect.poll(() => viewer.getLastEvent('pageChanged')?.pageNumber).toBe(12);
});

test('passes a link to the app instead of navigating', async ({ page, viewer }) => {
  await viewer.openPages([{ text: 'Collection', link: 'https://example.com/collection' }]);

  await page.getByRole('link').tap();

  await expect
    .poll(() => viewer.getLastEvent('linkPressed')?.url)
    .toBe('https://example.com/collection');
});

test('reports a file that is not a PDF as damaged', async ({ viewer }) => {
  await viewer.openFile(Buffer.from('<!doctype html><title>Sign in to Wi-Fi</title>'));

  await expect.poll(() => viewer.getLastEvent('failed')?.reason).toBe('damaged');
});

test('opens a file in a WebView that ignores the Range header', async ({ page, viewer }) => {
  await page.evaluate(() => {
    XMLHttpRequest.prototype.setRequestHeader = () => undefined;
  });

  await viewer.openPages(createNumberedPages(100), 60);

  await expect(page.getByText('Sheet 60')).toBeInViewport();
});
