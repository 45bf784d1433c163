import type { IsoDate, IsoMonth } from '../calendar';
import { getMonth, getMonthRange, listDates } from '../calendar';
import type { GetSystemDay, SystemDay } from '../expectation';
import { isAtLeast, sumBy } from '../math';
import type { DailyYield, GetDailyYield } from '../yields';

const MIN_DAILY_COVERAGE = 0.8;
const MIN_COUNTED_DAYS = 7;

/** Everything known about one system, by date. */
export interface SystemTimeline {
  getDailyYield: GetDailyYield;
  getSystemDay: GetSystemDay;
  isActiveOn: (date: IsoDate) => boolean;
  isExcused: (date: IsoDate) => boolean;
}

/** Sums over the days that have both yield and weather and are not excused. */
export interface MonthComparison {
  actualKwh: number;
  expectedKwh: number;
  typicalKwh: number;
  clippedKwh: number;
  countedDayCount: number;
  meanDistanceKm: number;
}

export type NoVerdictReason =
  'noYield' | 'incompleteYield' | 'missingWeather' | 'tooFewDays';

export interface MonthSummary {
  month: IsoMonth;
  /** Energy of all days with a yield, whether or not they are compared. */
  totalKwh: number;
  yieldDayCount: number;
  /** Days of the month on which the system had started. */
  activeDayCount: number;
  /** Exactly one of `comparison` and `noVerdictReason` is set. */
  comparison?: MonthComparison;
  noVerdictReason?: NoVerdictReason;
}

interface YieldDay extends DailyYield {
  date: IsoDate;
  systemDay: SystemDay | undefined;
}

const coversMonth = (
  days: YieldDay[],
  activeDayCount: number,
  isCurrentMonth: boolean,
): boolean => {
  const recordedDayCount = days.filter(day => !day.isSpanShare).length;
  const hasEnoughRecordedDays = isCurrentMonth
    ? recordedDayCount >= MIN_COUNTED_DAYS
    : isAtLeast(recordedDayCount / activeDayCount, MIN_DAILY_COVERAGE);
  return hasEnoughRecordedDays || days.length === activeDayCount;
};

const compareDays = (
  days: { kwh: number; systemDay: SystemDay }[],
): MonthComparison => ({
  actualKwh: sumBy(days, day => day.kwh),
  expectedKwh: sumBy(days, day => day.systemDay.expectedKwh),
  typicalKwh: sumBy(days, day => day.systemDay.typicalKwh),
  clippedKwh: sumBy(days, day => day.systemDay.clippedKwh),
  countedDayCount: days.length,
  meanDistanceKm: sumBy(days, day => day.systemDay.distanceKm) / days.length,
});

export const summarizeMonth = (
  timeline: SystemTimeline,
  month: IsoMonth,
  today: IsoDate,
): MonthSummary => {
  const dates = listDates(getMonthRange(month));
  const yieldDays = dates.flatMap((date): YieldDay[] => {
    const dailyYield = timeline.getDailyYield(date);
    return dailyYield
      ? [{ ...dailyYield, date, systemDay: timeline.getSystemDay(date) }]
      : [];
  });
  const summary = {
    month,
    totalKwh: sumBy(yieldDays, day => day.kwh),
    yieldDayCount: yieldDays.length,
    activeDayCount: dates.filter(timeline.isActiveOn).length,
  };
  const isCovered = (days: YieldDay[]): boolean =>
    coversMonth(days, summary.activeDayCount, month === getMonth(today));

  const activeDays = yieldDays.filter(day => timeline.isActiveOn(day.date));
  if (activeDays.length === 0) {
    return { ...summary, noVerdictReason: 'noYield' };
  }
  if (!isCovered(activeDays)) {
    return { ...summary, noVerdictReason: 'incompleteYield' };
  }
  // A span has already passed its own weather check, so all its days cover.
  const finalDays = activeDays.filter(
    day => day.quality !== 'provisional' && (day.isSpanShare ?? day.systemDay),
  );
  if (!isCovered(finalDays)) {
    const mayAwaitWeather = activeDays.some(
      day => day.isSpanShare ?? !day.systemDay,
    );
    return {
      ...summary,
      noVerdictReason: mayAwaitWeather ? 'missingWeather' : 'incompleteYield',
    };
  }
  const comparison = compareDays(
    finalDays.flatMap(({ date, kwh, systemDay }) =>
      systemDay && !timeline.isExcused(date) ? [{ kwh, systemDay }] : [],
    ),
  );
  return comparison.countedDayCount >= MIN_COUNTED_DAYS &&
    comparison.expectedKwh > 0
    ? { ...summary, comparison }
    : { ...summary, noVerdictReason: 'tooFewDays' };
};
