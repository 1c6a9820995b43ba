export async function openProject(page, title = 'Linen capsule') {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: title }).click();
}

/** `files` is what Playwright's `setFiles` takes. */
export async function addWork(page, files, source = 'Choose from gallery') {
  await page.getByRole('button', { name: 'Add work' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(files);
}
