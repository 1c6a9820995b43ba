import { expect } from '@playwright/test';
import { fillField, pressButton } from '../support/controls';
import { getViewerFrame } from '../support/pdf-fixtures';
import { captureScreen, test } from '../support/screenshot-test';

const LONG_PRESS_MS = 1000;

test.beforeEach(async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await pressButton(page, /Continue learning/);
  await pressButton(page, 'In this module');
});

test('PDF contents and highlights', async ({ page }) => {
  const frame = getViewerFrame(page);
  await pressButton(page.getByRole('dialog'), /^Bias cutting handbook/);
  await expect(page.getByText('Choosing the cloth')).toBeVisible();

  await pressButton(page, 'Contents');
  await page.getByRole('tab', { name: 'Pages' }).click();
  await expect(page.getByRole('dialog').locator('img').nth(8)).toBeVisible();
  await captureScreen(page, 'pdf-pages');
  await page.getByRole('tab', { name: 'Sections' }).click();
  await captureScreen(page, 'pdf-sections');

  await pressButton(page, 'Finding the true bias, page 4');
  await expect(frame.locator('mark')).toBeInViewport();
  await captureScreen(page, 'pdf-highlight');

  await frame.getByText(/^To convert a pattern/).selectText();
  await captureScreen(page, 'pdf-selection');

  await pressButton(page, 'Note');
  await fillField(page, 'Your note', 'Try this on the skirt block.');
  await captureScreen(page, 'pdf-highlight-note');
  await pressButton(page, 'Discard');

  await frame.getByText(/Leave the toile on the form/).click();
  await page.getByRole('button', { name: 'Remove highlight' }).waitFor();
  await captureScreen(page, 'pdf-highlight-menu');
});

test('last page of a PDF', async ({ page, phone }) => {
  await pressButton(page.getByRole('dialog'), /^Bias cutting handbook/);
  await pressButton(page, 'Go to page');
  // Keeps the demo student's saved position for the other captures.
  await phone.setNetwork('offline');
  await page.getByLabel('Page number').fill('10');
  await pressButton(page, 'Go');
  await expect(getViewerFrame(page).getByText('Reading the faults')).toBeVisible();
  await captureScreen(page, 'pdf-last-page');

  await pressButton(page, 'More options');
  await captureScreen(page, 'pdf-menu');
});

test('lesson highlights and checklist', async ({ page }) => {
  await pressButton(page.getByRole('dialog'), /^Why bias garments grow/);
  await page.getByText(/^On the bias no thread/).click({ delay: LONG_PRESS_MS });
  await captureScreen(page, 'lesson-paragraph-menu');
  await page.getByRole('dialog').click({ position: { x: 10, y: 70 } });

  await page
    .getByText(/^On the bias no thread/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(/^Afterwards, store/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'lesson-checklist');
});
