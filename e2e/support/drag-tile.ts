import { expect, type Page } from '@playwright/test';
import { getButton, getCenter } from './controls';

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
