import type { Locator, Page } from '@playwright/test';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import type { DailyYield } from '@sonnensoll/core/yields';
import { getTableExpectation } from '@sonnensoll/dev/expectationTable';

import { systemSaved } from '@/slices/systems';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { syncExpectations } from '@/tasks/syncExpectations';

import { buildSystem } from '../../support/builders';
import type { TestStack } from '../../support/testStack';
import { pressButton } from './actions';
import { openStoredHome } from './openStoredHome';

/** 6 kWp on a May day of the fixed expectation table. */
const EXPECTED_DAY_KWH = (6 * 4.1 * 5.4) / 5.1;

/** Days are those of May 2026, from the 10th. */
export const getMayNoonMs = (day: number): number =>
  Date.parse(`2026-05-${day}T12:00+02:00`);

type LogDay = [IsoDate, DailyYield];

export const buildLogDays = (
  firstDay: number,
  ratios: number[],
  quality: DailyYield['quality'] = 'measured',
): LogDay[] =>
  ratios.map((ratio, index) => [
    `2026-05-${firstDay + index}`,
    { kwh: ratio * EXPECTED_DAY_KWH, quality },
  ]);

/** Opens the app with one system and the fixed table's sunny days. */
export const openSunnyHome = (
  page: Page,
  stack: TestStack,
  { day, tier, logDays = [] }: { day: number; tier: Tier; logDays?: LogDay[] },
): Promise<void> =>
  openStoredHome(
    page,
    stack,
    { nowMs: getMayNoonMs(day), tier, usesExpectationTable: true },
    ({ store, series, services }) => {
      const system = buildSystem();
      store.dispatch(systemSaved(system));
      series.write(inverterLogDaySeries, system.id, logDays);
      services.backend.expectation.getDays = query =>
        Promise.resolve(getTableExpectation(query));
      return store.dispatch(syncExpectations());
    },
  );

export const allowNotifications = async (page: Page): Promise<void> => {
  page.once('dialog', dialog => void dialog.accept());
  await pressButton(page, /^Allow notifications/);
};

export const getNotifications = (page: Page): Locator =>
  page.getByRole('log', { name: 'Posted notifications' }).getByRole('article');
