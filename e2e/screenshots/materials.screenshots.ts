import { expect } from '@playwright/test';
import { pressButton } from '../support/controls';
import {
  openBiasModule,
  openModuleWithMaterials,
  openRow,
  PORTRAIT_VIDEO_PATH,
  readPastedLesson,
  uploadVideo,
  WEB_PAGE,
} from '../support/material-viewers';
import { captureScreen, test } from '../support/screenshot-test';

const MUSEUM_URL = 'https://www.vam.ac.uk/**';

test('video', async ({ phone, page, demoStudent }) => {
  await openBiasModule(phone, demoStudent);
  await openRow(page, 'Draping a cowl neck');
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await page.getByRole('button', { name: 'Pause', exact: true }).dispatchEvent('click');
  await page.getByRole('slider').click({ position: { x: 150, y: 22 } });
  await captureScreen(page, 'video');

  const { width, height } = page.viewportSize();
  await pressButton(page, 'Full screen');
  await page.setViewportSize({ width: height, height: width });
  await captureScreen(page, 'video-full-screen');

  await pressButton(page, 'Exit full screen');
  await page.setViewportSize({ width, height });
  await pressButton(page, 'In this module');
  await captureScreen(page, 'video-module-materials');
});

test('video that cannot play', async ({ phone, page, demoStudent }) => {
  await openBiasModule(phone, demoStudent);
  await phone.setNetwork('offline');
  await openRow(page, 'Draping a cowl neck');
  await expect(page.getByText('This video isn’t on this phone')).toBeVisible();
  await captureScreen(page, 'video-offline');

  await page.route('**/files/**', (route) => route.abort());
  await phone.setNetwork('wifi');
  await expect(page.getByText('This video didn’t play')).toBeVisible();
  await captureScreen(page, 'video-error');

  await page.route('**/files/**', () => {});
  await pressButton(page, 'Retry');
  await captureScreen(page, 'video-buffering');
});

test('text', async ({ phone, page, demoStudent }) => {
  await openBiasModule(phone, demoStudent);
  await openRow(page, 'Why bias garments grow');
  await captureScreen(page, 'text');

  await page.getByRole('heading', { name: 'Why bias garments grow' }).hover();
  await page.mouse.wheel(0, 850);
  await captureScreen(page, 'text-scrolled');

  await pressButton(page, 'Text size');
  await page.getByRole('radio', { name: 'Largest' }).click();
  await captureScreen(page, 'text-size');
});

test('link', async ({ phone, page, demoStudent }) => {
  await page.route(MUSEUM_URL, (route) => route.abort());
  await openBiasModule(phone, demoStudent);
  await phone.setNetwork('offline');
  await openRow(page, 'Museum study collection');
  await captureScreen(page, 'link-offline');

  await phone.setNetwork('wifi');
  await expect(page.getByText('This page didn’t load')).toBeVisible();
  await captureScreen(page, 'link-error');

  await page.route(MUSEUM_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: WEB_PAGE }),
  );
  await pressButton(page, 'Retry');
  await expect(page.frameLocator('iframe').getByText('Before your visit')).toBeVisible();
  await captureScreen(page, 'link');
});

test('materials as tutors add them', async ({ phone, page, staff, registerStudent }) => {
  const longTitle =
    'Pinning the bust dart on the stand, marking its apex in pencil and truing both legs on the table before cutting a toile';
  const module = await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [
    { type: 'text', title: 'Bias notes', body: await readPastedLesson() },
    await uploadVideo(staff, longTitle, PORTRAIT_VIDEO_PATH),
    { type: 'video', title: 'Finishing a narrow hem', url: 'https://youtu.be/abcdefghijk?t=90' },
  ]);
  await openRow(page, 'Bias notes');
  await captureScreen(page, 'text-pasted');

  await pressButton(page, 'Next');
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
  await captureScreen(page, 'video-portrait');

  await pressButton(page, 'Next');
  await captureScreen(page, 'video-youtube');

  await phone.setNetwork('offline');
  await staff.api.DELETE(`/materials/${module.materials[2].id}`);
  await phone.setNetwork('wifi');
  await expect(page.getByText('This material was removed')).toBeVisible();
  await captureScreen(page, 'material-removed');
});
