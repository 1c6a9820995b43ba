import type { Page } from '@playwright/test';
import { executeStatement } from '../../server/test/support/scratch-database';

/** Presses "Sign in" and returns the popup that shows the hosted page. */
export async function openHostedPage(page: Page) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  return popupPromise;
}

export async function submitHostedPage(hostedPage: Page, { email, password }) {
  await hostedPage.getByLabel('Email').fill(email);
  await hostedPage.getByLabel('Password', { exact: true }).fill(password);
  await hostedPage.getByRole('button', { name: 'Sign in' }).click();
}

/** Makes the server reject the access and refresh tokens of an `ApiUser`. */
export function revokeSessions(server, { user }) {
  return executeStatement(
    server.databaseUrl,
    `delete from auth_sessions where user_id = '${user.id}'`,
  );
}
