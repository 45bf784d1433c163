import type { SeriesDefinition } from '@/storage/Series';

import { excusedDaySeries } from './excusedDays';
import { inverterCounterSeries } from './inverterCounters';
import { inverterHourSeries } from './inverterHours';
import { inverterLogDaySeries } from './inverterLogDays';
import { inverterSampleSeries } from './inverterSamples';
import { meterReadingSeries } from './meterReadings';
import { typedMonthSeries } from './typedMonths';
import { importedPeriodSeries, yieldImportSeries } from './yieldImports';

/** Every series whose owner is a system's id. */
export const SYSTEM_SERIES: readonly SeriesDefinition<unknown>[] = [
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
];
