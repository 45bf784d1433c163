import type { SeriesDefinition } from '@/storage/Series';

import { excusedDaySeries } from './excusedDays';
import { meterReadingSeries } from './meterReadings';

/** Every series whose owner is a system's id. */
export const SYSTEM_SERIES: readonly SeriesDefinition<unknown>[] = [
  meterReadingSeries,
  excusedDaySeries,
];
