import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '@sonnensoll/dev/server/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: 'test-results',
  globalSetup: './browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: process.env.SCREENSHOT_DIRECTORY ? 600_000 : 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
});
