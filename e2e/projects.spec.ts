import { expect } from '@playwright/test';
import { getArtworkPath } from '@dev/seed/seed-projects';
import { getCenter, pressButton } from './support/controls';
import { dragCorner } from './support/drag-corner';
import { dragItem } from './support/drag-item';
import { runWithPausedClock } from './support/paused-clock';
import { createNumberedPages, createPdf, getViewerFrame } from './support/pdf-fixtures';
import { createProject, fetchLatestProject } from './support/project-factories';
import { addWork, openProject } from './support/project-screens';
import { test as e2eTest } from './support/test';

const ITEMS = [
  { artwork: 'linen-suit', caption: 'Suit' },
  { artwork: 'wrap-dress', caption: 'Dress' },
  { artwork: 'shirt-flat', caption: 'Shirt' },
];

const test = e2eTest.extend({
  student: async ({ registerStudent }, provide) => provide(await registerStudent()),
});

function countLoadedThumbnails(page) {
  return page
    .getByRole('button', { name: /^Photo \d+$/ })
    .evaluateAll(
      (tiles) =>
        tiles.filter((tile) =>
          [...tile.querySelectorAll('img')].some((image) => image.naturalWidth === 540),
        ).length,
    );
}

/** The RGB color that the screen shows at the center of `locator`. */
async function readCenterColor(locator) {
  const screenshot = (await locator.screenshot()).toString('base64');
  return locator.page().evaluate(async (url) => {
    const image = await createImageBitmap(await (await fetch(url)).blob());
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(image, -image.width / 2, -image.height / 2);
    return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  }, `data:image/png;base64,${screenshot}`);
}

test('a student creates a project, adds three gallery photos and sets it in progress', async ({
  page,
  phone,
  student,
}) => {
  await phone.launchAppAs(student);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByLabel('Title').fill('Linen capsule');
  await page.getByRole('button', { name: 'Create project' }).click();

  await addWork(
    page,
    ITEMS.map(({ artwork }) => getArtworkPath(artwork)),
  );
  await page.getByRole('radio', { name: 'In progress' }).click();

  await expect.poll(() => countLoadedThumbnails(page)).toBe(3);
  await expect
    .poll(() => fetchLatestProject(student))
    .toMatchObject({
      title: 'Linen capsule',
      status: 'in_progress',
      items: [{ order: 0 }, { order: 1 }, { order: 2 }],
    });
});

test('a photo added offline waits for the connection and then uploads by itself', async ({
  page,
  phone,
  student,
}) => {
  await createProject(student);
  await phone.launchAppAs(student);
  await openProject(page);
  await phone.setNetwork('offline');

  await addWork(page, getArtworkPath('wrap-dress'), 'Take a photo');
  await expect(page.getByText('waiting for connection')).toBeVisible();
  await phone.setNetwork('wifi');

  await expect.poll(() => countLoadedThumbnails(page)).toBe(1);
  await expect
    .poll(() => fetchLatestProject(student))
    .toMatchObject({ items: [{ width: 960, height: 1200 }] });
});

