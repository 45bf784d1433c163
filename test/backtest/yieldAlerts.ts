import type { AlertInput } from '@sonnensoll/core/alerts';
import { findSlowDecline } from '@sonnensoll/core/alerts';
import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { isInRange, listDates } from '@sonnensoll/core/calendar';
import { roundToDecimals } from '@sonnensoll/core/math';

import type { ComparedDay } from './comparedDays';
import type { FieldSystem } from './fieldSystem';
import type { DelaySummary } from './replayAlerts';
import {
  DAYS_PER_YEAR,
  getDateRange,
  listFaultRanges,
  measureDelayDays,
  replayAlerts,
  summarizeDelays,
} from './replayAlerts';

const FAULT_STEP_DAYS = 1;
const FAULT_DURATION_DAYS = 63;
const SOILING_STEP_DAYS = 7;
const SOILING_YIELD_FACTOR = 0.85;

export interface YieldAlertReport {
  alertsPerYear: number;
  alertDates: IsoDate[];
  slowHintsPerYear: number;
  soilingHintMedianDays: number | null;
  outageMedianDays: number | null;
  outageP90Days: number | null;
  halfLostMedianDays: number | null;
  halfLostP90Days: number | null;
  halfLostWithin5DaysPct: number | null;
}

/** Counts how often the hint appears, not the days on which it is shown. */
const countSlowHints = (
  dates: readonly IsoDate[],
  getDay: AlertInput['getDay'],
): number =>
  dates
    .map(today => findSlowDecline({ today, getDay }, []) !== undefined)
    .filter((isShown, index, shownByDay) => isShown && !shownByDay[index - 1])
    .length;

const measureHintDelayDays = (
  faultRange: DateRange,
  getDay: AlertInput['getDay'],
): number => {
  const dayIndex = listDates(faultRange).findIndex(today =>
    findSlowDecline({ today, getDay }, []),
  );
  return dayIndex < 0 ? Infinity : dayIndex + 1;
};

export const backtestYieldAlerts = (
  system: FieldSystem,
  days: readonly ComparedDay[],
): YieldAlertReport => {
  const daysByDate = new Map(days.map(day => [day.date, day]));
  const dates = [...daysByDate.keys()];
  const createDayLookup =
    (faultRange?: DateRange, yieldFactor = 1): AlertInput['getDay'] =>
    date => {
      const day = daysByDate.get(date);
      if (!day) {
        return undefined;
      }
      const isFaulty = faultRange && isInRange(date, faultRange);
      const kwh = day.actualKwh * (isFaulty ? yieldFactor : 1);
      return {
        dailyYield: { kwh, quality: 'measured' },
        expectation: day.expectation,
        isExcused: false,
      };
    };

  const getRealDay = createDayLookup();
  const realAlerts = replayAlerts(
    system,
    { getDay: getRealDay },
    getDateRange(dates),
  );
  // A fault that starts during an alert has no delay of its own.
  const faultRanges = listFaultRanges(
    dates,
    FAULT_STEP_DAYS,
    FAULT_DURATION_DAYS,
  ).filter(({ from }) =>
    realAlerts.every(
      alert => !isInRange(from, { from: alert.startDate, to: alert.endDate }),
    ),
  );
  const injectFaults = (yieldFactor: number): DelaySummary | null =>
    summarizeDelays(
      faultRanges.map(range => {
        const getDay = createDayLookup(range, yieldFactor);
        return measureDelayDays(
          system,
          { getDay },
          range,
          alert => alert.type === 'underperform',
        );
      }),
    );
  const outage = injectFaults(0);
  const halfLost = injectFaults(0.5);
  const soiling = summarizeDelays(
    listFaultRanges(dates, SOILING_STEP_DAYS, FAULT_DURATION_DAYS).map(range =>
      measureHintDelayDays(range, createDayLookup(range, SOILING_YIELD_FACTOR)),
    ),
  );
  const toYearlyRate = (count: number): number =>
    roundToDecimals((count * DAYS_PER_YEAR) / dates.length, 2);

  return {
    alertsPerYear: toYearlyRate(realAlerts.length),
    alertDates: realAlerts.map(alert => alert.openedDate),
    slowHintsPerYear: toYearlyRate(countSlowHints(dates, getRealDay)),
    soilingHintMedianDays: soiling?.medianDays ?? null,
    outageMedianDays: outage?.medianDays ?? null,
    outageP90Days: outage?.p90Days ?? null,
    halfLostMedianDays: halfLost?.medianDays ?? null,
    halfLostP90Days: halfLost?.p90Days ?? null,
    halfLostWithin5DaysPct: halfLost?.within5DaysPct ?? null,
  };
};
