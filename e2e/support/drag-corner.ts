/** Drags the crop handle `name` by `x` and `y` points. */
export async function dragCorner(page, name, { x, y }) {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const box = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 10 });
  await page.mouse.up();
}
