import { MS_PER_DAY } from '@sonnensoll/core/calendar';
import type { MeterReading } from '@sonnensoll/core/meter';
import type { Tier } from '@sonnensoll/core/subscription';
import { NO_ENTITLEMENT } from '@sonnensoll/core/subscription';
import type { PvSystem } from '@sonnensoll/core/system';

import type { AppRuntime } from '@/runtime';
import { getRuntime } from '@/runtime';
import type { Preferences } from '@/slices/preferences';
import type { Task } from '@/store';
import { refreshAll } from '@/tasks/refreshAll';
import { savePreferences } from '@/tasks/savePreferences';
import type { AppServices } from '@/types/services';

import { addMeteredSystem } from './demo/addMeteredSystem';
import type { DemoHomeName } from './demo/demoHomes';
import { loadDemoHome } from './demo/loadDemoHome';
import { loadInverterHome } from './demo/loadInverterHome';
import type { DevSettings } from './devSettings';
import { updateDevSettings } from './devSettings';
import { runDailyJob } from './runDailyJob';

export interface DevControls {
  addSystem: (system: PvSystem, readings: MeterReading[]) => Promise<void>;
  getRuntime: () => Promise<AppRuntime>;
  loadDemoHome: (name: DemoHomeName) => Promise<void>;
  loadInverterHome: (simulatorIds: string[]) => Promise<void>;
  runDailyJob: typeof runDailyJob;
  setPreferences: (changes: Partial<Preferences>) => Promise<void>;
  setSettings: (changes: Partial<DevSettings>) => Promise<void>;
  setTier: (tier: Tier) => Promise<void>;
  /** Moves the app's clock, which then keeps running. */
  setTime: (nowMs: number) => Promise<void>;
}

declare global {
  var devControls: DevControls;
}

const SUBSCRIPTION_TERM_MS = 365 * MS_PER_DAY;

export const createDevControls = (services: AppServices): DevControls => {
  const runTask = async (task: Task): Promise<void> =>
    (await getRuntime(services)).store.dispatch(task);
  const setSettings: DevControls['setSettings'] = changes => {
    updateDevSettings(changes);
    return runTask(refreshAll({ isForced: 'usesExpectationTable' in changes }));
  };
  return {
    addSystem: (system, readings) =>
      runTask(addMeteredSystem(system, readings)),
    getRuntime: () => getRuntime(services),
    loadDemoHome: name => runTask(loadDemoHome(name)),
    loadInverterHome: simulatorIds => runTask(loadInverterHome(simulatorIds)),
    runDailyJob,
    setPreferences: changes => runTask(savePreferences(changes)),
    setSettings,
    setTier: tier => {
      const expiresAt = new Date(
        services.clock.now() + SUBSCRIPTION_TERM_MS,
      ).toISOString();
      return setSettings({
        entitlement:
          tier === 'none' ? NO_ENTITLEMENT : { tier, trial: false, expiresAt },
      });
    },
    setTime: nowMs => setSettings({ clockOffsetMs: nowMs - Date.now() }),
  };
};
