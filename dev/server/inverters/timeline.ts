import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  addDays,
  countDaysBetween,
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getLocalDate,
  listDates,
  MS_PER_HOUR,
} from '@sonnensoll/core/calendar';

import type { FaultPeriod } from './faults';
import { listActiveFaults } from './faults';
import type { Powers } from './powerBalance';
import {
  BATTERY_CAPACITY_WH,
  BATTERY_RESERVE_WH,
  computePowers,
} from './powerBalance';
import { getHealthyOutputsW, STEPS_PER_HOUR } from './roof';

/** Fixed, so that counters do not leap when the simulators are restarted. */
const COMMISSIONING_DATE = '2024-01-01';
const STEP_MS = MS_PER_HOUR / STEPS_PER_HOUR;

export const ZERO_COUNTERS = {
  input1Wh: 0,
  input2Wh: 0,
  acWh: 0,
  importWh: 0,
  exportWh: 0,
  chargeWh: 0,
  dischargeWh: 0,
};

interface Totals {
  counters: typeof ZERO_COUNTERS;
  storedWh: number;
}

/** In a log record, `powers` is the mean of the step that ends at its time. */
export interface HomeState extends Totals {
  timestampMs: number;
  powers: Powers;
  socPct: number;
}

export interface Timeline {
  getState: (timestampMs: number) => HomeState;
  /** Returns one record for the end of each step of the days in `range`. */
  listRecords: (range: DateRange) => HomeState[];
}

const INITIAL_TOTALS: Totals = {
  counters: ZERO_COUNTERS,
  storedWh: BATTERY_RESERVE_WH,
};

const integratePowers = (
  { counters, storedWh: previousWh }: Totals,
  powers: Powers,
  startMs: number,
  endMs: number,
): HomeState => {
  const hours = (endMs - startMs) / MS_PER_HOUR;
  const storedWh = previousWh - powers.batteryW * hours;
  return {
    timestampMs: endMs,
    powers,
    storedWh,
    socPct: (100 * storedWh) / BATTERY_CAPACITY_WH,
    counters: {
      input1Wh: counters.input1Wh + powers.input1W * hours,
      input2Wh: counters.input2Wh + powers.input2W * hours,
      acWh: counters.acWh + powers.acW * hours,
      importWh: counters.importWh + Math.max(0, powers.gridW) * hours,
      exportWh: counters.exportWh + Math.max(0, -powers.gridW) * hours,
      chargeWh: counters.chargeWh + Math.max(0, -powers.batteryW) * hours,
      dischargeWh: counters.dischargeWh + Math.max(0, powers.batteryW) * hours,
    },
  };
};

/** The home's state as a pure function of time. Only midnights are cached. */
export const createTimeline = (
  hasBattery: boolean,
  faultPeriods: FaultPeriod[],
): Timeline => {
  const midnightTotals = [INITIAL_TOTALS];

  const getPowers = (
    date: IsoDate,
    stepIndex: number,
    { storedWh }: Totals,
    timestampMs: number,
  ): Powers =>
    computePowers({
      healthyOutputW: getHealthyOutputsW(date)[stepIndex] ?? 0,
      hourOfDay: stepIndex / STEPS_PER_HOUR,
      storedWh: hasBattery ? storedWh : null,
      faults: listActiveFaults(faultPeriods, timestampMs),
    });

  const applyReset = (totals: Totals, stepStartMs: number): Totals =>
    faultPeriods.some(
      ({ type, startMs }) =>
        type === 'counterReset' &&
        startMs - (startMs % STEP_MS) === stepStartMs,
    )
      ? { ...totals, counters: ZERO_COUNTERS }
      : totals;

  /** The last record is cut short at `untilMs`. */
  const simulateDay = (date: IsoDate, untilMs = Infinity): HomeState[] => {
    const dayStartMs = getDayStartMs(date, GERMAN_TIME_ZONE);
    const stepCount = Math.floor((untilMs - dayStartMs) / STEP_MS) + 1;
    let totals = getMidnightTotals(date);
    return getHealthyOutputsW(date)
      .slice(0, stepCount)
      .map((_, stepIndex) => {
        const startMs = dayStartMs + stepIndex * STEP_MS;
        const record = integratePowers(
          applyReset(totals, startMs),
          getPowers(date, stepIndex, totals, startMs),
          startMs,
          Math.min(startMs + STEP_MS, untilMs),
        );
        totals = record;
        return record;
      });
  };

  const getMidnightTotals = (date: IsoDate): Totals => {
    const dayIndex = countDaysBetween(COMMISSIONING_DATE, date);
    while (midnightTotals.length <= dayIndex) {
      const lastDate = addDays(COMMISSIONING_DATE, midnightTotals.length - 1);
      midnightTotals.push(...simulateDay(lastDate).slice(-1));
    }
    return midnightTotals[dayIndex] ?? INITIAL_TOTALS;
  };

  return {
    getState: timestampMs => {
      const date = getLocalDate(timestampMs, GERMAN_TIME_ZONE);
      const records = simulateDay(date, timestampMs);
      const state = records.at(-1);
      if (!state || date < COMMISSIONING_DATE) {
        throw new RangeError(`date ${date} is before ${COMMISSIONING_DATE}`);
      }
      // A fault shows in the powers at once, and in counters from the next step.
      const powers = getPowers(date, records.length - 1, state, timestampMs);
      return { ...state, powers };
    },
    listRecords: range =>
      listDates(range)
        .filter(date => date >= COMMISSIONING_DATE)
        .flatMap(date => simulateDay(date)),
  };
};
