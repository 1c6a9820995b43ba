import { expect } from '@playwright/test';
import { readData } from '@/services/api-client';
import { STUDENT_LOGIN } from '@dev/seed/logins';
import { pressButton } from '../support/controls';
import { createCourse } from '../support/course-factories';
import { captureScreen, test } from '../support/screenshot-test';

const OPTIONS_BY_DEVICE = { phone: {}, desktop: { viewport: { width: 1280, height: 800 } } };

for (const [device, options] of Object.entries(OPTIONS_BY_DEVICE)) {
  test.describe(device, () => {
    test.use(options);

    test('course page', async ({ page, server, staff }) => {
      const { items } = await readData(staff.api.GET('/courses'));
      const course = items.find(({ coverKey, moduleCount }) => coverKey && moduleCount > 3);
      await page.goto(`${server.url}/pages/courses/${course.id}`);
      await captureScreen(page, `page-course-${device}`);

      const emptyCourse = await createCourse(staff, {
        title:
          'Sustainable Materials, Traditional Craft and Contemporary Practice in Residential and Hospitality Interior Architecture',
        discipline: 'interior',
        description: '',
      });
      await page.goto(`${server.url}/pages/courses/${emptyCourse.id}`);
      await captureScreen(page, `page-course-empty-${device}`);

      await page.goto(`${server.url}/pages/courses/truncated`);
      await captureScreen(page, `page-course-unavailable-${device}`);
    });

    test('privacy page', async ({ page, server }) => {
      await page.goto(`${server.url}/pages/privacy`);
      await captureScreen(page, `page-privacy-${device}`);

      await page.getByRole('link', { name: 'Delete your account' }).scrollIntoViewIfNeeded();
      await captureScreen(page, `page-privacy-end-${device}`);
    });

    test('deletion page', async ({ page, server, registerStudent }) => {
      const email = `${device}@example.com`;
      await registerStudent({ email });
      await page.goto(`${server.url}/pages/delete-account`);
      await captureScreen(page, `page-deletion-${device}`);

      await pressButton(page, 'Delete my account');
      await expect(page.getByRole('alert')).toHaveCount(3);
      await captureScreen(page, `page-deletion-invalid-${device}`);

      await page.getByLabel('Email').fill(email);
      await page.getByLabel('Password', { exact: true }).fill(STUDENT_LOGIN.password);
      await page.getByLabel('Type DELETE to confirm').fill('DELETE');
      await pressButton(page, 'Delete my account');
      await expect(page.getByText('Your account is deleted')).toBeVisible();
      await captureScreen(page, `page-deletion-done-${device}`);
    });
  });
}
