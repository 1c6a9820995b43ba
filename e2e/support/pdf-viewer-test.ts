import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test as playwrightTest } from '@playwright/test';
import { ROOT_DIRECTORY } from '@dev/paths';
import { getChromiumLaunchOptions } from '@dev/processes/chromium';
import { collectBrowserErrors } from './browser-errors';
import { createPdf } from './pdf-fixtures';

const PAGE_URL = pathToFileURL(path.join(ROOT_DIRECTORY, 'assets/generated/pdf-viewer.html')).href;
const { args, ...launchOptions } = getChromiumLaunchOptions();

/** Runs the viewer page as Android's WebView does: from `file://`, with access to local files. */
export const test = playwrightTest.extend({
  launchOptions: [
    { ...launchOptions, args: [...args, '--allow-file-access-from-files'] },
    { scope: 'worker' },
  ],
  isMobile: true,

  async viewer({ context, page }, provide, testInfo) {
    const errors = await collectBrowserErrors(context);
    const events = [];
    await page.exposeFunction('recordEvent', (message) => events.push(JSON.parse(message)));
    await page.addInitScript('window.ReactNativeWebView = { postMessage: window.recordEvent }');
    await page.goto(PAGE_URL);

    const sendCommand = (command) =>
      page.evaluate(
        (data) => document.dispatchEvent(new MessageEvent('message', { data })),
        JSON.stringify(command),
      );

    async function openFile(bytes, pageNumber = 1) {
      const filePath = testInfo.outputPath('document.pdf');
      await writeFile(filePath, bytes);
      const file = { uri: pathToFileURL(filePath).href, sizeBytes: bytes.length };
      await sendCommand({ type: 'open', file, pageNumber });
    }

    await provide({
      sendCommand,
      openFile,
      async openPages(pages, pageNumber = 1) {
        await openFile(await createPdf(pages), pageNumber);
        await expect(page.locator('.textLayer').first()).toBeVisible();
      },
      getCanvas: (pageNumber) => page.locator(`[data-page-number="${pageNumber}"] canvas`),
      getLastEvent: (type) => events.findLast((event) => event.type === type),
    });
    expect(errors).toEqual([]);
  },
});
