import type { IsoDate } from '@sonnensoll/core/calendar';
import { fromEpochDay, MS_PER_DAY } from '@sonnensoll/core/calendar';
import { roundToDecimals, sumBy } from '@sonnensoll/core/math';
import type { ProductFile } from '@sonnensoll/server/weather/dwd/parseProductFile';
import type { SeriesKey } from '@sonnensoll/server/weather/tables';

export interface ProductSummary extends SeriesKey {
  rowCount: number;
  missingValueCount: number;
  /** `valueCount` reveals an incomplete day. A date without values is absent. */
  days: { date: IsoDate; kwhM2: number; valueCount: number }[];
}

/** Sums the file's values by the UTC date of their timestamp. Fills no gaps. */
export const summarizeProductFile = ({
  stationId,
  product,
  whM2ByTimestamp,
}: ProductFile): ProductSummary => {
  const totalsByEpochDay = new Map<
    number,
    { whM2: number; valueCount: number }
  >();
  for (const [timestampMs, whM2] of whM2ByTimestamp) {
    if (whM2 !== null) {
      const epochDay = Math.floor(timestampMs / MS_PER_DAY);
      const total = totalsByEpochDay.get(epochDay) ?? {
        whM2: 0,
        valueCount: 0,
      };
      totalsByEpochDay.set(epochDay, {
        whM2: total.whM2 + whM2,
        valueCount: total.valueCount + 1,
      });
    }
  }
  const days = [...totalsByEpochDay]
    .sort(([left], [right]) => left - right)
    .map(([epochDay, { whM2, valueCount }]) => ({
      date: fromEpochDay(epochDay),
      kwhM2: roundToDecimals(whM2 / 1000, 6),
      valueCount,
    }));
  const rowCount = whM2ByTimestamp.size;
  return {
    stationId,
    product,
    rowCount,
    missingValueCount: rowCount - sumBy(days, day => day.valueCount),
    days,
  };
};
