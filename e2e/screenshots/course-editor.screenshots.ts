import { expect } from '@playwright/test';
import { chooseFile, fillField, pressButton } from '../support/controls';
import { addCourse, chooseIntakeDate, submitForm } from '../support/course-editor';
import { captureScreen, test } from '../support/screenshot-test';
import { openCourseList } from '../support/staff-lists';

const LONGEST_TITLE =
  'Tailoring, Interlining and Hand-Finishing Techniques for Structured Outerwear in Wool, Linen and Reclaimed Upholstery II';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('course list and editor', async ({ page, phone, staff }) => {
  await openCourseList(phone, staff);
  await expect(page.getByText('Draping and Silhouette')).toBeVisible();
  await captureScreen(page, 'staff-courses');
  await page.getByRole('searchbox').fill('ceramics');
  await captureScreen(page, 'staff-courses-no-match');
  await page.getByRole('searchbox').clear();

  await pressButton(page, /^Draping and Silhouette/);
  await expect(page.getByRole('button', { name: 'Add PDF' })).toBeVisible();
  await captureScreen(page, 'editor-modules');

  await pressButton(page, 'Edit module');
  await captureScreen(page, 'editor-module');
  await pressButton(page, 'Delete module');
  await captureScreen(page, 'editor-module-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await openTab(page, 'Milestones');
  await captureScreen(page, 'editor-milestones');
  await page
    .getByRole('button', { name: /Week \d/ })
    .first()
    .click();
  await captureScreen(page, 'editor-milestone');
  await pressButton(page, 'Back');

  await openTab(page, 'Details');
  await captureScreen(page, 'editor-details');
  await fillField(page, 'Seats', '1');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'editor-details-error');
  await page.getByText('Delete course').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-details-actions');

  await pressButton(page, 'Duplicate for the next intake');
  await chooseIntakeDate(page);
  await captureScreen(page, 'editor-duplicate');
  await phone.setNetwork('offline');
  await pressButton(page, 'Duplicate course');
  await captureScreen(page, 'editor-duplicate-queued');
});

test('materials', async ({ page, phone, staff }) => {
  await page.route(/\/files\?purpose/, () => undefined);
  await openCourseList(phone, staff);
  await page.getByRole('searchbox').fill('space');
  await pressButton(page, /^Space Planning/);
  await pressButton(page, /^Symbols and scales/);
  await captureScreen(page, 'editor-pdf');
  await pressButton(page, 'Back');

  await pressButton(page, /^Clearances/);
  await captureScreen(page, 'editor-text');
  await openTab(page, 'Preview');
  await captureScreen(page, 'editor-text-preview');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add link');
  await fillField(page, 'Title', 'Museum study collection');
  await fillField(page, 'Web address', 'example.com/collections');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add link');
  await captureScreen(page, 'editor-link-draft');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add video');
  await pressButton(page, 'Use a YouTube address');
  await fillField(page, 'Title', 'Measuring a room');
  await fillField(page, 'YouTube address', 'youtu.be/aqz-KE-bpKQ?t=95');
  await captureScreen(page, 'editor-youtube');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add lesson');
  await fillField(page, 'Title', 'Finding the grain');
  await fillField(page, 'Lesson', 'Fold the cloth along its **selvedge**.');
  await pressButton(page, 'Insert image');
  await chooseFile(page, 'Choose from gallery', 'diagram-grain.png');
  await page.getByRole('progressbar', { name: /^Uploading/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-text-uploading');
  await pressButton(page, /^Cancel upload/);
  await pressButton(page, 'Back');

  await pressButton(page, 'Add video');
  await captureScreen(page, 'editor-video-sources');
  await chooseFile(page, 'Choose from gallery', 'video-interior.mp4');
  await expect(page.getByRole('button', { name: /^Cancel upload/ })).toBeVisible();
  await captureScreen(page, 'editor-uploading');
});

test('course list, loading and failed', async ({ page, phone, staff }) => {
  const pendingRoutes = [];
  await page.route(/\/courses\?/, (route) => pendingRoutes.push(route));
  await openCourseList(phone, staff);
  await captureScreen(page, 'staff-courses-loading');

  await pendingRoutes[0].abort();
  await expect(page.getByText('Courses didn’t load')).toBeVisible();
  await captureScreen(page, 'staff-courses-error');
});

test('first course, offline', async ({ page, phone, staff }) => {
  await page.route(/\/courses\?/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openCourseList(phone, staff);
  await expect(page.getByText('Start your catalogue')).toBeVisible();
  await captureScreen(page, 'staff-courses-empty');

  await phone.setNetwork('offline');
  await pressButton(page, 'Create your first course');
  await pressButton(page, 'Create course');
  await captureScreen(page, 'editor-new-course-errors');
  await chooseIntakeDate(page);
  await pressButton(page, /^Intake date/);
  await captureScreen(page, 'editor-calendar');

  await phone.launchApp();
  await addCourse(page, LONGEST_TITLE);
  await captureScreen(page, 'editor-modules-empty');
  await submitForm(page, 'Add module', { Title: LONGEST_TITLE });
  await chooseFile(page, 'Add PDF', 'bias-cutting-handbook.pdf');
  await page.getByRole('switch', { name: 'Publish' }).click();
  await captureScreen(page, 'editor-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'today-offline');
});
