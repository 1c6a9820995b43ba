import { expect } from '@playwright/test';
import { readData } from '@/services/api-client';
import { pressButton } from './support/controls';
import { createSubmission } from './support/review-factories';
import { test } from './support/test';

const VIEWPORT = { width: 320, height: 640 };

test.use({ viewport: VIEWPORT });
test.beforeEach(({ phone }) => phone.updateSettings({ textScale: 2 }));

test('the Console’s header takes at most 30% of the height', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);

  const { y, height } = await page.getByRole('tablist', { name: 'Console' }).boundingBox();

  expect(y + height).toBeLessThanOrEqual(VIEWPORT.height * 0.3);
});

test('a review status is not truncated', async ({ page, phone, staff, registerStudent }) => {
  await createSubmission(staff, await registerStudent(), ['work/wrap-dress.jpg']);
  const { items } = await readData(staff.api.GET('/console/unreturned-submissions'));
  await staff.api.PATCH(`/submissions/${items[0].id}`, { body: { grade: 'B' } });
  await phone.launchAppAs(staff);

  await pressButton(page, /^Work to review/);

  const overflow = await page
    .getByText('Ready to return')
    .evaluate((node) => [
      node.scrollWidth - node.clientWidth,
      node.scrollHeight - node.clientHeight,
    ]);
  expect(overflow).toEqual([0, 0]);
});
