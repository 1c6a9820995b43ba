import { randomUUID } from 'node:crypto';
import { expect, test as playwrightTest } from '@playwright/test';
import { registerUser, signInUser } from '@dev/api-user';
import { startPreviewServer } from '@dev/processes/preview-server';
import { getPreviewEnvironment, startScratchServer } from '@dev/processes/scratch-server';
import { STAFF_LOGIN, STUDENT_LOGIN } from '@dev/seed/logins';
import { collectBrowserErrors } from './browser-errors';
import { createPhone } from './phone';

/** Each worker has its own real server and database. A browser error fails the test. */
export const baseTest = playwrightTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      const server = await startScratchServer(getPreviewEnvironment(previewServer.url));
      await provide({ ...server, previewUrl: previewServer.url });
      previewServer.close();
      await server.close();
    },
    { scope: 'worker' },
  ],

  async phone({ context, page, server }, provide) {
    const errors = await collectBrowserErrors(context);
    await provide(await createPhone(page, server.previewUrl, server.url));
    expect(errors).toEqual([]);
  },

  async secondPhone({ browser, server }, provide) {
    const context = await browser.newContext();
    const errors = await collectBrowserErrors(context);
    await provide(await createPhone(await context.newPage(), server.previewUrl, server.url));
    await context.close();
    expect(errors).toEqual([]);
  },

  async staff({ server }, provide) {
    await provide(await signInUser(server.url, STAFF_LOGIN));
  },

  async registerStudent({ server }, provide) {
    await provide((values = {}) =>
      registerUser(server.url, {
        ...STUDENT_LOGIN,
        email: `asha.${randomUUID().slice(0, 6)}@example.com`,
        programmeInterest: 'fashion',
        ...values,
      }),
    );
  },
});
