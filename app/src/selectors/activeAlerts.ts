import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Alert, SlowDecline } from '@sonnensoll/core/alerts';
import {
  ALERT_FEATURES,
  deduplicateAlerts,
  findSlowDecline,
} from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import { isFeatureUnlocked } from '@sonnensoll/core/subscription';
import type { PvSystem } from '@sonnensoll/core/system';

import type { ReadSeries } from '@/storage/SeriesStore';
import type { StoreState } from '@/store';
import type { NotificationKind } from '@/types/notifications';
import { NOTIFICATION_KINDS } from '@/types/notifications';

import { getNotificationLog, listAlerts, listUnlockedAlerts } from './alerts';
import { getDayRecord } from './dayRecords';
import { listMonitoredStrings } from './monitoredStrings';
import { selectSystems, selectTier } from './state';
import type { SystemHistory } from './systemHistory';

/** Lists the unlocked alerts, one per fault. */
export const listDistinctAlerts = (
  readSeries: ReadSeries,
  system: PvSystem,
  tier: Tier,
): Alert[] =>
  deduplicateAlerts(
    listUnlockedAlerts(readSeries, system.id, tier),
    listMonitoredStrings(system),
    getNotificationLog(readSeries, system.id),
  );

/** Returns the alert with the loss that lists show, or else as it is stored. */
export const findAlert = (
  readSeries: ReadSeries,
  system: PvSystem,
  tier: Tier,
  alertId: string,
): Alert | undefined =>
  [
    ...listDistinctAlerts(readSeries, system, tier),
    ...listAlerts(readSeries, system.id),
  ].find(({ id }) => id === alertId);

export const getSlowDecline = weakMapMemoize(
  (
    history: SystemHistory,
    alerts: Alert[],
    today: IsoDate,
  ): SlowDecline | undefined =>
    findSlowDecline(
      { today, getDay: date => getDayRecord(history, date) },
      alerts,
    ),
);

/** Whether `kind` is switched on, and the tier and the systems allow it. */
export const selectIsNotificationActive = (
  state: StoreState,
  kind: NotificationKind,
): boolean =>
  state.preferences.notifications[kind] &&
  (kind === 'meterReminder'
    ? selectSystems(state).some(({ source }) => source === 'manual')
    : isFeatureUnlocked(ALERT_FEATURES[kind], selectTier(state)));

export const selectHasActiveNotifications = (state: StoreState): boolean =>
  NOTIFICATION_KINDS.some(kind => selectIsNotificationActive(state, kind));
