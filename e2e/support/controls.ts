import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '@dev/paths';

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
export async function chooseFiles(page: Page, buttonName: string | RegExp, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooserPromise).setFiles(files);
}

/** `fileName` is one of the demo data's assets. */
export function chooseFile(page: Page, buttonName: string, fileName: string) {
  return chooseFiles(page, buttonName, path.join(ROOT_DIRECTORY, 'dev/seed/assets', fileName));
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
