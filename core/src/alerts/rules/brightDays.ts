import type { IsoDate } from '../../calendar';
import type { Finding } from '../finding';
import { appendEvidence } from '../finding';
import type { StringComparison, StringSeries } from './stringReadings';
import { getModulePowerW } from './stringReadings';

const MIN_LOAD_W_PER_MODULE = 40;
const FAULTY_DAY_COUNT = 3;
/** A chimney's shadow passes at the same hour each day. */
const MIN_DISTINCT_HOUR_COUNT = 2;

export type StringFinding = Omit<Finding, 'affectedKwh'>;

export interface BrightDayMeasurement extends Pick<Finding, 'state'> {
  ratio: number;
  /** The indexes of the day's samples that were taken under load. */
  brightIndexes: number[];
}

/** Returns undefined for a day that is not bright or allows no comparison. */
type MeasureDay = (
  comparison: StringComparison,
) => BrightDayMeasurement | undefined;

export const isUnderLoad = (series: StringSeries, index: number): boolean =>
  getModulePowerW(series, index) > MIN_LOAD_W_PER_MODULE;

/**
 * Opens on 3 successive bright days that are faulty. `comparisons` are those of
 * one string, in ascending date order.
 */
export const assessBrightDays = (
  comparisons: readonly StringComparison[],
  measureDay: MeasureDay,
): StringFinding[] => {
  let faultyDays: { date: IsoDate; hourIndexes: number[] }[] = [];
  const findings: StringFinding[] = [];

  for (const comparison of comparisons) {
    const { day } = comparison;
    const measurement = day.isComplete ? measureDay(comparison) : undefined;
    if (!measurement) {
      continue;
    }
    const { state, ratio, brightIndexes } = measurement;
    const finding: StringFinding = { date: day.date, state, ratio };
    findings.push(finding);
    if (state !== 'faulty') {
      faultyDays = [];
      continue;
    }

    const dayHours = brightIndexes.map(index => day.hourIndexes[index] ?? 0);
    faultyDays = appendEvidence(faultyDays, {
      date: day.date,
      hourIndexes: [...new Set(dayHours)],
    });
    const hours = new Set(faultyDays.flatMap(({ hourIndexes }) => hourIndexes));
    if (
      faultyDays.length >= FAULTY_DAY_COUNT &&
      hours.size >= MIN_DISTINCT_HOUR_COUNT
    ) {
      finding.opening = { startDate: faultyDays[0]?.date ?? day.date };
    }
  }
  return findings;
};
