import type { IsoDate } from '../calendar';
import type { GetSystemDay } from '../expectation';
import { isAtLeast, sumValues } from '../math';
import { estimateTypicalKwhPerKwp } from './seasonalYield';

const MIN_WEATHER_COVERAGE = 0.9;

export interface SpanWeights {
  /** One weight per date, proportional to the day's share of the energy. */
  weights: number[];
  hasEnoughWeather: boolean;
}

/** Fills each gap with the last value before it, or else the first one after. */
const fillGaps = (values: (number | undefined)[]): number[] => {
  let lastValue = values.find(value => value !== undefined) ?? 1;
  return values.map(value => (lastValue = value ?? lastValue));
};

/**
 * Weights days by their expected yield, and days without weather by their
 * typical yield. The backend omits such days, so their typical yield continues
 * that of the neighbouring day along the seasonal curve.
 */
export const computeSpanWeights = (
  dates: readonly IsoDate[],
  getSystemDay: GetSystemDay,
): SpanWeights => {
  const days = dates.map(date => ({
    systemDay: getSystemDay(date),
    seasonalKwhPerKwp: estimateTypicalKwhPerKwp(date),
  }));
  const seasonalScales = fillGaps(
    days.map(
      ({ systemDay, seasonalKwhPerKwp }) =>
        systemDay && systemDay.typicalKwh / seasonalKwhPerKwp,
    ),
  );
  const weatherDayCount = days.filter(({ systemDay }) => systemDay).length;
  return {
    weights: days.map(
      ({ systemDay, seasonalKwhPerKwp }, index) =>
        systemDay?.expectedKwh ??
        seasonalKwhPerKwp * (seasonalScales[index] ?? 1),
    ),
    hasEnoughWeather: isAtLeast(
      weatherDayCount / dates.length,
      MIN_WEATHER_COVERAGE,
    ),
  };
};

/**
 * Assigns a span's shortfall to its excused days first. Spread evenly, the loss
 * of those days would lower all others, and excusing them would change nothing.
 */
export const reduceExcusedWeights = (
  weightsKwh: readonly number[],
  isExcusedByIndex: readonly boolean[],
  actualKwh: number,
): readonly number[] => {
  const excusedKwh = sumValues(
    weightsKwh.filter((_, index) => isExcusedByIndex[index]),
  );
  const shortfallKwh = sumValues(weightsKwh) - actualKwh;
  if (excusedKwh === 0 || shortfallKwh <= 0) {
    return weightsKwh;
  }
  const scale = Math.max(0, 1 - shortfallKwh / excusedKwh);
  return weightsKwh.map((kwh, index) =>
    isExcusedByIndex[index] ? kwh * scale : kwh,
  );
};
