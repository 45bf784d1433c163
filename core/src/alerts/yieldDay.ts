import type { IsoDate } from '../calendar';
import { addDays, listDates } from '../calendar';
import { isAtLeast } from '../math';
import type { AlertInput, DayRecord } from './inputs';
import { YIELD_WINDOW_DAY_COUNT } from './inputs';

const MAX_STATION_DISTANCE_KM = 50;
const MIN_PRODUCTIVE_KWH_PER_KWP = 0.5;
const TOTAL_OUTAGE_RATIO = 0.05;

export interface DatedRecord extends Partial<DayRecord> {
  date: IsoDate;
}

/** A complete day that is not excused and has both a yield and weather. */
export interface YieldDay {
  date: IsoDate;
  actualKwh: number;
  expectedKwh: number;
  expectedKwhPerKwp: number;
  ratio: number;
  isSunny: boolean;
  /** Whether the yield and the weather are precise enough for a single day. */
  isReliable: boolean;
}

/** Returns one record per date of the yield window, in ascending order. */
export const listWindowRecords = ({
  today,
  getDay,
}: Pick<AlertInput, 'today' | 'getDay'>): DatedRecord[] =>
  listDates({
    from: addDays(today, 1 - YIELD_WINDOW_DAY_COUNT),
    to: today,
  }).map(date => ({ date, ...getDay(date) }));

export const toYieldDay = ({
  date,
  dailyYield,
  expectation,
  isExcused,
}: DatedRecord): YieldDay | undefined => {
  if (
    isExcused ||
    !dailyYield ||
    dailyYield.quality === 'provisional' ||
    !expectation ||
    expectation.expectedKwh <= 0
  ) {
    return undefined;
  }
  return {
    date,
    actualKwh: dailyYield.kwh,
    expectedKwh: expectation.expectedKwh,
    expectedKwhPerKwp: expectation.expectedKwh / expectation.activeKwp,
    ratio: dailyYield.kwh / expectation.expectedKwh,
    isSunny: expectation.isSunny,
    isReliable:
      dailyYield.quality !== 'spread' &&
      expectation.distanceKm <= MAX_STATION_DISTANCE_KM,
  };
};

/** Whether the day had enough light for any working inverter to start. */
export const isProductiveDay = (day: YieldDay): boolean =>
  day.isReliable &&
  isAtLeast(day.expectedKwhPerKwp, MIN_PRODUCTIVE_KWH_PER_KWP);

export const isTotalOutageDay = (day: YieldDay): boolean =>
  isProductiveDay(day) && !isAtLeast(day.ratio, TOTAL_OUTAGE_RATIO);
