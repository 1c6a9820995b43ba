import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { pressButton } from '../support/controls';
import { createCourse } from '../support/course-factories';
import { captureScreen, test } from '../support/screenshot-test';

const COURSE_LIST_URL = /\/courses\?/;
const LONGEST_TITLE =
  'Sustainable Materials, Adaptive Reuse and Conservation Practice for Historic Residential and Small Hospitality Interiors';

async function openCatalogue({ page, launchApp }) {
  await launchApp();
  await pressButton(page, 'Browse courses');
}

async function openCourse(page, title) {
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByText('Intake', { exact: true })).toBeVisible();
}

test('visitor’s catalogue', async ({ page, phone }) => {
  await openCatalogue(phone);
  await expect(page.getByText(/ weeks$/).first()).toBeVisible();
  await captureScreen(page, 'catalogue-visitor');

  await page.getByRole('searchbox').fill('millinery');
  await captureScreen(page, 'catalogue-no-match');

  await openCourse(page, 'Residential Interiors');
  await expect(page.getByText('Curriculum')).toBeVisible();
  await captureScreen(page, 'course-detail');

  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'course-detail-curriculum');

  await pressButton(page, 'Apply to enroll');
  await captureScreen(page, 'register-for-course');
});

test('student’s catalogue', async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await expect(page.getByRole('button', { name: /Draping and Silhouette.* weeks/ })).toBeVisible();
  await captureScreen(page, 'catalogue');

  await openCourse(page, 'Draping and Silhouette');
  await expect(page.getByText('Curriculum')).toBeVisible();
  await captureScreen(page, 'course-detail-enrolled');

  await pressButton(page, 'Back');
  await phone.setNetwork('offline');
  await page.getByRole('searchbox').clear();
  await page.getByRole('radio', { name: 'Interior' }).click();
  await captureScreen(page, 'catalogue-offline');

  await openCourse(page, 'Residential Interiors');
  await captureScreen(page, 'course-detail-offline');

  await pressButton(page, 'Back');
  await page.route(COURSE_LIST_URL, (route) => route.abort());
  await phone.setNetwork('wifi');
  await expect(page.getByRole('button', { name: /Couldn’t refresh/ })).toBeVisible();
  await captureScreen(page, 'catalogue-refresh-failed');
});

test('catalogue states', async ({ page, phone }) => {
  const pendingRoutes = [];
  await page.route(COURSE_LIST_URL, (route) => pendingRoutes.push(route));
  await openCatalogue(phone);
  await captureScreen(page, 'catalogue-loading');

  await pendingRoutes[0].abort();
  await expect(page.getByText('Courses didn’t load')).toBeVisible();
  await captureScreen(page, 'catalogue-error');

  await page.route(COURSE_LIST_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await pressButton(page, 'Retry');
  await expect(page.getByText('No courses published yet.')).toBeVisible();
  await captureScreen(page, 'catalogue-empty');
});

test('course with the longest title, no cover and no modules', async ({ page, phone, staff }) => {
  const course = await createCourse(staff, {
    title: LONGEST_TITLE,
    discipline: 'interior',
    description: '',
    published: false,
  });
  await phone.launchAppAs(staff, `/courses/${course.id}`);
  await expect(page.getByRole('button', { name: 'Open course' })).toBeVisible();
  await captureScreen(page, 'course-detail-long-title');
  await staff.api.DELETE(`/courses/${course.id}`);
});

test('unavailable course', async ({ page, phone }) => {
  await phone.launchApp(`/courses/${randomUUID()}`);
  await expect(page.getByText('This course isn’t available')).toBeVisible();
  await captureScreen(page, 'course-detail-unavailable');
});
