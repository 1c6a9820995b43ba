import { expect } from '@playwright/test';
import { pressButton } from '../support/controls';
import { chooseProfilePhoto, openFromProfile, submitDeletion } from '../support/profile';
import { submitNewPassword } from '../support/recovery';
import { captureScreen, test } from '../support/screenshot-test';

test('student profile', async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(/^\d+ done$/).last()).toBeVisible();
  await captureScreen(page, 'profile');

  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'profile-appearance');

  await pressButton(page, 'Done');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

test('staff profile', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Institute staff')).toBeVisible();
  await captureScreen(page, 'profile-staff');
});

test('edit profile', async ({ page, phone, registerStudent }) => {
  await openFromProfile(phone, await registerStudent(), 'Edit profile');
  await page.getByLabel('Bio').fill('Natural fibres, hand printing and clothes that breathe.');
  await captureScreen(page, 'profile-edit');

  await phone.setNetwork('offline');
  await chooseProfilePhoto(page);
  await expect(page.getByText('waiting for connection')).toBeVisible();
  await page.getByLabel('Phone').fill('020');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-edit-offline-invalid');

  await page.getByLabel('Phone').fill('020 7946 0958');
  await pressButton(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('change password', async ({ page, phone, demoStudent }) => {
  await openFromProfile(phone, demoStudent, 'Change password');
  await captureScreen(page, 'change-password');

  await page.getByLabel('Current password').fill('incorrect1');
  await submitNewPassword(page, 'design2024');
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  await captureScreen(page, 'change-password-refused');
});

test('export my data', async ({ page, phone, demoStudent }) => {
  await openFromProfile(phone, demoStudent, 'Export my data');
  await captureScreen(page, 'profile-export');

  await phone.setNetwork('offline');
  await pressButton(page, 'Export as ZIP');
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await captureScreen(page, 'profile-export-offline');
});

test('delete account', async ({ page, phone, registerStudent }) => {
  await openFromProfile(phone, await registerStudent(), 'Delete account');
  await captureScreen(page, 'delete-account');

  await submitDeletion(page, 'delete');
  await captureScreen(page, 'delete-account-invalid');

  await submitDeletion(page, 'DELETE');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'delete-account-done');
});
