import { expect, type Page } from '@playwright/test';
import { chooseFile, fillField, pressButton } from './controls';

/** Chooses the 15th of the month after the one that the calendar opens with. */
export async function chooseIntakeDate(page: Page) {
  await pressButton(page, /^Intake date/);
  await pressButton(page, 'Next month');
  await page.getByRole('radio', { name: / 15 / }).click();
}

export async function addCourse(page: Page, title: string) {
  await pressButton(page, 'New course');
  await fillField(page, 'Title', title);
  await chooseIntakeDate(page);
  await pressButton(page, 'Create course');
}

/** Opens a form with `buttonName`, fills in `fields` by their labels, and saves it. */
export async function submitForm(page: Page, buttonName: string, fields: Record<string, string>) {
  await pressButton(page, buttonName);
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  await pressButton(page, 'Save');
}

export async function addLessonWithImage(page: Page) {
  await pressButton(page, 'Add lesson');
  await fillField(page, 'Title', 'Finding the grain');
  await fillField(page, 'Lesson', 'Fold the cloth along its **selvedge**.');
  await pressButton(page, 'Insert image');
  await chooseFile(page, 'Choose from gallery', 'diagram-grain.png');
  await expect(page.getByRole('textbox', { name: 'Lesson' })).toHaveValue(/diagram-grain/);
  await pressButton(page, 'Save');
}

/** Adds a PDF, a video, a link and a text with an image to the expanded module. */
export async function addEachMaterialType(page: Page) {
  await chooseFile(page, 'Add PDF', 'symbols-and-scales.pdf');
  await expect(page.getByText('1 material', { exact: true })).toBeVisible();
  await pressButton(page, 'Add video');
  await chooseFile(page, 'Choose from gallery', 'video-fashion.mp4');
  await expect(page.getByText('2 materials')).toBeVisible();
  await submitForm(page, 'Add link', { Title: 'Archive', 'Web address': 'example.com/archive' });
  await addLessonWithImage(page);
  await expect(page.getByText('4 materials')).toBeVisible();
}

export async function publishCourse(page: Page) {
  await page.getByRole('switch', { name: 'Publish' }).click();
  await expect(page.getByText(/^Published\. /)).toBeVisible();
}
