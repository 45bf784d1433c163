import type { DateRange } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';

import type { ExcuseReason } from '@/storage/series/excusedDays';
import { excusedDaySeries } from '@/storage/series/excusedDays';
import type { ReadSeries } from '@/storage/SeriesStore';

export interface ExcusedRange extends DateRange {
  reason: ExcuseReason;
}

/** Joins successive days that have the same reason. Newest first. */
export const listExcusedRanges = (
  readSeries: ReadSeries,
  systemId: string,
): ExcusedRange[] => {
  const entries = readSeries(excusedDaySeries, systemId).listEntries();
  const ranges: ExcusedRange[] = [];
  for (const [date, reason] of entries) {
    const lastRange = ranges.at(-1);
    if (lastRange?.reason === reason && addDays(lastRange.to, 1) === date) {
      lastRange.to = date;
    } else {
      ranges.push({ from: date, to: date, reason });
    }
  }
  return ranges.reverse();
};
