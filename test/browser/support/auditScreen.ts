import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { de } from '@/translations/de';

interface Variant {
  width: number;
  height: number;
  language: 'de' | 'en';
  colorScheme: 'light' | 'dark';
}

/** The last one is the tests' own setting, so that a test can go on afterwards. */
const VARIANTS: Variant[] = [
  { width: 320, height: 844, language: 'de', colorScheme: 'light' },
  { width: 390, height: 1500, language: 'de', colorScheme: 'dark' },
  { width: 1180, height: 820, language: 'de', colorScheme: 'light' },
  { width: 1180, height: 820, language: 'en', colorScheme: 'dark' },
  { width: 390, height: 844, language: 'en', colorScheme: 'light' },
];

const LAYOUT_DELAY_MS = 300;
const UNRESOLVED_TEXT_PATTERN = new RegExp(
  `\\b(${Object.keys(de).join('|')})\\.[a-z]|\\{\\{|\\bundefined\\b|\\bNaN\\b`,
);

const MIN_TARGET_SIZE = 44;
// Twelve months do not fit a phone at 44 points each, so each has a list row too.
const MONTH_SLOT_SELECTOR =
  '[data-testid=chart-slot]:not([data-testid=daily-chart] *)';
const TOUCH_TARGET_SELECTOR =
  `:is(a, button, select, input, [role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab])` +
  `:not([aria-hidden=true] *, ${MONTH_SLOT_SELECTOR}, #dev-panel-handle)`;

const listSmallTouchTargets = (page: Page): Promise<string[]> =>
  page.locator(TOUCH_TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements.flatMap(element => {
        const { width, height } = element.getBoundingClientRect();
        const size = Math.round(Math.min(width, height));
        return size > 0 && size < minSize
          ? `${element.ariaLabel ?? element.textContent}: ${width} × ${height}`
          : [];
      }),
    MIN_TARGET_SIZE,
  );

const captureVariants = async (
  page: Page,
  pathPrefix: string,
): Promise<void> => {
  for (const { width, height, ...preferences } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.evaluate(
      changes => devControls.setPreferences(changes),
      preferences,
    );
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `${pathPrefix}.${width}-${preferences.language}-${preferences.colorScheme}.png`,
      style: '#dev-panel-handle { display: none }',
    });
  }
};

/**
 * Fails on serious accessibility violations, small touch targets and unresolved
 * text. With SCREENSHOT_DIRECTORY set, it also saves the screen in several variants.
 */
export const auditScreen = async (page: Page, name: string): Promise<void> => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, name).toEqual([]);
  expect.soft(await listSmallTouchTargets(page), name).toEqual([]);
  expect
    .soft(await page.locator('body').innerText(), name)
    .not.toMatch(UNRESOLVED_TEXT_PATTERN);

  const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (screenshotDirectory) {
    await captureVariants(page, join(screenshotDirectory, name));
  }
};
