import { expect } from '@playwright/test';
import { fillField, getButton, pressButton } from '../support/controls';
import { openBiasModule, openRow } from '../support/material-viewers';
import { openMilestonesTab, openSubmissions } from '../support/review';
import { captureScreen, test } from '../support/screenshot-test';

const COURSE_TITLE = 'Draping and Silhouette';

// The edits are made offline, so the demo messages on the server stay as seeded.
test("a student's announcements and questions", async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await expect(getButton(page, /Studio 4A/)).toBeVisible();
  await captureScreen(page, 'announcement-home');

  await pressButton(page, /^Draping and Silhouette/);
  await captureScreen(page, 'announcement-outline');

  await phone.setNetwork('offline');
  await pressButton(page, /^Announcements/);
  await captureScreen(page, 'announcements-student');

  await pressButton(page, 'Back');
  await pressButton(page, /^Questions/);
  await captureScreen(page, 'questions-student');

  await pressButton(page, /heavy crêpe/);
  await fillField(page, 'Write a reply', 'Thank you!');
  await pressButton(page, 'Send');
  await captureScreen(page, 'question-student');
});

test('asking in a video', async ({ page, phone, demoStudent }) => {
  await openBiasModule(phone, demoStudent);
  await openRow(page, 'Draping a cowl neck');
  await page.getByRole('tab', { name: 'Questions' }).click();
  await captureScreen(page, 'questions-video');

  await pressButton(page, 'Ask a question');
  await pressButton(page, 'Send question');
  await captureScreen(page, 'question-ask');
});

test("a tutor's questions", async ({ page, phone, staff }) => {
  await page.route('**/questions?*', (route) => route.fulfill({ status: 500 }));
  await phone.launchAppAs(staff);
  await pressButton(page, /^Open questions/);
  await captureScreen(page, 'questions-error');

  await page.unroute('**/questions?*');
  await pressButton(page, /Retry/);
  await captureScreen(page, 'questions-staff');

  await pressButton(page, /stay stitching/);
  await captureScreen(page, 'question-open');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: /^Answered/ }).click();
  await pressButton(page, /heavy crêpe/);
  await captureScreen(page, 'question-staff');
});

test("a tutor's announcements", async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await openMilestonesTab(page, COURSE_TITLE);
  await page.getByRole('tab', { name: 'Students' }).click();
  await captureScreen(page, 'announcement-roster');

  await pressButton(page, /^Announcements/);
  await captureScreen(page, 'announcements-staff');

  await pressButton(page, /Studio 4A/);
  await captureScreen(page, 'announcement-recipients');

  await pressButton(page, 'Back');
  await pressButton(page, 'New announcement');
  await page.getByRole('radio', { name: 'Chosen students' }).click();
  await pressButton(page, 'Choose students');
  await page.getByRole('checkbox', { name: 'Rohan Shah' }).click();
  await page.getByRole('checkbox', { name: 'Asha Verma' }).click();
  await captureScreen(page, 'announcement-picker');

  await pressButton(page, 'Back');
  await fillField(page, 'Message', 'Your fitting is at 14:00 on Thursday.');
  await captureScreen(page, 'announcement-new');
});

test('a reminder', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await openSubmissions(page, COURSE_TITLE, 'First toile fitting');
  await page.getByRole('radio', { name: /^Missing/ }).click();
  await pressButton(page, /^Remind/);
  await captureScreen(page, 'announcement-reminder');
});
