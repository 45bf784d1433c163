import { sumBy } from '../math';
import type { YieldQuality } from '../yields';
import type { DayRecord } from './inputs';

const QUALITIES_WORST_FIRST: readonly YieldQuality[] = [
  'provisional',
  'spread',
  'estimated',
  'measured',
];

/** One day of one or several systems. Unknown values are undefined. */
export interface DayComparison<Entry> {
  actualKwh: number | undefined;
  expectedKwh: number | undefined;
  /** Actual ÷ expected, for a complete day. */
  ratio: number | undefined;
  /** The worst among the summed yields. */
  quality: YieldQuality | undefined;
  isSunny: boolean;
  isExcused: boolean;
  /** The records that are not part of the sums. */
  omittedRecords: Entry[];
}

const hasBothValues = ({ dailyYield, expectation }: DayRecord): boolean =>
  dailyYield !== undefined && expectation !== undefined;

/** The first of these that any record meets selects the records to sum. */
const RECORD_FILTERS: readonly ((record: DayRecord) => boolean)[] = [
  record =>
    hasBothValues(record) &&
    !record.isExcused &&
    record.dailyYield?.quality !== 'provisional',
  hasBothValues,
  record => record.dailyYield !== undefined,
  record => record.expectation !== undefined,
];

/** Sums the systems' records of one date, always over the same systems on both sides. */
export const compareDay = <Entry extends DayRecord>(
  records: readonly Entry[],
): DayComparison<Entry> => {
  const isSummed = RECORD_FILTERS.find(filter => records.some(filter));
  const summed = isSummed ? records.filter(isSummed) : records;
  const yields = summed.flatMap(record => record.dailyYield ?? []);
  const expectations = summed.flatMap(record => record.expectation ?? []);
  const actualKwh = sumBy(yields, day => day.kwh);
  const expectedKwh = sumBy(expectations, day => day.expectedKwh);
  const quality = QUALITIES_WORST_FIRST.find(candidate =>
    yields.some(day => day.quality === candidate),
  );
  const isComplete = quality !== undefined && quality !== 'provisional';
  return {
    actualKwh: yields.length > 0 ? actualKwh : undefined,
    expectedKwh: expectations.length > 0 ? expectedKwh : undefined,
    ratio: isComplete && expectedKwh > 0 ? actualKwh / expectedKwh : undefined,
    quality,
    isSunny: expectations.some(day => day.isSunny),
    isExcused: summed.some(record => record.isExcused),
    omittedRecords: records.filter(record => !summed.includes(record)),
  };
};
