import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';
import { isFeatureUnlocked } from '@sonnensoll/core/subscription';

import { listAlerts } from '@/selectors/alerts';
import {
  isInverterSystem,
  selectInverterState,
} from '@/selectors/inverterState';
import { selectSystems, selectTier } from '@/selectors/state';
import { listStringReadings } from '@/selectors/stringReadings';
import type { SeriesDefinition } from '@/storage/Series';
import { alertSeries } from '@/storage/series/alerts';
import { notificationLogSeries } from '@/storage/series/notificationLog';
import type { Task } from '@/store';
import { syncInverter } from '@/tasks/inverter/syncInverters';

import { checkAlerts } from './checkAlerts';

/** Lets the writes of one reading or import finish first. */
const MIN_CHECK_DELAY_MS = 1000;
/** Live readings and log pages arrive every few seconds, and the rules block the UI. */
const MIN_CHECK_INTERVAL_MS = 30_000;
const OUTPUT_SERIES: readonly SeriesDefinition<unknown>[] = [
  alertSeries,
  notificationLogSeries,
];

const rereadSuspiciousInverters =
  (): Task<void> =>
  (dispatch, getState, { series, services }) => {
    const state = getState();
    if (
      !services.isInForeground() ||
      !isFeatureUnlocked('strings', selectTier(state))
    ) {
      return;
    }
    for (const system of selectSystems(state).filter(isInverterSystem)) {
      const { status, snapshot } = selectInverterState(state, system.id);
      const readings = listStringReadings(
        system,
        snapshot,
        listAlerts(series.getSnapshot(), system.id),
      );
      if (
        status === 'connected' &&
        readings.some(reading => reading.status === 'checking')
      ) {
        void dispatch(syncInverter(system.id));
      }
    }
  };

/**
 * Checks after data has changed, throttled, and repeats a suspicious reading
 * each minute. Returns the function that stops both.
 */
export const watchAlertInputs =
  (): Task<() => void> =>
  (dispatch, _getState, { series, services: { clock } }) => {
    let checkTimer: ReturnType<typeof setTimeout> | undefined;
    let checkedAtMs = 0;

    const runCheck = (): void => {
      checkTimer = undefined;
      checkedAtMs = clock.now();
      void dispatch(checkAlerts());
    };
    const unsubscribe = series.subscribe(definition => {
      if (!OUTPUT_SERIES.includes(definition)) {
        const elapsedMs = Math.abs(clock.now() - checkedAtMs);
        checkTimer ??= setTimeout(
          runCheck,
          Math.max(MIN_CHECK_DELAY_MS, MIN_CHECK_INTERVAL_MS - elapsedMs),
        );
      }
    });
    const rereadTimer = setInterval(
      () => dispatch(rereadSuspiciousInverters()),
      MS_PER_MINUTE,
    );

    return () => {
      unsubscribe();
      clearTimeout(checkTimer);
      clearInterval(rereadTimer);
    };
  };
