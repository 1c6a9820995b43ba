import { expect, type FileChooser, type Page } from '@playwright/test';
import { getButton, getCenter } from './controls';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

export async function openProject(page: Page, title = 'Linen capsule') {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: title }).click();
}

export async function addWork(page: Page, files: ChosenFiles, source = 'Choose from gallery') {
  await page.getByRole('button', { name: 'Add work' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(files);
}

/** Drags the tile `name` onto `targetName`, and drops it once `displacedName` has moved. */
export async function dragTile(
  page: Page,
  name: string,
  targetName: string,
  displacedName = targetName,
) {
  const tile = getButton(page, name);
  const displacedTile = getButton(page, displacedName);
  // The grid ignores a hold until it has measured its cells and positioned them absolutely.
  await expect
    .poll(() => tile.evaluate((element) => element.closest('[style*="position:"]').style.position))
    .toBe('absolute');
  await tile.hover();
  const { width } = await tile.boundingBox();
  const target = await getCenter(getButton(page, targetName));
  const { x: initialX } = await getCenter(displacedTile);

  await page.mouse.down();
  // A tile grows when the hold has started its drag.
  await expect.poll(async () => (await tile.boundingBox()).width).toBeGreaterThan(width + 5);
  await page.mouse.move(target.x, target.y, { steps: 40 });
  await expect
    .poll(async () => Math.abs((await getCenter(displacedTile)).x - initialX))
    .toBeGreaterThan(5);
  await page.mouse.up();
}
