import type { Page } from '@playwright/test';
import { readData } from '@/services/api-client';
import type { ApiUser } from '@dev/api-user';
import { pressButton } from './controls';

export function createSubmissionMilestone(staff: ApiUser, { id }: { id: string }) {
  const body = { title: 'First toile fitting', dueWeek: 2, requiresSubmission: true };
  return readData(staff.api.POST('/courses/{id}/milestones', { params: { path: { id } }, body }));
}

export async function openMilestonesTab(page: Page, courseTitle: string) {
  await page.getByRole('button', { name: courseTitle }).first().click();
  await page.getByRole('tab', { name: 'Milestones' }).click();
}

export async function openSubmissions(page: Page, courseTitle: string, milestoneTitle: string) {
  await openMilestonesTab(page, courseTitle);
  await pressButton(page, new RegExp(`^Hand-ins for ${milestoneTitle}`));
}

/** The page coordinates of fractions of the image named `label`, at its current zoom. */
export async function getImagePosition(page: Page, label: string, [x = 0, y = 0]: number[]) {
  const box = await page.getByRole('img', { name: label, exact: true }).boundingBox();
  if (!box) throw new Error(`image "${label}" has no bounding box`);
  return [box.x + x * box.width, box.y + y * box.height] as const;
}

export async function tapImage(page: Page, label: string, fractions: number[]) {
  // Waits until no double-tap guard covers the image.
  await page.getByRole('img', { name: label, exact: true }).click({ trial: true });
  await page.mouse.click(...(await getImagePosition(page, label, fractions)));
}

export async function drawStroke(page: Page, label: string, points: number[][]) {
  for (const [index, point] of points.entries()) {
    await page.mouse.move(...(await getImagePosition(page, label, point)), { steps: 4 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
