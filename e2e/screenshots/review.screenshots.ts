import { expect } from '@playwright/test';
import { fillField, pressButton } from '../support/controls';
import { drawStroke, openMilestonesTab, openSubmissions, tapImage } from '../support/review';
import { createSubmission } from '../support/review-factories';
import { captureScreen, test } from '../support/screenshot-test';

const COURSE_TITLE = 'Draping and Silhouette';
const MILESTONE_TITLE = 'Bodice block';

const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test.beforeEach(({ phone, staff }) => phone.launchAppAs(staff));

test('submissions of a milestone', async ({ page, phone }) => {
  await openMilestonesTab(page, COURSE_TITLE);
  await captureScreen(page, 'submissions-counts');

  await pressButton(page, /^Hand-ins for Bodice block/);
  await expect(page.getByRole('radio', { name: /^Not handed in/ })).toBeInViewport({ ratio: 1 });
  await phone.setNetwork('cellular');
  await pressButton(page, 'Download for offline review');
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await captureScreen(page, 'submissions-waiting');

  await phone.setNetwork('wifi');
  await expect(page.getByText(/on this phone for review offline/)).toBeVisible();
  await captureScreen(page, 'submissions');

  await chooseOption(page, /^Not handed in/);
  await captureScreen(page, 'submissions-missing');

  await chooseOption(page, /^Ready/);
  await pressButton(page, 'Return 2');
  await captureScreen(page, 'submissions-return');
});

test('submissions while loading and after an error', async ({ page }) => {
  const pendingRoutes = [];
  await page.route(/\/milestones\/.+\/roster/, (route) => pendingRoutes.push(route));
  await openSubmissions(page, COURSE_TITLE, MILESTONE_TITLE);
  await captureScreen(page, 'submissions-loading');

  await pendingRoutes[0].abort();
  await expect(page.getByText('Hand-ins didn’t load')).toBeVisible();
  await captureScreen(page, 'submissions-error');
});

test('writing a review', async ({ page, phone }) => {
  await openSubmissions(page, COURSE_TITLE, MILESTONE_TITLE);
  await pressButton(page, /^Linh/);
  await captureScreen(page, 'review-new');

  // The edits stay in the phone's queue, so the demo data does not change.
  await phone.setNetwork('offline');
  await tapImage(page, 'Front view', [0.47, 0.36]);
  await fillField(page, 'Write a comment', 'The darts end cleanly now.');
  await pressButton(page, 'Save comment');
  await chooseOption(page, 'Draw a line');
  await drawStroke(page, 'Front view', [
    [0.22, 0.72],
    [0.35, 0.745],
    [0.48, 0.752],
    [0.61, 0.745],
    [0.72, 0.72],
  ]);
  await captureScreen(page, 'review-drawing');

  await fillField(page, 'Add words (optional)', 'Level the hem along my line.');
  await pressButton(page, 'Save comment');
  await chooseOption(page, 'B');
  await captureScreen(page, 'review-offline');
});

test('a submitted PDF', async ({ page, staff, registerStudent }) => {
  const files = ['assets/symbols-and-scales.pdf', 'work/material-board.jpg'];
  const { course, milestone } = await createSubmission(staff, await registerStudent(), files);
  await page.reload();
  await openSubmissions(page, course.title, milestone.title);
  await pressButton(page, 'Review next');
  await pressButton(page, 'Comment on page 1');
  await fillField(page, 'Write a comment', 'Add the scale to the title block.');
  await pressButton(page, 'Save comment');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'review-pdf');
});

test('a returned review', async ({ page }) => {
  await openSubmissions(page, COURSE_TITLE, MILESTONE_TITLE);
  await chooseOption(page, /^Returned/);
  await pressButton(page, /^Asha Verma/);
  await pressButton(page, /^Line 2/);
  await captureScreen(page, 'review-replies');
  await expect(page.getByText('Both, or the hem will swing.')).toBeVisible();

  await pressButton(page, 'Compare versions');
  await captureScreen(page, 'review-comparison');

  await pressButton(page, 'Back');
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'review-landscape');
});
