export async function openApplications({ page, launchAppAs }, staff) {
  await launchAppAs(staff);
  await page.getByRole('tab', { name: /^Applications/ }).click();
}

export async function openCourseList({ page, launchAppAs }, staff) {
  await launchAppAs(staff);
  await page.getByRole('tablist', { name: 'Console' }).getByText('Courses').click();
}

export async function openRoster(phone, staff, courseTitle) {
  await openCourseList(phone, staff);
  // The list mounts only the courses near its top.
  await phone.page.getByLabel('Search courses').fill(courseTitle);
  await phone.page.getByRole('button', { name: courseTitle }).click();
  await phone.page.getByRole('tab', { name: 'Students' }).click();
}

export async function openGradebook(phone, staff, courseTitle) {
  await openRoster(phone, staff, courseTitle);
  await phone.page.getByRole('button', { name: 'Gradebook' }).click();
}
