import type { Page } from '@playwright/test';
import { chooseFiles, pressButton, type ChosenFiles } from './controls';

export async function openProject(page: Page, title = 'Linen capsule') {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: title }).click();
}

export async function addWork(page: Page, files: ChosenFiles, source = 'Choose from gallery') {
  await pressButton(page, 'Add work');
  await chooseFiles(page, source, files);
}
