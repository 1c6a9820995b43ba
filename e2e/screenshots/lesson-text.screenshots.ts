import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '@dev/paths';
import { openModuleWithMaterials, openRow } from '../support/material-viewers';
import { captureScreen, test } from '../support/screenshot-test';

const LESSON_LOCATORS = {
  'lesson-signs': (page) => page.getByText('Volume = L*W*H'),
  'lesson-lists': (page) => page.getByRole('checkbox', { name: /^Front, side/, checked: true }),
  'lesson-tables': (page) => page.getByRole('columnheader', { name: 'No.' }),
};

for (const [name, getLocator] of Object.entries(LESSON_LOCATORS)) {
  test(name, async ({ phone, page, staff, registerStudent }) => {
    const body = await readFile(path.join(ROOT_DIRECTORY, `e2e/fixtures/${name}.txt`), 'utf8');
    await openModuleWithMaterials({ phone, staff, student: await registerStudent() }, [
      { type: 'text', title: 'Studio notes', body },
    ]);
    await openRow(page, 'Studio notes');
    await expect(getLocator(page)).toBeVisible();
    await captureScreen(page, name);
  });
}
