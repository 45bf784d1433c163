import type { Locator, Page } from '@playwright/test';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import type { DailyYield } from '@sonnensoll/core/yields';

import { buildSystem } from '../../support/builders';
import { pressButton, setTier, setTime } from './actions';

/** 6 kWp on a May day of the fixed expectation table. */
const EXPECTED_DAY_KWH = (6 * 4.1 * 5.4) / 5.1;

/** Days are those of May 2026, from the 10th. */
export const getMayNoonMs = (day: number): number =>
  Date.parse(`2026-05-${day}T12:00+02:00`);

export const addRatios = (
  page: Page,
  firstDay: number,
  ratios: number[],
  quality: DailyYield['quality'] = 'measured',
): Promise<void> =>
  page.evaluate(
    days => devControls.addLogDays('house', days),
    ratios.map((ratio, index): [IsoDate, DailyYield] => [
      `2026-05-${firstDay + index}`,
      { kwh: ratio * EXPECTED_DAY_KWH, quality },
    ]),
  );

/** One system without yields, under a sun that shines every day. */
export const loadSunnyHome = async (
  page: Page,
  day: number,
  tier: Tier,
): Promise<void> => {
  await setTime(page, getMayNoonMs(day));
  await setTier(page, tier);
  await page.evaluate(async system => {
    await devControls.setSettings({ usesExpectationTable: true });
    await devControls.addSystem(system, []);
  }, buildSystem());
  await page.reload();
  await page.getByRole('tablist').waitFor();
};

export const allowNotifications = async (page: Page): Promise<void> => {
  page.once('dialog', dialog => void dialog.accept());
  await pressButton(page, /^Allow notifications/);
};

export const getNotifications = (page: Page): Locator =>
  page.getByRole('log', { name: 'Posted notifications' }).getByRole('article');
