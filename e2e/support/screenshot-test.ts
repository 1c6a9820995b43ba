import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { signInUser } from '@dev/api-user';
import { ROOT_DIRECTORY } from '@dev/paths';
import { STUDENT_LOGIN } from '@dev/seed/logins';
import { seedDemoData } from '@dev/seed/seed-demo-data';
import { executeStatement } from '../../server/test/support/scratch-database';
import { baseTest } from './base-test';
import { pressButton } from './controls';
import { waitForFileOperations } from './phone';

const WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);
/** Reanimated runs transitions in JavaScript, where Playwright cannot finish them. */
const TRANSITION_DURATION_MS = 400;
const THUMBNAIL_TIMEOUT_MS = 3000;

/** A screenshot test, on a server with the demo data that all of a worker's tests share. */
export const test = baseTest.extend({
  viewport: { width: WIDTH, height: WIDTH < 360 ? 640 : 844 },

  demoData: [
    async ({ server }, provide) => {
      await seedDemoData(server.url, server.databaseUrl);
      await provide({ seededAt: new Date().toISOString() });
    },
    { scope: 'worker' },
  ],

  // A course that an earlier test created would appear in the staff's lists.
  demoCoursesOnly: [
    async ({ server, demoData: { seededAt } }, provide) => {
      const addedCourseIds = `(select id from courses where created_at > '${seededAt}')`;
      await executeStatement(
        server.databaseUrl,
        `delete from enrollments where course_id in ${addedCourseIds};
         delete from courses where id in ${addedCourseIds}`,
      );
      await provide();
    },
    { auto: true },
  ],

  async phone({ phone }, provide) {
    await phone.updateSettings({ textScale: TEXT_SCALE });
    await provide(phone);
  },

  async demoStudent({ server }, provide) {
    await provide(await signInUser(server.url, STUDENT_LOGIN));
  },
});

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .options({ iframes: false, rules: { 'scrollable-region-focusable': { enabled: false } } })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Waits until the thumbnails that the page has requested so far are received and saved. */
async function waitForThumbnails(page: Page) {
  const requests = (await page.requests()).filter((request) => request.url().endsWith('thumbnail'));
  const responses = Promise.allSettled(requests.map((request) => request.response()));
  // A request from before a restart never settles.
  await Promise.race([responses, setTimeout(THUMBNAIL_TIMEOUT_MS)]);
  await waitForFileOperations(page);
}

/** Saves `screenshots/<name>.<light|dark>.png`, and checks each theme with axe-core. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await waitForThumbnails(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${colorScheme}.png`),
    });
    expect.soft(await findAccessibilityViolations(page), `${name} (${colorScheme})`).toEqual([]);
  }
}

/** Captures the loading, error and empty states of the list that `url` serves. */
export async function captureListStates(
  page,
  { name, url, emptyPage, emptyTitle = /^No /, openList },
) {
  const pendingRoutes = [];
  await page.route(url, (route) => pendingRoutes.push(route));
  await openList();
  await captureScreen(page, `${name}-loading`);

  await pendingRoutes[0].abort();
  await expect(page.getByText(/didn’t load$/)).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await page.route(url, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, ...emptyPage } }),
  );
  await pressButton(page, 'Retry');
  await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
  await captureScreen(page, `${name}-empty`);
}
