import { expect } from '@playwright/test';
import { getButton, pressButton } from '../support/controls';
import { captureScreen, test } from '../support/screenshot-test';

const LONGEST_TITLE =
  'Final presentation of the full capsule collection, with technical flats, costings and a fitted toile, to the guest jury';

test('schedule', async ({ page, phone, demoStudent }) => {
  await phone.updateSettings({ deniedPermissions: ['notifications'] });
  await phone.launchAppAs(demoStudent);
  await pressButton(page, /Schedule$/);
  await page.getByRole('switch').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'schedule-notifications-denied');

  await pressButton(page, 'Open settings');
  await expect(page.getByRole('switch')).toBeChecked();
  const emptyDayButton = getButton(page, /nothing due$/).first();
  await emptyDayButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule');

  await emptyDayButton.click();
  await captureScreen(page, 'schedule-free-day');

  await pressButton(page, /1 milestone due$/);
  await captureScreen(page, 'schedule-day');

  await pressButton(page, 'Show all');
  await phone.setNetwork('offline');
  await page.getByRole('checkbox', { name: 'Surface design review' }).click();
  await pressButton(page, /^Done/);
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-done');
});

test('schedule states', async ({ page, phone, server, demoStudent }) => {
  const dashboardUrl = `${server.url}/dashboard`;
  const { data: dashboard } = await demoStudent.api.GET('/dashboard');

  async function showMilestones(milestones, expectedText) {
    await phone.setNetwork('offline');
    await page.route(dashboardUrl, (route) =>
      route.fulfill({ json: { ...dashboard, milestones } }),
    );
    await phone.setNetwork('wifi');
    await expect(page.getByText(expectedText).last()).toBeVisible();
  }

  const heldRoute = new Promise((resolve) => void page.route(dashboardUrl, resolve));
  await phone.updateSettings({ tappedNotificationId: dashboard.milestones[0].id });
  await phone.launchAppAs(demoStudent);
  await expect(page.getByRole('heading', { name: 'Schedule' })).toBeVisible();
  await captureScreen(page, 'schedule-loading');

  const route = await heldRoute;
  await page.route(dashboardUrl, (retryRoute) => retryRoute.abort());
  await route.abort();
  await expect(page.getByText('Your schedule didn’t load')).toBeVisible();
  await captureScreen(page, 'schedule-error');

  await showMilestones([], 'No milestones yet');
  await captureScreen(page, 'schedule-empty');

  const doneMilestones = dashboard.milestones.filter(({ completedAt }) => completedAt);
  await showMilestones(doneMilestones, 'You’re all caught up');
  await captureScreen(page, 'schedule-all-done');

  const longMilestones = dashboard.milestones.map((row) => ({ ...row, title: LONGEST_TITLE }));
  await showMilestones(longMilestones, LONGEST_TITLE);
  await phone.setNetwork('offline');
  await captureScreen(page, 'schedule-offline-long-titles');
});

test('grades', async ({ page, phone, server, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await pressButton(page, 'See all grades');
  await captureScreen(page, 'grades-unseen');

  await pressButton(page, 'Back');
  await pressButton(page, 'See all grades');
  await captureScreen(page, 'grades');

  await phone.setNetwork('offline');
  await captureScreen(page, 'grades-offline');

  const { data: dashboard } = await demoStudent.api.GET('/dashboard');
  await page.route(`${server.url}/dashboard`, (route) =>
    route.fulfill({ json: { ...dashboard, grades: [] } }),
  );
  await phone.setNetwork('wifi');
  await expect(page.getByRole('heading', { name: 'No grades yet' })).toBeVisible();
  await captureScreen(page, 'grades-empty');
});
