import type { Page } from '@playwright/test';
import { chooseFiles, pressButton } from './controls';

export async function openProject(page: Page, title = 'Linen capsule') {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: title }).click();
}

export async function addWork(page: Page, files, source = 'Choose from gallery') {
  await pressButton(page, 'Add work');
  await chooseFiles(page, new RegExp(source), files);
}
