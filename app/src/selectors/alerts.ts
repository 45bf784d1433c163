import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Alert, NotificationLog } from '@sonnensoll/core/alerts';
import { ALERT_FEATURES } from '@sonnensoll/core/alerts';
import { countDaysBetween } from '@sonnensoll/core/calendar';
import type { Tier } from '@sonnensoll/core/subscription';
import { isFeatureUnlocked } from '@sonnensoll/core/subscription';

import type { Series } from '@/storage/Series';
import { alertSeries } from '@/storage/series/alerts';
import { notificationLogSeries } from '@/storage/series/notificationLog';
import type { ReadSeries } from '@/storage/SeriesStore';

const listSeriesAlerts = weakMapMemoize((series: Series<Alert[]>): Alert[] =>
  series
    .listEntries()
    .flatMap(([, alerts]) => alerts)
    .sort((left, right) => countDaysBetween(right.startDate, left.startDate)),
);

/** Lists all stored alerts, oldest first: also withdrawn ones and those of locked tiers. */
export const listAlerts = (readSeries: ReadSeries, systemId: string): Alert[] =>
  listSeriesAlerts(readSeries(alertSeries, systemId));

export const listUnlockedAlerts = (
  readSeries: ReadSeries,
  systemId: string,
  tier: Tier,
): Alert[] =>
  listAlerts(readSeries, systemId).filter(({ type }) =>
    isFeatureUnlocked(ALERT_FEATURES[type], tier),
  );

export const getNotificationLog = (
  readSeries: ReadSeries,
  systemId: string,
): NotificationLog =>
  Object.fromEntries(
    readSeries(notificationLogSeries, systemId)
      .listEntries()
      .flatMap(([date, ids]) => ids.map(id => [id, date])),
  );
