import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** These replace a global before a library is imported. */
const ISOLATED_TESTS = ['app/src/api/inverters/httpOnPhone.test.ts'];

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    setupFiles: ['test/support/seedPropertyTests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    // Much of the time is spent waiting for PostgreSQL.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{core,app,server,dev,test}/**/*.test.ts'],
          // Native adapters need React Native's runtime, so jest-expo runs them.
          exclude: [
            '**/node_modules/**',
            'app/src/native/**',
            ...ISOLATED_TESTS,
          ],
          // Importing the server or the app anew for each file doubles the time.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_TESTS } },
    ],
  },
});
