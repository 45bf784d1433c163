import type { Page } from '@playwright/test';

import { expectationQuerySchema } from '@sonnensoll/core/api';
import { addMonths } from '@sonnensoll/core/calendar';
import { sumValues } from '@sonnensoll/core/math';
import type { Tier } from '@sonnensoll/core/subscription';
import { getTableExpectation } from '@sonnensoll/dev/expectationTable';

import { buildSystem } from '../../support/builders';
import { openTab, setTier } from './actions';

interface MonthlyYields {
  name?: string;
  tier: Tier;
  firstYear: number;
  /** From January of `firstYear` onwards. */
  monthlyKwh: number[];
}

/** Ageing needs `gridFactor`, which the dev table leaves out. */
const serveWeatherTable = async (page: Page): Promise<void> => {
  await page.route(/\/expectation\?/, route => {
    const { searchParams } = new URL(route.request().url());
    const { days } = getTableExpectation(
      expectationQuerySchema.parse(Object.fromEntries(searchParams)),
    );
    return route.fulfill({
      json: { days: days.map(day => ({ ...day, gridFactor: 1 })) },
    });
  });
};

/** Stores a 6 kWp system with monthly readings, and opens History on the fixed weather table. */
export const openHistoryWith = async (
  page: Page,
  { name = 'House', tier, firstYear, monthlyKwh }: MonthlyYields,
): Promise<void> => {
  const system = buildSystem({ name });
  const readings = Array.from(
    { length: monthlyKwh.length + 1 },
    (_, index) => ({
      date: `${addMonths(`${firstYear}-01`, index)}-01`,
      counterKwh: sumValues(monthlyKwh.slice(0, index)),
    }),
  );
  await serveWeatherTable(page);
  await setTier(page, tier);
  await page.evaluate(
    home => devControls.addSystem(home.system, home.readings),
    { system, readings },
  );
  await page.reload();
  await openTab(page, 'History');
};
