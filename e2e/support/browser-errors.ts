import type { BrowserContext } from '@playwright/test';

/** Chromium logs each refused or failed request itself, and tests cause those on purpose. */
const BROWSER_NETWORK_LOG = /^Failed to load resource/;
/** A browser has no native animation driver, and runs the same animation in JavaScript. */
const NATIVE_DRIVER_WARNING = /^Animated: `useNativeDriver` is not supported/;
const IGNORED_MESSAGES = [BROWSER_NETWORK_LOG, NATIVE_DRIVER_WARNING];

/** Collects console errors and warnings, uncaught exceptions, and blocked requests to other hosts. */
export async function collectBrowserErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(`uncaught: ${event.error().stack}`));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text())))
      errors.push(`console: ${message.text()}`);
  });
  await context.route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, (route) => {
    errors.push(`external request: ${route.request().url()}`);
    return route.abort();
  });
  return errors;
}
