import type { DateRange, IsoDate } from '../../calendar';
import { roundToDecimals, sumBy } from '../../math';
import type { DailyYield, YieldSpan } from '../../yields';
import type { Conversion } from './convertSamples';
import { isPossible } from './listConfirmations';
import type { Period } from './period';
import type { SkippedRow } from './readSamples';

export interface ImportedYields {
  /** `quality` is "measured" unless the file is an export that says otherwise. */
  days: (DailyYield & { date: IsoDate })[];
  /** Months, years and gaps between counter readings. */
  spans: YieldSpan[];
  /** The dates of the file's rows, with or without values, whatever the range. */
  first: IsoDate;
  last: IsoDate;
  /** The sum of `days` and `spans`. */
  importedKwh: number;
  /** `importedKwh` plus the energy of `skipped.partialPeriods`. */
  totalKwh: number;
  skipped: {
    /** Days with a gap in daylight, and periods that have not ended yet. */
    partialPeriods: YieldSpan[];
    impossiblePeriodCount: number;
    counterBreakCount: number;
    rowCounts: Record<SkippedRow['reason'], number>;
  };
}

const roundKwh = (kwh: number): number => roundToDecimals(kwh, 3);

const toSpan = ({ from, to, kwh }: Period): YieldSpan => ({
  from,
  to,
  kwh: roundKwh(kwh),
});

const sumKwh = (periods: Period[]): number =>
  roundKwh(sumBy(periods, ({ kwh }) => kwh));

export const summarizeYields = (
  { periods, skippedRows, counterBreakCount }: Conversion,
  fileRange: DateRange,
  kwp: number | undefined,
): ImportedYields => {
  const possible = periods.filter(period => isPossible(period, kwp));
  const complete = possible.filter(({ isComplete }) => isComplete);
  const rowCounts = {
    empty: 0,
    summary: 0,
    duplicate: 0,
    unreadable: 0,
    conflicting: 0,
  };
  skippedRows.forEach(({ reason }) => {
    rowCounts[reason] += 1;
  });
  return {
    days: complete
      .filter(({ from, to }) => from === to)
      .map(({ from, kwh, quality }) => ({
        date: from,
        kwh: roundKwh(kwh),
        quality,
      })),
    spans: complete.filter(({ from, to }) => from !== to).map(toSpan),
    first: fileRange.from,
    last: fileRange.to,
    importedKwh: sumKwh(complete),
    totalKwh: sumKwh(possible),
    skipped: {
      partialPeriods: possible
        .filter(({ isComplete }) => !isComplete)
        .map(toSpan),
      impossiblePeriodCount: periods.length - possible.length,
      counterBreakCount,
      rowCounts,
    },
  };
};
