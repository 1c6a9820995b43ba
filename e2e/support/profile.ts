import type { Page } from '@playwright/test';
import { chooseFile } from './controls';

/** Launches the app as `apiUser`, and presses the button named `name` on the Profile tab. */
export async function openFromProfile(phone, apiUser, name: string) {
  await phone.launchAppAs(apiUser);
  await phone.page.getByRole('tab', { name: 'Profile' }).click();
  await phone.page.getByRole('button', { name }).click();
}

export async function chooseProfilePhoto(page: Page) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await chooseFile(page, 'Choose from gallery', 'cover-draping.jpg');
}

export async function submitDeletion(page: Page, confirmation: string) {
  await page.getByLabel('Type DELETE to confirm').fill(confirmation);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}
