import type { FileChooser, Page } from '@playwright/test';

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
