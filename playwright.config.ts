import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/processes/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
