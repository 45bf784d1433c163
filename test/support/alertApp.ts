import type { Alert } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import type { PvSystem } from '@sonnensoll/core/system';

import type { AppRuntime } from '@/runtime';
import { getRuntime } from '@/runtime';
import { listAlerts } from '@/selectors/alerts';
import { entitlementReceived } from '@/slices/entitlement';
import { systemSaved } from '@/slices/systems';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import { checkAlerts } from '@/tasks/alerts/checkAlerts';
import { syncExpectations } from '@/tasks/syncExpectations';

import type { FakeNotifier } from '../fakes/fakeNotifier';
import { createFakeNotifier } from '../fakes/fakeNotifier';
import { createFakeServices } from '../fakes/fakeServices';
import type { MemoryStore } from '../fakes/memoryStorage';
import { createMemoryStore } from '../fakes/memoryStorage';
import { buildSystem } from './builders';

/** Close to New Year, so that an outage spans two chunks. */
const FIRST_DATE = '2025-12-29';
/** 6 kWp under the fake backend's weather. */
const EXPECTED_DAY_KWH = 24;

/** The app without screens, with Plus and one system. Days are given by index. */
export interface AlertApp extends AppRuntime {
  notifier: FakeNotifier;
  keyValueStore: MemoryStore;
  setTier: (tier: Tier) => void;
  /** Stores one measured day per ratio. */
  storeRatios: (firstDayIndex: number, ratios: number[]) => void;
  /** Fetches the weather up to the day before, and checks. */
  checkOnDay: (dayIndex: number) => Promise<void>;
  listAlerts: () => Alert[];
  listTitles: () => string[];
}

export const getDate = (dayIndex: number): IsoDate =>
  addDays(FIRST_DATE, dayIndex);

export const getNoonMs = (dayIndex: number): number =>
  Date.parse(`${getDate(dayIndex)}T11:00Z`);

export const buildTwoStringSystem = (): PvSystem =>
  buildSystem({
    source: 'inverter',
    inverter: {
      make: 'fronius',
      address: '127.0.0.1:1',
      hasPassword: false,
      strings: [1, 2].map(inputNumber => ({
        inputId: `1:${inputNumber}`,
        name: `String ${inputNumber}`,
        roofFaceId: 'south',
        moduleCount: 8,
        nominalVoltageV: 272,
      })),
      unusedInputIds: [],
    },
  });

/** Passing the `keyValueStore` of an earlier app is a restart. */
export const startAlertApp = async ({
  system = buildSystem(),
  keyValueStore = createMemoryStore(),
} = {}): Promise<AlertApp> => {
  let nowMs = getNoonMs(0);
  const notifier = createFakeNotifier();
  const runtime = await getRuntime({
    ...createFakeServices({ now: () => nowMs }, keyValueStore),
    notifier,
  });
  const { store, series } = runtime;
  const setTier = (tier: Tier): void => {
    store.dispatch(
      entitlementReceived({
        tier,
        trial: false,
        expiresAt: '2030-01-01T00:00:00.000Z',
      }),
    );
  };
  setTier('plus');
  store.dispatch(systemSaved(system));
  return {
    ...runtime,
    notifier,
    keyValueStore,
    setTier,
    storeRatios: (firstDayIndex, ratios) =>
      series.write(
        inverterLogDaySeries,
        system.id,
        ratios.map(
          (ratio, index) =>
            [
              getDate(firstDayIndex + index),
              { kwh: ratio * EXPECTED_DAY_KWH, quality: 'measured' },
            ] as const,
        ),
      ),
    checkOnDay: async dayIndex => {
      nowMs = getNoonMs(dayIndex);
      await store.dispatch(syncExpectations());
      await store.dispatch(checkAlerts());
    },
    listAlerts: () => listAlerts(series.getSnapshot(), system.id),
    listTitles: () => notifier.posted.map(({ title }) => title),
  };
};
