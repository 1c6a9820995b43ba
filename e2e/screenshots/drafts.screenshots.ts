import { getButton, pressButton } from '../support/controls';
import { openFromProfile } from '../support/profile';
import { captureScreen, test } from '../support/screenshot-test';
import { openRoster } from '../support/staff-lists';

test('restored draft on a screen', async ({ page, phone, demoStudent }) => {
  await openFromProfile(phone, demoStudent, 'Edit profile');
  await page.getByLabel('Bio').fill('Natural fibres, hand printing and clothes that breathe.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'draft-profile');
});

test('restored draft in a sheet', async ({ page, phone, staff }) => {
  await openRoster(phone, staff, 'Draping and Silhouette');
  await pressButton(page, /Asha Verma/);
  await pressButton(page, 'Add grade');
  const correctButton = getButton(page, /^Correct/).first();
  await correctButton.click();
  await page.getByRole('dialog').getByLabel('Remarks').fill('Ease the left side seam.');
  await page.getByLabel('Dismiss').click({ position: { x: 20, y: 5 } });
  await correctButton.click();
  await captureScreen(page, 'draft-grade-correction');
});
