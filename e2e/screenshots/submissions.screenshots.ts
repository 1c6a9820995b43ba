import { expect } from '@playwright/test';
import { chooseFile, fillField, getButton, pressButton } from '../support/controls';
import { captureScreen, test } from '../support/screenshot-test';

test('feedback', async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await getButton(page, /^New feedback/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'submission-home');

  await pressButton(page, /^New feedback/);
  await expect(getButton(page, /^Pin 1/)).toBeVisible();
  await captureScreen(page, 'feedback');

  await pressButton(page, /^(Pin|Line) 2/);
  await expect(getButton(page, /^2 · /)).toBeInViewport();
  await captureScreen(page, 'feedback-thread');

  await page.getByRole('tab', { name: 'Compare' }).click();
  await captureScreen(page, 'feedback-comparison');

  await pressButton(page, 'Open the brief');
  await captureScreen(page, 'milestone-returned');
});

// No submission reaches the server, whose demo data other tests share.
test('new submission', async ({ page, phone, server, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await pressButton(page, /Schedule$/);
  await pressButton(page, /First toile fitting/);
  await expect(getButton(page, 'Hand in work')).toBeVisible();
  await captureScreen(page, 'milestone');

  await pressButton(page, 'Hand in work');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(3).click();
  await fillField(
    page,
    'Note for your tutor (optional)',
    'The hem dropped 3 cm on the left overnight.',
  );
  await captureScreen(page, 'submission-form');

  await phone.setNetwork('offline');
  await pressButton(page, 'Add work');
  await chooseFile(page, 'Choose from gallery', 'cover-draping.jpg');
  await expect(getButton(page, 'Hand in 3 pieces')).toBeEnabled();
  await captureScreen(page, 'submission-form-offline');

  await pressButton(page, 'Hand in 3 pieces');
  await captureScreen(page, 'submission-waiting');

  await page.route(`${server.url}/files?*`, () => undefined);
  await phone.setNetwork('wifi');
  await expect(page.getByRole('progressbar', { name: 'Sending 3 of 3' })).toBeVisible();
  await captureScreen(page, 'submission-sending');
});

test('refused submission', async ({ page, phone, server, demoStudent }) => {
  await page.route(`${server.url}/milestones/*/submissions`, (route) =>
    route.fulfill({ status: 403, json: { code: 'not_enrolled', message: 'Not enrolled.' } }),
  );
  await phone.launchAppAs(demoStudent);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await pressButton(page, /Linen capsule/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Hand in work');
  await captureScreen(page, 'submission-from-project');

  await pressButton(page, /^First toile fitting/);
  await page.getByRole('checkbox').first().click();
  await fillField(page, 'Note for your tutor (optional)', 'Is the neckline too low?');
  await pressButton(page, 'Hand in 1 piece');
  await expect(getButton(page, 'Retry or discard')).toBeVisible();
  await captureScreen(page, 'submission-refused');
});

test('milestone form', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await pressButton(page, /^Draping and Silhouette/);
  await page.getByRole('tab', { name: 'Milestones' }).click();
  await pressButton(page, 'Add milestone');
  await fillField(page, 'Title', 'Sleeve fitting');
  await fillField(page, 'Due in week', '12');
  await fillField(page, 'Time (optional)', '5pm');
  await captureScreen(page, 'milestone-form');

  await pressButton(page, /^Due date/);
  await captureScreen(page, 'milestone-form-date');

  await page.getByRole('dialog').getByRole('radio', { checked: true }).click();
  await page.getByRole('tab', { name: 'Brief' }).click();
  await fillField(page, 'Brief', '## What to hand in\n\n- Front and side photos\n- The pattern');
  await captureScreen(page, 'milestone-form-instructions');
});
