import type { PlannedNotification } from '@sonnensoll/core/alerts';
import { deduplicateAlerts, planNotifications } from '@sonnensoll/core/alerts';
import type { PvSystem } from '@sonnensoll/core/system';

import { selectIsNotificationActive } from '@/selectors/activeAlerts';
import { getNotificationLog, listAlerts } from '@/selectors/alerts';
import {
  isInverterSystem,
  selectInverterState,
} from '@/selectors/inverterState';
import { listMonitoredStrings } from '@/selectors/monitoredStrings';
import { selectSystem, selectToday } from '@/selectors/state';
import { getSystemHistory } from '@/selectors/systemHistory';
import { notificationLogSeries } from '@/storage/series/notificationLog';
import type { ReadSeries } from '@/storage/SeriesStore';
import type { StoreState, Task } from '@/store';
import type { AppServices } from '@/types/services';
import { composeNotification } from '@/utils/alertTexts';
import { getOrCreate } from '@/utils/getOrCreate';

import { isAwaitingBackfill } from './isAwaitingBackfill';

/** Keeps each check from posting again while full storage refuses the log entry. */
const unloggedIdsByRuntime = new Map<AppServices, Set<string>>();

const listDueNotifications = (
  state: StoreState,
  readSeries: ReadSeries,
  system: PvSystem,
): PlannedNotification[] => {
  const today = selectToday(state);
  const log = getNotificationLog(readSeries, system.id);
  // Filtered first, so that a muted or locked alert suppresses no other.
  const alerts = listAlerts(readSeries, system.id).filter(({ type }) =>
    selectIsNotificationActive(state, type),
  );
  const planned = planNotifications(
    deduplicateAlerts(alerts, listMonitoredStrings(system), log),
    log,
    today,
  );
  if (!isInverterSystem(system)) {
    return planned;
  }
  const inverterState = selectInverterState(state, system.id);
  const history = getSystemHistory(readSeries, system);
  return planned.filter(
    ({ alert }) => !isAwaitingBackfill(alert, inverterState, history, today),
  );
};

/** Logs each notification only after it was posted, so a failed one stays due. */
export const postDueNotifications =
  (system: PvSystem): Task =>
  async (_dispatch, getState, { series, services }) => {
    const state = getState();
    const today = selectToday(state);
    const unloggedIds = getOrCreate(
      unloggedIdsByRuntime,
      services,
      () => new Set(),
    );
    for (const planned of listDueNotifications(
      state,
      series.getSnapshot(),
      system,
    )) {
      if (!unloggedIds.has(planned.id)) {
        await services.notifier.postNotification(
          composeNotification(planned, system, state.preferences.tariffs),
        );
        unloggedIds.add(planned.id);
      }
      if (!selectSystem(getState(), system.id)) {
        return;
      }
      const loggedIds =
        series.read(notificationLogSeries, system.id).get(today) ?? [];
      series.write(notificationLogSeries, system.id, [
        [today, [...loggedIds, planned.id]],
      ]);
      unloggedIds.delete(planned.id);
    }
  };
