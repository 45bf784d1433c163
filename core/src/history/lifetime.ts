import type { DateRange } from '../calendar';
import type { Records } from './records';
import { mergeRecords } from './records';
import type { SystemArchive } from './systemYear';
import { getRecordedRange, hasYieldGaps } from './systemYear';
import type { EnergyValue } from './valuation';
import { sumEnergyValues } from './valuation';
import type { YearFigures } from './yearFigures';

export interface Lifetime {
  value: EnergyValue;
  /** From the first to the last day with a yield. */
  range: DateRange | undefined;
  hasGaps: boolean;
  records: Records;
}

export const computeLifetime = (
  archives: readonly SystemArchive[],
  years: readonly YearFigures[],
): Lifetime => {
  const ranges = archives.flatMap(archive => getRecordedRange(archive) ?? []);
  const bounds = ranges.flatMap(range => [range.from, range.to]).sort();
  const [from, to] = [bounds[0], bounds.at(-1)];
  return {
    value: sumEnergyValues(years),
    range: from && to ? { from, to } : undefined,
    hasGaps: archives.some(hasYieldGaps),
    records: mergeRecords(years.map(year => year.records)),
  };
};
