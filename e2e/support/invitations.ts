import { expect, type Page } from '@playwright/test';
import { fillField, pressButton } from './controls';

/** Waits for the SMTP server to receive an invitation for `email`, and returns its link. */
export async function receiveInvitationUrl(server, email: string) {
  const findUrl = () =>
    server.receivedMail
      .findLast(({ to }) => to.value[0].address === email)
      ?.text.match(/http\S+\/invitation\?\S+/)?.[0];
  await expect.poll(findUrl).toBeDefined();
  return new URL(findUrl());
}

/** Works on the app's screen and on the hosted page. */
export async function submitInvitationForm(page: Page, { fullName, password }) {
  await fillField(page, 'Full name', fullName);
  await page.getByLabel(/^(Choose a p|P)assword$/).fill(password);
  await pressButton(page, 'Accept invitation');
}
