import { expect } from '@playwright/test';
import { readData } from '@/services/api-client';
import { STUDENT_LOGIN } from '@dev/seed/logins';
import { buildNotificationMail } from '@server/features/notifications/notification-mail';
import { renderMail } from '@server/mail/render-mail';
import { executeStatement } from '../../server/test/support/scratch-database';
import { getButton, pressButton } from '../support/controls';
import { captureScreen, test } from '../support/screenshot-test';

test('updates of a student', async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await expect(getButton(page, /^Updates, \d+ unread/)).toBeVisible();
  await captureScreen(page, 'updates-bell');

  await pressButton(page, /^Updates/);
  await captureScreen(page, 'updates');

  await pressButton(page, /^2 materials added, 1 replaced/);
  await captureScreen(page, 'updates-materials');

  await pressButton(page, /^Depth of shade/);
  await pressButton(page, 'Back');
  await phone.setNetwork('offline');
  await captureScreen(page, 'updates-offline');

  await pressButton(page, 'Back');
  await pressButton(page, /^Draping and Silhouette/);
  await getButton(page, /The bodice block.*Updated/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'updates-outline');

  await pressButton(page, /The bodice block.*Updated/);
  await captureScreen(page, 'updates-module');
});

test('updates of a tutor', async ({ page, phone, server, staff }) => {
  const url = `${server.url}/notifications`;
  const heldRoute = new Promise((resolve) => void page.route(url, resolve, { times: 1 }));
  await phone.launchAppAs(staff);
  await pressButton(page, /^Updates/);
  await captureScreen(page, 'updates-loading');

  await (await heldRoute).abort();
  await expect(page.getByText('Your updates didn’t load')).toBeVisible();
  await captureScreen(page, 'updates-error');

  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Mark all as read')).toBeVisible();
  await captureScreen(page, 'updates-staff');

  await page.route(url, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, unreadCount: 0 } }),
  );
  await pressButton(page, 'Back');
  await pressButton(page, /^Updates/);
  await expect(page.getByText('No updates yet')).toBeVisible();
  await captureScreen(page, 'updates-empty');
});

test('updates by mail', async ({ page, server, demoStudent, registerStudent }) => {
  const { items } = await readData(demoStudent.api.GET('/notifications'));
  await registerStudent({ email: 'unsubscriber@example.com' });
  const { rows } = await executeStatement(
    server.databaseUrl,
    "select unsubscribe_token from users where email = 'unsubscriber@example.com'",
  );
  const unsubscribeUrl = `${server.url}/pages/unsubscribe?token=${rows[0].unsubscribe_token}`;
  const content = buildNotificationMail(
    items.filter(({ readAt }) => !readAt),
    unsubscribeUrl,
  );
  await page.setContent(renderMail({ PUBLIC_URL: server.url }, STUDENT_LOGIN, content).html);
  await captureScreen(page, 'updates-mail');

  await page.getByRole('link', { name: 'Turn off email updates' }).click();
  await captureScreen(page, 'page-unsubscribe');

  await pressButton(page, 'Turn off email updates');
  await expect(page.getByText('Email updates are off')).toBeVisible();
  await captureScreen(page, 'page-unsubscribe-done');

  await page.goto(unsubscribeUrl.slice(0, -4));
  await captureScreen(page, 'page-unsubscribe-invalid');
});
