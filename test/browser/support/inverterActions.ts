import type { Page } from '@playwright/test';

import {
  addDays,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getLocalDate,
  MS_PER_HOUR,
} from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import type { Fault } from '@sonnensoll/dev/server/inverters/faults';
import type { SimulatedInverter } from '@sonnensoll/dev/server/inverters/simulatedInverters';

import type { TestStack } from '../../support/testStack';
import { setTier } from './actions';

/** Returns a German local time on the day `dayOffset` days from the real today. */
export const getLocalTimeMs = (dayOffset: number, hour: number): number => {
  const date = addDays(getLocalDate(Date.now(), GERMAN_TIME_ZONE), dayOffset);
  return getDayStartMs(date, GERMAN_TIME_ZONE) + hour * MS_PER_HOUR;
};

export const getSimulator = (
  { backend }: TestStack,
  simulatorId: string,
): SimulatedInverter => {
  const simulator = backend.simulators.inverters.find(
    ({ id }) => id === simulatorId,
  );
  if (!simulator) {
    throw new RangeError(`"${simulatorId}" is not a simulated inverter`);
  }
  return simulator;
};

/** Replaces the simulator's faults with one that has been active since `fromMs`. */
export const setFault = (
  { backend }: TestStack,
  simulatorId: string,
  type: Fault['type'],
  fromMs = 0,
): void =>
  backend.simulators.setFaults(simulatorId, [
    { type, from: new Date(fromMs).toISOString() },
  ]);

/** The tests of one worker share the simulators, so call this in `afterEach`. */
export const clearFaults = ({ backend: { simulators } }: TestStack): void => {
  for (const { id } of simulators.inverters) {
    if (simulators.getFaults(id).length > 0) {
      simulators.setFaults(id, []);
    }
  }
};

/**
 * Replaces all systems with one per simulator, with ids such as "demo-kostal"
 * and two strings each. The simulators' clock follows `setTime`.
 */
export const loadInverterHome = async (
  page: Page,
  simulatorIds: string[],
  tier: Tier,
): Promise<void> => {
  await setTier(page, tier);
  await page.evaluate(ids => devControls.loadInverterHome(ids), simulatorIds);
  await page.reload();
  await page.getByRole('tablist').waitFor();
  // Waits for the reading at start-up, which a later `setTime` must not overtake.
  await page.evaluate(() => devControls.setSettings({}));
};
