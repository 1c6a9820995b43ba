import { expect } from '@playwright/test';
import { buildBulkEnrollmentStatement } from '../server/test/support/bulk-enrollments';
import { buildBulkGradeStatement } from '../server/test/support/bulk-grades';
import { executeStatement } from '../server/test/support/scratch-database';
import { getButton, pressButton } from './support/controls';
import { createCourse } from './support/course-factories';
import { openGradebook } from './support/staff-lists';
import { test } from './support/test';

test.beforeEach(async ({ phone, server, staff }) => {
  const course = await createCourse(staff, { seatLimit: 25 });
  const enrollments = buildBulkEnrollmentStatement({ course, status: 'active', studentCount: 25 });
  await executeStatement(server.databaseUrl, `${enrollments}; ${buildBulkGradeStatement(12)}`);
  await openGradebook(phone, staff, course.title);
});

test('names and headers stay in view at the last row and column', async ({ page }) => {
  await getButton(page, 'Student 0001, Sample 01: B').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await page.mouse.wheel(2000, 0);
    await expect(getButton(page, 'Student 0025, Sample 12: B')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(getButton(page, 'Student 0025')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('heading', { name: 'Sample 12' })).toBeInViewport({ ratio: 0.9 });
});

test('a corrected cell shows who changed its earlier grade', async ({ page, staff }) => {
  await pressButton(page, 'Student 0002, Sample 01: B');
  await pressButton(page, 'Correct grade');
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await pressButton(page, 'Save correction');

  await pressButton(page, 'Student 0002, Sample 01: D');

  await expect(page.getByText(`Changed by ${staff.user.fullName} on`)).toBeVisible();
});
