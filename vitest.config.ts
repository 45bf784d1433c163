import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    include: ['{core,app,server,dev,test}/**/*.test.ts'],
    // Native adapters need React Native's runtime, so jest-expo runs them.
    exclude: ['**/node_modules/**', 'app/src/native/**'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
