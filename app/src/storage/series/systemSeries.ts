import type { SeriesDefinition } from '@/storage/Series';

import { alertSeries } from './alerts';
import { excusedDaySeries } from './excusedDays';
import { inverterCounterSeries } from './inverterCounters';
import { inverterHourSeries } from './inverterHours';
import { inverterLogDaySeries } from './inverterLogDays';
import { inverterSampleSeries } from './inverterSamples';
import { meterReadingSeries } from './meterReadings';
import { notificationLogSeries } from './notificationLog';
import { typedMonthSeries } from './typedMonths';
import { importedPeriodSeries, yieldImportSeries } from './yieldImports';

/** Every series whose owner is a system's id. */
export const SYSTEM_SERIES: readonly SeriesDefinition<unknown>[] = [
  // Restored first, so that a check during a restore repeats no notification.
  notificationLogSeries,
  meterReadingSeries,
  typedMonthSeries,
  // An import's record makes its periods visible, so it is restored after them.
  importedPeriodSeries,
  yieldImportSeries,
  excusedDaySeries,
  inverterLogDaySeries,
  inverterCounterSeries,
  inverterHourSeries,
  inverterSampleSeries,
  alertSeries,
];
