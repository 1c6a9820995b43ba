import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { SERVER_DIRECTORY } from '@dev/paths';
import { createNumberedPages } from './support/pdf-fixtures';
import { test } from './support/pdf-viewer-test';

const findOnPage = (viewer, query) =>
  viewer.sendCommand({ type: 'find', query, staysOnPage: true });

async function openFixture(viewer, fileName) {
  await viewer.openFile(await readFile(path.join(SERVER_DIRECTORY, 'test/fixtures', fileName)));
  await expect.poll(() => viewer.getLastEvent('opened')).toBeDefined();
}

test('find matches by the rules of search', async ({ page, viewer }) => {
  await viewer.openPages([{ text: 'Gauß pre-shrink' }, { text: 'Gauss preshrink' }]);

  await findOnPage(viewer, 'gauss preshrink');

  await expect(page.locator('.highlight.selected')).toHaveText('Gauß pre-shrink');
});

test('find highlights a word that is hyphenated across lines', async ({ page, viewer }) => {
  await openFixture(viewer, 'search-text.pdf');

  await findOnPage(viewer, 'passementerie');

  await expect(page.locator('.highlight.selected').last()).toHaveText('menterie');
});

test('find highlights a form value', async ({ page, viewer }) => {
  await openFixture(viewer, 'filled-form.pdf');

  await findOnPage(viewer, 'seersucker');

  await expect(page.locator('.highlight', { hasText: 'Seersucker' })).toBeInViewport();
});

test('a match at the foot of a page keeps that page current', async ({ page, viewer }) => {
  await viewer.openPages([{ text: `${'\n'.repeat(20)}A-line` }, ...createNumberedPages(3)]);

  await findOnPage(viewer, 'A-line');

  await expect(page.locator('.highlight.selected')).toHaveText('A-line');
  await expect(viewer.getCanvas(1)).toBeInViewport({ ratio: 0.99 });
});

test('find stays on a page that has no match to highlight', async ({ page, viewer }) => {
  await viewer.openPages([...createNumberedPages(9), { text: 'Tweed' }], 4);

  await findOnPage(viewer, 'tweed');

  await expect.poll(() => viewer.getLastEvent('findUpdated')?.result.status).toBe('notHighlighted');
  await expect(page.getByText('Sheet 4')).toBeInViewport();
});
