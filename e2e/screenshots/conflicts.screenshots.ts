import { expect } from '@playwright/test';
import { fillField, pressButton } from '../support/controls';
import { createCourse } from '../support/course-factories';
import { captureScreen, test } from '../support/screenshot-test';

function buildLesson(duration: string) {
  return `Bias cloth grows as it hangs.\n\nLeave the toile on the form ${duration}, then level the hem.`;
}

test('edit conflicts', async ({ page, phone, staff }) => {
  const materials = [{ type: 'text', title: 'Hanging and hemming', body: buildLesson('a while') }];
  const course = await createCourse(staff, {
    title: 'Bias Cutting',
    published: false,
    modules: [{ title: 'Working on the bias', materials }],
  });
  const [module] = course.modules;
  await phone.launchAppAs(staff);
  await pressButton(page, /^Bias Cutting/);
  await page.getByRole('tab', { name: 'Modules' }).click();
  await pressButton(page, /^Hanging and hemming/);

  await fillField(page, 'Lesson', buildLesson('overnight, with pegs'));
  await phone.setNetwork('offline');
  await staff.api.PATCH(`/materials/${module.materials[0].id}`, {
    body: { body: buildLesson('for two nights') },
  });
  await pressButton(page, 'Save');
  await phone.setNetwork('wifi');
  await expect(page.getByText('Saved now')).toBeVisible();
  await captureScreen(page, 'conflict-text');
  await pressButton(page, 'Edit both');
  await captureScreen(page, 'conflict-combined-text');
  await pressButton(page, 'Save this version');

  await pressButton(page, 'Edit module');
  await pressButton(page, 'Delete module');
  await staff.api.POST(`/modules/${module.id}/materials`, {
    body: { type: 'text', title: 'Finding the true bias', body: 'Fold the cloth.' },
  });
  await pressButton(page, 'Delete');
  await expect(page.getByText('Would also be deleted')).toBeVisible();
  await captureScreen(page, 'conflict-deletion');
  await pressButton(page, 'Keep it');

  await page.getByRole('tab', { name: 'Details' }).click();
  await fillField(page, 'Seats', '18');
  await staff.api.PATCH(`/courses/${course.id}`, { body: { seatLimit: 24 } });
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Saved now')).toBeVisible();
  await captureScreen(page, 'conflict-value');
});
