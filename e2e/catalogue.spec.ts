import { expect } from '@playwright/test';
import { createCourse } from './support/course-factories';
import { test } from './support/test';

test('a visitor sees that no courses are published', async ({ page, phone }) => {
  await phone.launchApp();

  await page.getByRole('button', { name: 'Browse courses' }).click();

  await expect(page.getByText('No courses published yet.')).toBeVisible();
});

test('a catalogue of 55 scrolls to its end with few cards mounted', async ({
  page,
  phone,
  staff,
}) => {
  await Promise.all(
    Array.from({ length: 55 }, (_, index) =>
      createCourse(staff, { title: `Studio ${101 + index}` }),
    ),
  );
  await phone.launchApp();
  await page.getByRole('button', { name: 'Browse courses' }).click();
  await page.getByText('Studio 101').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await page.getByText('Studio 155').isVisible()).toBe(true);
  }).toPass();

  expect(await page.getByRole('button', { name: /Studio/ }).count()).toBeLessThan(20);
});
