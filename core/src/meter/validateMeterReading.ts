import type { IsoDate } from '../calendar';
import { countDaysBetween, listDates } from '../calendar';
import { listActiveFaces } from '../expectation';
import { sumBy } from '../math';
import type { PvSystem } from '../system';
import {
  estimateCloudlessKwhPerKwp,
  estimateTypicalKwhPerKwp,
} from '../yields';
import type { MeterReading } from './meterReading';
import { computeEnergyKwh } from './meterReading';

const MAX_KWH_PER_KWP_AND_YEAR = 10_000;
const DAYS_PER_YEAR = 365;
const MAX_MULTIPLE_OF_TYPICAL = 1.7;
/** Allows for a week of cloudless days in a short span. */
const SUNNY_SPELL_KWH_PER_KWP = 25;

export type MeterReadingProblem =
  | { type: 'futureDate' | 'duplicateDate' }
  | {
      /** Only `implausible` may be saved, after the owner confirms it. */
      type: 'belowPrevious' | 'aboveNext' | 'impossible' | 'implausible';
      neighbour: MeterReading;
      energyKwh: number;
    };

export interface MeterReadingContext {
  /** In ascending order of date, without the reading being edited. */
  otherReadings: readonly MeterReading[];
  system: PvSystem;
  today: IsoDate;
}

export const estimateMaxKwhPerKwp = (
  startDate: IsoDate,
  endDate: IsoDate,
): number => {
  // Includes `endDate`, because the meter may have been read in the evening.
  const dates = listDates({ from: startDate, to: endDate });
  return Math.min(
    sumBy(dates, estimateCloudlessKwhPerKwp),
    MAX_MULTIPLE_OF_TYPICAL * sumBy(dates, estimateTypicalKwhPerKwp) +
      SUNNY_SPELL_KWH_PER_KWP,
  );
};

/** Counts each face only from its own and the system's start date. */
const estimateMaxKwh = (
  system: PvSystem,
  startDate: IsoDate,
  endDate: IsoDate,
): number =>
  sumBy(system.faces, face => {
    const firstActiveDate = listDates({ from: startDate, to: endDate }).find(
      date => listActiveFaces(system, date).includes(face),
    );
    return firstActiveDate === undefined
      ? 0
      : face.kwpShare * estimateMaxKwhPerKwp(firstActiveDate, endDate);
  });

const checkAgainstNeighbour = (
  reading: MeterReading,
  neighbour: MeterReading,
  system: PvSystem,
): MeterReadingProblem | undefined => {
  const isNeighbourEarlier = neighbour.date < reading.date;
  const [earlier, later] = isNeighbourEarlier
    ? [neighbour, reading]
    : [reading, neighbour];
  const energyKwh = computeEnergyKwh(earlier, later);
  if (energyKwh === null) {
    return undefined;
  }
  if (energyKwh < 0) {
    return {
      type: isNeighbourEarlier ? 'belowPrevious' : 'aboveNext',
      neighbour,
      energyKwh,
    };
  }
  const yearCount = countDaysBetween(earlier.date, later.date) / DAYS_PER_YEAR;
  if (energyKwh > MAX_KWH_PER_KWP_AND_YEAR * system.kwp * yearCount) {
    return { type: 'impossible', neighbour, energyKwh };
  }
  if (energyKwh > estimateMaxKwh(system, earlier.date, later.date)) {
    return { type: 'implausible', neighbour, energyKwh };
  }
  return undefined;
};

/** Checks `reading` against both neighbours and returns the worst problem. */
export const validateMeterReading = (
  reading: MeterReading,
  { otherReadings, system, today }: MeterReadingContext,
): MeterReadingProblem | undefined => {
  if (reading.date > today) {
    return { type: 'futureDate' };
  }
  if (otherReadings.some(({ date }) => date === reading.date)) {
    return { type: 'duplicateDate' };
  }
  const previous = otherReadings
    .filter(({ date }) => date < reading.date)
    .at(-1);
  const next = otherReadings.find(({ date }) => date > reading.date);
  const problems = [previous, next]
    .map(
      neighbour =>
        neighbour && checkAgainstNeighbour(reading, neighbour, system),
    )
    .filter(problem => problem !== undefined);
  return problems.find(({ type }) => type !== 'implausible') ?? problems[0];
};
