import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '@dev/paths';
import { pressButton } from './support/controls';
import {
  LANDSCAPE_VIDEO_PATH,
  openModuleWithMaterials,
  uploadVideo,
} from './support/material-viewers';
import { test } from './support/test';

const CAPTIONS_PATH = path.join(ROOT_DIRECTORY, 'dev/seed/assets/captions-fashion.vtt');
const CHAPTERS = [
  { startSeconds: 0, title: 'Cut the pattern' },
  { startSeconds: 30, title: 'Edit the collection' },
];

test('offline, a search for a spoken word opens a downloaded video at its cue', async ({
  phone,
  staff,
  registerStudent,
}) => {
  const { page } = phone;
  const video = await uploadVideo(staff, 'Draping a cowl neck', LANDSCAPE_VIDEO_PATH);
  const captions = await staff.uploadFile('captions', await readFile(CAPTIONS_PATH));
  await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [
    { ...video, chapters: CHAPTERS, captionsKey: captions.fileKey },
  ]);
  await pressButton(page, /^Download Draping a cowl neck/);
  await pressButton(page, 'Back');
  await expect(page.getByText('1 material · on this phone')).toBeVisible();
  await phone.setNetwork('offline');

  await pressButton(page, /^Search/);
  await page.getByRole('searchbox').fill('belong');
  await pressButton(page, /^Draping a cowl neck Video .* 0:36/);

  await expect(page.getByTestId('caption')).toHaveText(/pieces that belong together/);
  await expect(page.getByText('Step 2 of 2')).toBeVisible();
});
