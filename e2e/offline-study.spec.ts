import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { readData } from '@/services/api-client';
import { ROOT_DIRECTORY } from '@dev/paths';
import { pressButton } from './support/controls';
import { createCourse, enrollStudent } from './support/course-factories';
import { test } from './support/test';

async function createCourseWithFiles(staff) {
  async function uploadAsset(name) {
    const bytes = await readFile(path.join(ROOT_DIRECTORY, 'dev/seed/assets', name));
    return (await staff.uploadFile('material', bytes)).fileKey;
  }
  const materials = [
    {
      type: 'pdf',
      title: 'Bias handbook',
      fileKey: await uploadAsset('bias-cutting-handbook.pdf'),
    },
    { type: 'video', title: 'Cowl neck', fileKey: await uploadAsset('video-fashion.mp4') },
    { type: 'text', title: 'Why bias grows', body: 'Let the toile hang overnight.' },
  ];
  return createCourse(staff, {
    modules: [{ title: 'On the bias', materials }, { title: 'Skirts' }, { title: 'Sleeves' }],
  });
}

async function downloadCourse({ page, launchAppAs }, student) {
  await launchAppAs(student);
  await pressButton(page, /^Draping and Silhouette/);
  await pressButton(page, /^Download course/);
  await pressButton(page, /^Download \d/);
  await expect(page.getByText('Course downloaded')).toBeVisible();
}

async function restartOffline({ page, setNetwork, launchApp }) {
  await setNetwork('offline');
  await launchApp();
  await expect(page.getByText('Offline — showing saved data.')).toBeVisible();
}

async function fetchProgress(student) {
  return (await readData(student.api.GET('/dashboard'))).enrollments[0].progressPct;
}

let student;

test.beforeEach(async ({ phone, staff, registerStudent }) => {
  student = await registerStudent();
  await enrollStudent(staff, student, await createCourseWithFiles(staff));
  await downloadCourse(phone, student);
  await restartOffline(phone);
});

test('each material of a downloaded course opens after an offline restart', async ({ page }) => {
  await pressButton(page, /Start learning/);

  await pressButton(page, /^Bias handbook/);
  await expect(page.frameLocator('iframe').locator('.page canvas').first()).toBeVisible();
  await pressButton(page, 'More options');
  await pressButton(page.getByRole('dialog'), /^Next material/);
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  await pressButton(page, 'Next');
  await expect(page.getByText('Let the toile hang overnight.')).toBeVisible();
});

test('modules that were completed offline sync after a restart', async ({ page, phone }) => {
  await pressButton(page, /Start learning/);
  await pressButton(page, 'Mark module complete');
  await pressButton(page, 'Next: Skirts');
  await pressButton(page, 'Mark module complete');
  await expect(page.getByText('2 of 3 modules done.')).toBeVisible();
  await phone.launchApp();
  await expect(page.getByText('2 to sync')).toBeVisible();
  expect(await fetchProgress(student)).toBe(0);

  await phone.setNetwork('wifi');

  await expect.poll(() => fetchProgress(student)).toBe(66);
});
