import { expect } from '@playwright/test';
import { pressButton } from '../support/controls';
import {
  expireResetLinks,
  requestResetMail,
  submitNewPassword,
  submitRecoveryForm,
} from '../support/recovery';
import { captureScreen, test } from '../support/screenshot-test';

const FRONT_ENDS = {
  screen: {
    async openRecoveryForm(phone) {
      await phone.launchApp();
      await pressButton(phone.page, 'Forgot password');
    },
    openResetLink: (phone, url) => phone.launchApp(`/reset-password${url.search}`),
  },
  page: {
    openRecoveryForm: (phone, server) => phone.page.goto(`${server.url}/auth/forgot-password`),
    openResetLink: (phone, url) => phone.page.goto(url.href),
  },
};

for (const [name, { openRecoveryForm, openResetLink }] of Object.entries(FRONT_ENDS)) {
  test(`recovery ${name}`, async ({ page, phone, server }) => {
    await openRecoveryForm(phone, server);
    await captureScreen(page, `recovery-${name}`);

    await submitRecoveryForm(page, 'asha@example');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `recovery-${name}-invalid`);

    await submitRecoveryForm(page, 'nobody@example.com');
    await expect(page.getByText('Check your email')).toBeVisible();
    await captureScreen(page, `recovery-${name}-sent`);
  });

  test(`reset ${name}`, async ({ page, phone, server, registerStudent }) => {
    const { url: expiredUrl } = await requestResetMail(server, await registerStudent());
    await expireResetLinks(server);
    await openResetLink(phone, expiredUrl);
    await expect(page.getByText('This link has expired')).toBeVisible();
    await captureScreen(page, `reset-${name}-expired`);

    const { url } = await requestResetMail(server, await registerStudent());
    await openResetLink(phone, url);
    await expect(page.getByText(/^For asha/)).toBeVisible();
    await captureScreen(page, `reset-${name}`);

    await submitNewPassword(page, 'des123');
    await expect(page.getByText('This password is too short.')).toBeVisible();
    await captureScreen(page, `reset-${name}-invalid`);

    await submitNewPassword(page, 'design2024');
    await expect(page.getByText('Password changed')).toBeVisible();
    await captureScreen(page, `reset-${name}-done`);

    await openResetLink(phone, url);
    await expect(page.getByText('This link doesn’t work')).toBeVisible();
    await captureScreen(page, `reset-${name}-used`);
  });
}

test('reset mail', async ({ page, server, registerStudent }) => {
  const { html } = await requestResetMail(server, await registerStudent());
  await page.goto(`${server.previewUrl}/blank.html`);
  await page.setContent(html);
  await captureScreen(page, 'reset-mail');
});
