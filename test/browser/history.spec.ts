import type { Page } from '@playwright/test';

import type { Tier } from '@sonnensoll/core/subscription';

import {
  fillField,
  getVisibleText,
  loadDemoHome,
  openTab,
  pressButton,
  readFigure,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { openHistoryWith } from './support/historyActions';

/** Adds up to 6,500 kWh. */
const FIRST_YEAR_KWH = [
  250, 380, 610, 740, 800, 740, 820, 680, 610, 410, 250, 210,
];

/** Three years that each lose 1 % of the first, and then January to March 2026. */
const openHistory = (page: Page, tier: Tier) =>
  openHistoryWith(page, {
    tier,
    firstYear: 2023,
    monthlyKwh: [1, 0.99, 0.98, 0.97]
      .flatMap(ratio => FIRST_YEAR_KWH.map(kwh => ratio * kwh))
      .slice(0, 39),
  });

test('a free owner sees raw months and a paywall card', async ({ page }) => {
  await openHistory(page, 'none');

  await expect(
    page.getByRole('button', { name: 'March 2026: 592 kWh', exact: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Every month, compared')).toBeVisible();
  await expect(getVisibleText(page, /Annual balance|% of/)).toHaveCount(0);
  await auditScreen(page, 'history-free');
});

test('an incomplete year is marked, and compared with the same days of the year before', async ({
  page,
}) => {
  await openHistory(page, 'basic');

  await expect(getVisibleText(page, 'Days recorded: 90 of 365')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^2025: 1,215\skWh/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: /^due to the weather: 0\skWh/ }),
  ).toBeVisible();
});

test('a distant year is chosen from a list', async ({ page }) => {
  await openHistory(page, 'none');

  await pressButton(page, /Choose a year/);
  await auditScreen(page, 'history-years');
  await page.getByRole('radio', { name: '2023' }).click();

  await expect(getVisibleText(page, /^6,500\skWh/)).toBeVisible();
});

test('a tapped month shows its verdict and waterfall', async ({ page }) => {
  await openHistory(page, 'basic');
  await pressButton(page, 'Previous year');

  await pressButton(page, /^June 2025/);

  await expect(
    page.getByRole('img', { name: /^Unremarkable: 97%/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Typical June: 774/ }),
  ).toBeVisible();
  await auditScreen(page, 'history-month');
});

test('Premium shows records, the lifetime total and a provisional ageing trend', async ({
  page,
}) => {
  await openHistory(page, 'premium');
  await pressButton(page, 'Previous year');

  expect(await readFigure(page, 'Best year')).toBe(6500);
  await expect(getVisibleText(page, '20,508 kWh')).toBeVisible();
  // The leap day raises the first period's expectation, but not its yield.
  await expect(getVisibleText(page, '−0.9% a year')).toBeVisible();
  await expect(getVisibleText(page, 'Provisional')).toBeVisible();
  await auditScreen(page, 'history-premium');
});

test('Basic has a paywall card in place of ageing', async ({ page }) => {
  await openHistory(page, 'basic');

  await expect(
    getVisibleText(page, 'How is your system ageing?'),
  ).toBeVisible();
  await expect(getVisibleText(page, '% a year')).toHaveCount(0);
});

test('self-use share and purchase price give the way to payback', async ({
  page,
}) => {
  await openHistory(page, 'basic');

  await pressButton(page, 'Enter purchase price');
  await pressButton(page, /^Purchase price/);
  await fillField(page, 'Purchase price (€)', '12000');
  await pressButton(page, 'Save');
  await pressButton(page, /^Self-use share/);
  await fillField(page, 'Self-use share (%)', '100');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  // 20,508 kWh at €0.35.
  await expect(getVisibleText(page, '€7,178 of €12,000')).toBeVisible();
  await expect(getVisibleText(page, 'earned back in about 2028')).toBeVisible();
  await expect(
    getVisibleText(page, 'yields before 1 January 2023 are unknown'),
  ).toBeVisible();
});

test('the value of All is the sum of both systems', async ({ page }) => {
  await loadDemoHome(page, 'House and failing garage', 'basic');
  await openTab(page, 'History');
  const allEur = await readFigure(page, 'Total value');

  await page.getByRole('radio', { name: 'Haus' }).click();
  await expect.poll(() => readFigure(page, 'Total value')).toBeLessThan(allEur);
  const houseEur = await readFigure(page, 'Total value');
  await page.getByRole('radio', { name: 'Garage' }).click();

  await expect
    .poll(() => readFigure(page, 'Total value'))
    .toBeCloseTo(allEur - houseEur, 1);
});

test('History keeps its scroll position and its lower cards across a change of tab', async ({
  page,
}) => {
  await openHistory(page, 'basic');
  const title = getVisibleText(page, 'Month by month');
  await getVisibleText(page, /^Records$/).waitFor();
  await title.scrollIntoViewIfNeeded();
  const expectedBox = await title.boundingBox();

  await openTab(page, 'Settings');
  await getVisibleText(page, 'Electricity price').waitFor();
  await openTab(page, 'History');

  await expect(getVisibleText(page, /^Records$/)).toBeVisible();
  expect(await title.boundingBox()).toEqual(expectedBox);
});
