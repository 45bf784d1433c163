import type { Locator, Page } from '@playwright/test';

import type { Tier } from '@sonnensoll/core/subscription';
import type { DemoHomeName } from '@sonnensoll/dev/client/demo/demoHomes';

/** A string must be the button's whole name. */
export const pressButton = (
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> => scope.getByRole('button', { name, exact: true }).click();

export const fillField = (
  scope: Page | Locator,
  label: string,
  text: string,
): Promise<void> =>
  scope.getByRole('textbox', { name: label, exact: true }).fill(text);

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

/** Screens beneath the top one stay in the document, so text needs this filter. */
export const getVisibleText = (page: Page, text: string | RegExp): Locator =>
  page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const setTier = (page: Page, tier: Tier): Promise<void> =>
  page.evaluate(value => devControls.setTier(value), tier);

export const setTime = (page: Page, nowMs: number): Promise<void> =>
  page.evaluate(value => devControls.setTime(value), nowMs);

export const loadDemoHome = async (
  page: Page,
  name: DemoHomeName,
  tier: Tier,
): Promise<void> => {
  await setTier(page, tier);
  await page.evaluate(value => devControls.loadDemoHome(value), name);
  await page.reload();
  await page.getByRole('tablist').waitFor();
};

/** Reads the number in a figure card, such as 1,234 from "Produced: 1,234 kWh". */
export const readFigure = async (
  page: Page,
  title: string,
): Promise<number> => {
  const label = await page
    .getByRole('group', { name: new RegExp(`^${title}:`) })
    .getAttribute('aria-label');
  return Number(
    /: €?([\d,]+(\.\d+)?)/.exec(label ?? '')?.[1]?.replaceAll(',', ''),
  );
};
