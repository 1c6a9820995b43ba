import type { Page } from '@playwright/test';

/**
 * Keeps the taps of `action` within a double-tap timeout on a slow machine. Call
 * `page.clock.install()` before the app starts.
 */
export async function runWithPausedClock(page: Page, action: () => Promise<void>) {
  await page.clock.pauseAt(Date.now() + 10_000);
  await action();
  await page.clock.resume();
}
