import { expect, type Page } from '@playwright/test';
import { getButton, getCenter } from './controls';

/**
 * Drags the sortable tile or handle `name` onto `targetName`, and drops it once `displacedName` has
 * moved.
 */
export async function dragItem(
  page: Page,
  name: string,
  targetName: string,
  displacedName = targetName,
) {
  const item = getButton(page, name);
  const displacedItem = getButton(page, displacedName);
  // A grid ignores a hold until it has measured its cells and positioned them absolutely.
  await expect
    .poll(() => item.evaluate((element) => element.closest('[style*="position:"]').style.position))
    .toBe('absolute');
  await item.hover();
  const { width } = await item.boundingBox();
  const target = await getCenter(getButton(page, targetName));
  const initialCenter = await getCenter(displacedItem);

  async function measureDisplacement() {
    const { x, y } = await getCenter(displacedItem);
    return Math.hypot(x - initialCenter.x, y - initialCenter.y);
  }

  await page.mouse.down();
  // An item grows when its drag starts. An earlier move would cancel the gesture.
  await expect.poll(async () => (await item.boundingBox()).width).toBeGreaterThan(width * 1.01);
  await page.mouse.move(target.x, target.y, { steps: 40 });
  await expect.poll(measureDisplacement).toBeGreaterThan(20);
  await page.mouse.up();
}
