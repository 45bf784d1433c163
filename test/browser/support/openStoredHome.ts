import type { Page } from '@playwright/test';

import { MS_PER_DAY } from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import type { PvSystem } from '@sonnensoll/core/system';
import type { DevSettings } from '@sonnensoll/dev/client/devSettings';
import { SIMULATED_HOME } from '@sonnensoll/dev/server/inverters/roof';
import type { SimulatedInverter } from '@sonnensoll/dev/server/inverters/simulatedInverters';

import type { AppRuntime } from '@/runtime';
import { getRuntime } from '@/runtime';
import { entitlementReceived } from '@/slices/entitlement';
import { inverterStateChanged } from '@/slices/inverters';
import { systemSaved } from '@/slices/systems';
import { saveInverterAccess } from '@/tasks/inverter/access';

import { createFakeServices } from '../../fakes/fakeServices';
import {
  createMemoryKeystore,
  createMemoryStore,
} from '../../fakes/memoryStorage';
import { buildTwoStringSystem } from '../../support/alertApp';
import { buildSystem } from '../../support/builders';
import type { TestStack } from '../../support/testStack';
import { getSimulator } from './inverterActions';

interface HomeSettings {
  nowMs: number;
  tier: Tier;
  usesExpectationTable?: boolean;
}

const addKeyPrefix = (
  prefix: string,
  entries: Map<string, string>,
): [string, string][] =>
  [...entries].map(([key, value]) => [prefix + key, value]);

/**
 * Runs `storeData` in Node and starts the app on the result, which saves a page
 * load. Use it with `opensApp: false`.
 */
export const openStoredHome = async (
  page: Page,
  { appUrl }: TestStack,
  { nowMs, tier, usesExpectationTable = false }: HomeSettings,
  storeData: (runtime: AppRuntime) => Promise<void>,
): Promise<void> => {
  const keyValueStore = createMemoryStore();
  const secrets = new Map<string, string>();
  const runtime = await getRuntime({
    ...createFakeServices({ now: () => nowMs }, keyValueStore),
    keystore: createMemoryKeystore(secrets),
  });
  const expiresAt = new Date(nowMs + 365 * MS_PER_DAY).toISOString();
  const entitlement = { tier, trial: false, expiresAt };
  runtime.store.dispatch(entitlementReceived(entitlement));
  await storeData(runtime);
  await runtime.flushState();

  const devSettings: Partial<DevSettings> = {
    clockOffsetMs: nowMs - Date.now(),
    entitlement,
    usesExpectationTable,
  };
  const storageEntries: [string, string][] = [
    ...addKeyPrefix('sonnensoll\\', keyValueStore.entries),
    ...addKeyPrefix('keystore/', secrets),
    ['sonnensoll-dev\\settings', JSON.stringify(devSettings)],
  ];
  await page.addInitScript(entries => {
    entries.forEach(([key, value]) => localStorage.setItem(key, value));
  }, storageEntries);
  await page.goto(appUrl);
  // Waits for the refresh at start-up, which a later `setTime` must not overtake.
  await page.evaluate(() => devControls.setSettings({}));
};

const buildSimulatedSystem = ({
  id,
  label,
  make,
  address,
  password,
}: SimulatedInverter): PvSystem =>
  buildSystem({
    id,
    name: label,
    ...SIMULATED_HOME.coordinates,
    source: 'inverter',
    inverter: {
      make,
      address,
      hasPassword: password !== undefined,
      strings: buildTwoStringSystem().inverter?.strings ?? [],
      unusedInputIds: ['1:3'],
    },
  });

/** One Premium system per simulator. Their logs are read back to yesterday only. */
export const openInverterHome = (
  page: Page,
  stack: TestStack,
  simulatorIds: string[],
  nowMs: number,
): Promise<void> =>
  openStoredHome(page, stack, { nowMs, tier: 'premium' }, async ({ store }) => {
    for (const simulatorId of simulatorIds) {
      const simulator = getSimulator(stack, simulatorId);
      const system = buildSimulatedSystem(simulator);
      await store.dispatch(
        saveInverterAccess(system, simulator.password ?? ''),
      );
      store.dispatch(systemSaved(system));
      store.dispatch(
        inverterStateChanged({
          systemId: system.id,
          logPlannedAtMs: nowMs - MS_PER_DAY,
        }),
      );
    }
  });
