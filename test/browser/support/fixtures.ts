import { expect, test as baseTest } from '@playwright/test';

import type { TestStack } from '../../support/testStack';
import { startTestStack } from '../../support/testStack';

/** Only a browser has these: failed requests, software rendering, no native animation, no push. */
const BROWSER_MESSAGE_PATTERN =
  /^Failed to load resource|GL Driver Message|^Animated: `useNativeDriver`|^\[expo-notifications\] Listening to push token changes/;

/** Its `page` is a fresh install, and fails the test on any console warning. */
export const test = baseTest.extend<
  { opensApp: boolean },
  { stack: TestStack }
>({
  /** False leaves the page blank, for tests that start with stored data. */
  opensApp: [true, { option: true }],
  stack: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const stack = await startTestStack();
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  page: async ({ page, stack, opensApp }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !BROWSER_MESSAGE_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    // Playwright turns interception on with the first listener, which can lose to a click.
    page.on('filechooser', () => undefined);
    if (opensApp) {
      await page.goto(stack.appUrl);
    }
    await provide(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
