import { expect } from '@playwright/test';
import { fillField, getButton, pressButton } from '../support/controls';
import { openBiasModule, openRow } from '../support/material-viewers';
import { openMilestonesTab, openSubmissions } from '../support/review';
import { captureScreen, test } from '../support/screenshot-test';
import { openRoster } from '../support/staff-lists';

const COURSE_TITLE = 'Draping and Silhouette';
const ANNOUNCEMENTS_URL = '**/announcements?*';
const QUESTIONS_URL = '**/questions?*';
const EMPTY_PAGE = { items: [], nextCursor: null };

const keepRequestPending = () => undefined;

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

test("a student's messages while loading", async ({ page, phone, demoStudent }) => {
  await page.route(ANNOUNCEMENTS_URL, keepRequestPending);
  await page.route(QUESTIONS_URL, keepRequestPending);
  // An answered request would mark the announcement as read for the other tests.
  await page.route('**/notifications/read', keepRequestPending);
  await phone.launchAppAs(demoStudent);
  await pressButton(page, /Studio 4A/);
  await captureScreen(page, 'announcement-student-loading');

  await openBiasModule(phone, demoStudent);
  await openRow(page, 'Why bias garments grow');
  await pressButton(page, /^Questions/);
  await captureScreen(page, 'questions-student-loading');
});

test("a student's empty message lists", async ({ page, phone, demoStudent }) => {
  async function captureEmptyList(rowName, url, name, emptyTitle) {
    await pressButton(page, rowName);
    await page.route(url, (route) => route.fulfill({ json: EMPTY_PAGE }));
    await phone.setNetwork('offline');
    await expect(page.getByText(/^Offline/).last()).toBeVisible();
    await phone.setNetwork('wifi');
    await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    await captureScreen(page, name);
    await page.unroute(url);
    await pressButton(page, 'Back');
  }
  await phone.launchAppAs(demoStudent);
  await pressButton(page, /^Draping and Silhouette/);

  await captureEmptyList(
    /^Announcements/,
    ANNOUNCEMENTS_URL,
    'announcements-student-empty',
    'Nothing announced yet',
  );
  await captureEmptyList(
    /^Questions/,
    QUESTIONS_URL,
    'questions-student-empty',
    'No questions yet',
  );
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
  await page.route(QUESTIONS_URL, (route) => route.fulfill({ status: 500 }));
  await phone.launchAppAs(staff);
  await pressButton(page, /^Open questions/);
  await captureScreen(page, 'questions-error');

  await page.unroute(QUESTIONS_URL);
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
  await page.getByRole('radio', { name: /^Not handed in/ }).click();
  await pressButton(page, /^Remind/);
  await captureScreen(page, 'announcement-reminder');
});

test('announcement states', async ({ page, phone, staff }) => {
  await page.route(ANNOUNCEMENTS_URL, keepRequestPending);
  await openRoster(phone, staff, COURSE_TITLE);
  await pressButton(page, /^Announcements/);
  await captureScreen(page, 'announcements-loading');

  await page.unroute(ANNOUNCEMENTS_URL);
  await openRoster(phone, staff, COURSE_TITLE);
  await pressButton(page, /^Announcements/);
  await pressButton(page, /Studio 4A/);
  await pressButton(page, 'Correct announcement');
  await captureScreen(page, 'announcement-correction');

  await page.getByLabel('Dismiss').click({ position: { x: 20, y: 5 } });
  await pressButton(page, 'Back');
  await page.route(ANNOUNCEMENTS_URL, (route) => route.fulfill({ json: EMPTY_PAGE }));
  await pressButton(page, /Studio 4A/);
  await expect(page.getByText('This announcement is gone')).toBeVisible();
  await captureScreen(page, 'announcement-deleted');

  await pressButton(page, 'Back');
  await expect(page.getByText('Nothing announced yet')).toBeVisible();
  await captureScreen(page, 'announcements-empty');
});

test('question states', async ({ page, phone, staff }) => {
  await page.route(QUESTIONS_URL, keepRequestPending);
  await phone.launchAppAs(staff);
  await pressButton(page, /^Open questions/);
  await captureScreen(page, 'questions-loading');

  await page.unroute(QUESTIONS_URL);
  await phone.launchApp();
  await pressButton(page, /^Open questions/);
  await expect(getButton(page, /stay stitching/)).toBeVisible();
  await page.route(QUESTIONS_URL, (route) => route.fulfill({ json: EMPTY_PAGE }));
  await page.route('**/questions/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await pressButton(page, /stay stitching/);
  await expect(page.getByText('This question is gone')).toBeVisible();
  await captureScreen(page, 'question-deleted');

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'No open questions' })).toBeVisible();
  await captureScreen(page, 'questions-empty');
});
