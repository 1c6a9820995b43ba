import path from 'node:path';
import type { FileChooser, Locator, Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '@dev/paths';

export type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a button that opens a picker, and chooses `files`. */
export async function chooseFiles(page: Page, buttonName: string, files: ChosenFiles) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooserPromise).setFiles(files);
}

/** `fileName` is one of the demo data's assets. */
export function chooseFile(page: Page, buttonName: string, fileName: string) {
  return chooseFiles(page, buttonName, path.join(ROOT_DIRECTORY, 'dev/seed/assets', fileName));
}

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
