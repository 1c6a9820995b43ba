import { expect, type Page } from '@playwright/test';
import { executeStatement } from '../../server/test/support/scratch-database';

/** Works on the app's screen and on the hosted page. */
export async function submitRecoveryForm(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send reset link' }).click();
}

/** Works on the app's screen and on the hosted page. */
export async function submitNewPassword(page: Page, password: string) {
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
}

/** Waits for the SMTP server to receive the reset mail for `email`, and adds its link as `url`. */
export async function receiveResetMail(server, email: string) {
  const findMail = () =>
    server.receivedMail.findLast(
      ({ to, subject }) => to.value[0].address === email && subject.startsWith('Reset'),
    );
  await expect.poll(findMail).toBeDefined();
  const mail = findMail();
  return { ...mail, url: new URL(mail.text.match(/http\S+/)[0]) };
}

export async function requestResetMail(server, { api, user: { email } }) {
  await api.POST('/auth/forgot', { body: { email } });
  return receiveResetMail(server, email);
}

export function expireResetLinks(server) {
  return executeStatement(
    server.databaseUrl,
    'update password_reset_tokens set expires_at = now()',
  );
}
