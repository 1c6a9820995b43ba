import { expect } from '@playwright/test';
import { readData } from '@/services/api-client';
import { createCourse } from './support/course-factories';
import { test } from './support/test';

test('a visitor follows a course link, registers, applies in one tap and withdraws', async ({
  page,
  phone,
  staff,
}) => {
  const course = await createCourse(staff);
  const listStatuses = async () =>
    (await readData(staff.api.GET('/enrollments'))).items.map(({ status }) => status);
  await phone.launchApp(`/courses/${course.id}`);
  await page.getByRole('button', { name: 'Apply to enroll' }).click();
  await page.getByLabel('Full name').fill('Asha Verma');
  await page.getByLabel('Email').fill('asha@example.com');
  await page.getByLabel('Password', { exact: true }).fill('design2024');
  await page.getByRole('button', { name: 'Register' }).click();
  await expect(page.getByText('Finish applying')).toBeVisible();

  await page.getByRole('button', { name: 'Apply to enroll' }).click();
  await page.getByRole('button', { name: /Awaiting a decision/ }).click();
  expect(await listStatuses()).toEqual(['applied']);

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Withdraw application' }).click();
  await expect(page.getByRole('button', { name: 'Apply again' })).toBeVisible();
  expect(await listStatuses()).toEqual(['withdrawn']);
});
