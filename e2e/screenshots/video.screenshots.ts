import { expect } from '@playwright/test';
import { chooseFiles, fillField, pressButton } from '../support/controls';
import { openBiasModule, openModuleWithMaterials, openRow } from '../support/material-viewers';
import { captureScreen, test } from '../support/screenshot-test';
import { openCourseList } from '../support/staff-lists';

test('video chapters and transcript', async ({ phone, page, demoStudent }) => {
  await openBiasModule(phone, demoStudent);
  await openRow(page, 'Draping a cowl neck');
  await page.getByRole('switch', { name: 'Work along' }).click();
  await openRow(page, 'Drape and fit');
  await expect(page.getByText('Your turn: Drape and fit')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'video-work-along');

  await pressButton(page, 'Watch again');
  await page.getByRole('switch', { name: 'Mirror' }).click();
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await pressButton(page, /Let the neckline drop/);
  await page.getByRole('button', { name: 'Pause', exact: true }).dispatchEvent('click');
  await captureScreen(page, 'video-transcript');

  await page.getByRole('tab', { name: 'Questions' }).click();
  await pressButton(page, 'Video settings');
  await captureScreen(page, 'video-settings');
});

test('YouTube video with captions', async ({ phone, page, staff, registerStudent }) => {
  const srt = '1\n00:00:00,000 --> 00:00:04,000\nTurn the edge twice, and press it with the grain.';
  const { fileKey: captionsKey } = await staff.uploadFile('captions', Buffer.from(srt));
  await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [
    { type: 'video', title: 'A narrow hem', url: 'https://youtu.be/abcdefghijk', captionsKey },
  ]);
  await openRow(page, 'A narrow hem');
  await expect(page.getByTestId('caption')).toHaveText(/^Turn the edge/);
  await captureScreen(page, 'video-youtube-captions');
});

test('video chapter editor', async ({ phone, page, staff }) => {
  await openCourseList(phone, staff);
  await pressButton(page, /^Draping and Silhouette/);
  await pressButton(page, /^4 · Working on the bias/);
  await openRow(page, 'Draping a cowl neck');
  await chooseFiles(page, /^Replace captions/, {
    name: 'cowl-neck.srt',
    mimeType: 'application/x-subrip',
    buffer: Buffer.from('Pin the shoulders first.'),
  });
  await page.getByText(/no timed captions/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'video-editor-captions-refused');

  await pressButton(page, /^4 steps/);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await page.getByRole('button', { name: 'Pause', exact: true }).dispatchEvent('click');
  await pressButton(page, 'Forward 10 seconds');
  await fillField(page, 'One step a line', '0:00 Choose the cloth\n0:20 Drape and fit\nPress');
  await pressButton(page, 'Save steps');
  await captureScreen(page, 'video-chapter-editor');

  await pressButton(page, /^Mark a step/);
  await fillField(page, 'Name of the step', 'Cut the pattern');
  await captureScreen(page, 'video-new-chapter');
});
