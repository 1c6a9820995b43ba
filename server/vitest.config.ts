import { defineConfig } from 'vitest/config';

/** `vi.mock` cannot replace a module that an earlier test file has loaded. */
const MODULE_MOCKING_FILES = ['src/features/auth/passwords.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'server',
          include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
          exclude: MODULE_MOCKING_FILES,
          globalSetup: './test/support/global-setup.ts',
          // Loading the server takes longer than most files' tests, so a worker loads it once.
          isolate: false,
          restoreMocks: true,
          // Node, not Vite, loads the media worker threads, and they inherit this TypeScript loader.
          execArgv: ['--import', 'tsx'],
          // These only end a test that hangs. On a busy CPU, a correct one can take over a minute.
          testTimeout: 300_000,
          hookTimeout: 300_000,
          expect: { poll: { timeout: 120_000 } },
        },
      },
      { test: { name: 'isolated', include: MODULE_MOCKING_FILES } },
    ],
  },
});
