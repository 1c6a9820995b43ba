import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: './test/support/global-setup.ts',
    // Node, not Vite, loads the media worker threads, and they inherit this TypeScript loader.
    execArgv: ['--import', 'tsx'],
    // These only end a test that hangs. On a busy CPU, a correct one can take over a minute.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 120_000 } },
  },
});
