import { expect } from '@playwright/test';
import { captureScreen, test } from '../support/screenshot-test';

test('student profile', async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(/^\d+ done$/).last()).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScreen(page, 'profile-appearance');

  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'profile-sign-out');
});

test('staff profile', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Institute staff')).toBeVisible();
  await captureScreen(page, 'profile-staff');
});
