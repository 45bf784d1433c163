import type { DateRange, IsoMonth } from '../../calendar';
import {
  addMonths,
  fromEpochDay,
  getMonth,
  getMonthIndex,
  getMonthRange,
  getYear,
  getYearRange,
  toEpochDay,
} from '../../calendar';
import { mapPairs } from '../collections';
import type { RowPeriod, YieldMapping } from '../mapping/yieldMapping';
import type { GetBoundaryDay } from './convertCounter';
import {
  convertCounterRun,
  getNearestBoundary,
  getNightBoundary,
} from './convertCounter';
import {
  integratePower,
  readDayCounter,
  sumIntervalEnergy,
} from './convertIntervals';
import type { Period } from './period';
import { createPeriod } from './period';
import type { Sample, SkippedRow } from './readSamples';
import { removeDuplicates } from './removeDuplicates';
import { splitCounter } from './splitCounter';

export interface Conversion {
  periods: Period[];
  skippedRows: SkippedRow[];
  /** The number of resets and leaps. */
  counterBreakCount: number;
}

const MONTHS_PER_QUARTER = 3;

const getQuarterRange = (month: IsoMonth): DateRange => {
  const firstMonth = addMonths(
    month,
    -(getMonthIndex(month) % MONTHS_PER_QUARTER),
  );
  const lastMonth = addMonths(firstMonth, MONTHS_PER_QUARTER - 1);
  return {
    from: getMonthRange(firstMonth).from,
    to: getMonthRange(lastMonth).to,
  };
};

export const getRowRange = (
  { epochDay }: Pick<Sample, 'epochDay'>,
  rowPeriod: RowPeriod,
): DateRange => {
  const date = fromEpochDay(epochDay);
  if (rowPeriod === 'year') {
    return getYearRange(getYear(date));
  }
  if (rowPeriod === 'quarter') {
    return getQuarterRange(getMonth(date));
  }
  return rowPeriod === 'month'
    ? getMonthRange(getMonth(date))
    : { from: date, to: date };
};

const convertEnergy = (samples: Sample[], rowPeriod: RowPeriod): Period[] => {
  if (rowPeriod === 'intraday') {
    return sumIntervalEnergy(samples);
  }
  if (rowPeriod === 'sincePreviousRow') {
    return mapPairs(samples, (previous, next) =>
      createPeriod(previous.epochDay, next.epochDay - 1, next.value),
    );
  }
  return samples.map(sample => ({
    ...getRowRange(
      sample,
      rowPeriod === 'day' ? sample.row.date.precision : rowPeriod,
    ),
    kwh: sample.value,
    quality: sample.quality,
    isComplete: true,
  }));
};

const selectBoundaryRule = ({
  kind,
  rowPeriod,
}: YieldMapping): GetBoundaryDay => {
  if (rowPeriod === 'intraday') {
    return getNightBoundary;
  }
  return kind === 'closingCounter'
    ? reading => toEpochDay(getRowRange(reading, rowPeriod).to) + 1
    : getNearestBoundary;
};

export const convertSamples = (
  allSamples: Sample[],
  mapping: YieldMapping,
  kwp: number | undefined,
): Conversion => {
  const { kind, rowPeriod } = mapping;
  const { samples, skippedRows } = removeDuplicates(
    allSamples,
    kind === 'energy' && rowPeriod !== 'intraday'
      ? sample => getRowRange(sample, rowPeriod).from
      : sample => sample.timestampMs,
  );
  if (kind === 'counter' || kind === 'closingCounter') {
    const runs = splitCounter(samples, kwp);
    const getBoundaryDay = selectBoundaryRule(mapping);
    return {
      periods: runs.flatMap(run => convertCounterRun(run, getBoundaryDay)),
      skippedRows,
      counterBreakCount: Math.max(0, runs.length - 1),
    };
  }
  const convert = {
    energy: convertEnergy,
    power: integratePower,
    dayCounter: readDayCounter,
  }[kind];
  return {
    periods: convert(samples, rowPeriod),
    skippedRows,
    counterBreakCount: 0,
  };
};
