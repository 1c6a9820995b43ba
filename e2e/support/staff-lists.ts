export async function openApplications({ page, launchAppAs }, staff) {
  await launchAppAs(staff);
  await page.getByRole('tab', { name: /^Applications/ }).click();
}

export async function openRoster({ page, launchAppAs }, staff, courseTitle) {
  await launchAppAs(staff);
  await page.getByRole('button', { name: courseTitle }).click();
  await page.getByRole('tab', { name: 'Students' }).click();
}