test('a student who denied the camera sees an explanation and Open settings', async ({
  page,
  phone,
  student,
}) => {
  await createProject(student);
  await phone.updateSettings({ deniedPermissions: ['camera'] });
  await phone.launchAppAs(student);
  await openProject(page);

  await page.getByRole('button', { name: 'Add work' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();

  await expect(
    page.getByText('Croquis uses the camera only to photograph your work.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('shows a transparent PNG on white in dark mode', async ({ page, phone, student }) => {
  await page.setContent('<p>Black line work</p>');
  const buffer = await page.screenshot({ omitBackground: true });
  await page.emulateMedia({ colorScheme: 'dark' });
  await createProject(student);
  await phone.launchAppAs(student);
  await openProject(page);

  await addWork(page, { name: 'flat.png', mimeType: 'image/png', buffer });

  const tile = page.getByRole('button', { name: 'Photo 1', exact: true });
  await expect(tile.locator('img').last()).toHaveJSProperty('complete', true);
  await expect.poll(() => readCenterColor(tile)).toEqual([255, 255, 255]);
  await expect
    .poll(() => fetchLatestProject(student))
    .toMatchObject({ items: [{ mime: 'image/png' }] });
});

test('keeps the confirmation open after the menu that opened it has closed', async ({
  page,
  phone,
  student,
}) => {
  await createProject(student);
  await phone.launchAppAs(student);
  await openProject(page);
  const menu = page.getByRole('dialog', { name: 'Linen capsule' });
  await page.getByRole('button', { name: 'More options' }).click();
  await menu.getByRole('button', { name: 'Delete project' }).click();
  await expect(menu).toBeHidden();

  await page.getByRole('button', { name: 'Delete project' }).click();

  await expect(page.getByText('Start your first project')).toBeVisible();
});

test('reorders work by holding and dragging', async ({ page, phone, student }) => {
  await createProject(student, { items: ITEMS });
  await phone.launchAppAs(student);
  await openProject(page);

  await dragItem(page, 'Shirt', 'Suit');

  await expect
    .poll(async () => (await fetchLatestProject(student)).items.map(({ caption }) => caption))
    .toEqual(['Shirt', 'Suit', 'Dress']);
  await expect(page.getByRole('button', { name: 'Add work' })).toBeVisible();
});

test('rotates a photo and crops it by dragging a corner', async ({ page, phone, student }) => {
  await createProject(student, { items: [ITEMS[0]] });
  const [original] = (await fetchLatestProject(student)).items;
  await phone.launchAppAs(student);
  await openProject(page);
  await pressButton(page, 'Suit');
  await pressButton(page, 'Crop and rotate');

  await pressButton(page, 'Rotate');
  await dragCorner(page, 'Top left corner', { x: 100, y: 0 });
  await pressButton(page, 'Save');

  await expect(async () => {
    const [item] = (await fetchLatestProject(student)).items;
    expect(item).toMatchObject({ id: original.id, caption: 'Suit', height: original.width });
    expect(item.width).toBeLessThan(original.height * 0.8);
  }).toPass();
});

test.describe('the gallery', () => {
  let center;

  test.beforeEach(async ({ page, phone, student }) => {
    await createProject(student, { items: ITEMS.slice(0, 2) });
    await page.clock.install();
    await phone.launchAppAs(student);
    await openProject(page);
    await page.getByRole('button', { name: 'Suit' }).click();
    const item = page.getByRole('img', { name: 'Suit' });
    // An image has a size once the gallery has measured the width that a swipe must cross.
    await expect(item.locator('img').first()).toBeVisible();
    center = await getCenter(item);
  });

  test('shows the next item after a swipe', async ({ page }) => {
    await page.mouse.move(center.x + 150, center.y);
    await page.mouse.down();
    await page.mouse.move(center.x - 150, center.y, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  });

  test('zooms on a double tap', async ({ page }) => {
    await runWithPausedClock(page, () => page.mouse.dblclick(center.x, center.y));

    const image = page.getByRole('img', { name: 'Suit' }).locator('img').first();
    await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(800);
  });
});

test('opens a PDF in the reader before it has uploaded', async ({ page, phone, student }) => {
  await createProject(student);
  await phone.launchAppAs(student);
  await openProject(page);
  await phone.setNetwork('offline');
  const buffer = await createPdf(createNumberedPages(2));
  await addWork(
    page,
    { name: 'lookbook.pdf', mimeType: 'application/pdf', buffer },
    'Choose from files',
  );

  await page.getByRole('button', { name: 'PDF 1' }).click();
  await page.getByRole('button', { name: 'Open PDF' }).click();

  await expect(getViewerFrame(page).locator('canvas').first()).toBeVisible();
});
