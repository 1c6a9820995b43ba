import { expect } from '@playwright/test';
import { executeStatement } from '../server/test/support/scratch-database';
import {
  LANDSCAPE_VIDEO_PATH,
  openModuleWithMaterials,
  openRow,
  PORTRAIT_VIDEO_PATH,
  readPastedLesson,
  startWebsite,
  uploadVideo,
} from './support/material-viewers';
import { test } from './support/test';

test('a phone’s MOV recording plays to its end in portrait', async ({
  phone,
  staff,
  registerStudent,
}) => {
  const { page } = phone;
  const material = await uploadVideo(staff, 'Pinning the dart', PORTRAIT_VIDEO_PATH);
  await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [material]);

  await openRow(page, 'Pinning the dart');

  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:04 of 0:04');
  const orientation = await page.locator('video').evaluate((video) => ({
    isPicturePortrait: video.videoHeight > video.videoWidth,
    isStagePortrait: video.clientHeight > video.clientWidth,
  }));
  expect(orientation).toEqual({ isPicturePortrait: true, isStagePortrait: true });
});

test('a video streams and seeks after the server has expired the access token', async ({
  phone,
  staff,
  registerStudent,
  server,
}) => {
  const { page } = phone;
  const material = await uploadVideo(staff, 'Draping a cowl neck', LANDSCAPE_VIDEO_PATH);
  await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [material]);
  await executeStatement(server.databaseUrl, 'delete from access_tokens');

  await openRow(page, 'Draping a cowl neck');
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  // Unlike a click, a key press works after the controls' timeout has hidden them.
  await page.getByRole('button', { name: 'Pause', exact: true }).press('Enter');
  await page.getByRole('slider', { name: 'Video position' }).click();

  await expect(page.locator('video')).toHaveJSProperty('currentTime', 20.5);
});

test.describe('a pasted lesson', () => {
  test.beforeEach(async ({ page, phone, staff, registerStudent }) => {
    const material = { type: 'text', title: 'Bias notes', body: await readPastedLesson() };
    await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [material]);
    await openRow(page, 'Bias notes');
    await expect(
      page.getByRole('heading', { name: 'Week 3 – Crêpe & “bias” notes' }),
    ).toBeVisible();
  });

  test('scrolls a wide table horizontally', async ({ page }) => {
    await page.getByRole('cell', { name: 'Silk crêpe' }).hover();
    await expect(page.getByRole('cell', { name: 'Cool' })).not.toBeInViewport();

    await page.mouse.wheel(1000, 0);

    await expect(page.getByRole('cell', { name: 'Cool' })).toBeInViewport();
  });

  test('renders HTML and a script link as text', async ({ page }) => {
    await expect(
      page.getByText('<script>alert(1)</script> and <b>this tag</b> stay text.'),
    ).toBeVisible();
    await expect(page.getByText('[not a link](javascript:alert(1))')).toBeVisible();
    await expect(page.getByRole('link')).toHaveText(['Study collection', 'www.example.com']);
  });
});

test('a link opens inside the app under its host', async ({ phone, staff, registerStudent }) => {
  const { page } = phone;
  const website = await startWebsite();
  const material = { type: 'link', title: 'Museum study collection', url: website.url };
  await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [material]);

  await openRow(page, 'Museum study collection');

  await expect(
    page.frameLocator('iframe').getByRole('heading', { name: 'Study collection' }),
  ).toBeVisible();
  await expect(page.getByText('Not secure · 127.0.0.1')).toBeVisible();
  website.close();
});
