import { roundToDecimals } from '@sonnensoll/core/math';

import { compareDays } from './comparedDays';
import {
  computeMonthlyErrorPct,
  computeSunnyDayErrorPct,
} from './expectationErrors';
import { readStringSamples } from './fieldStrings';
import { readDailyKwh, readFieldSystem } from './fieldSystem';
import type { FieldWeather } from './fieldWeather';
import { readFieldWeather } from './fieldWeather';
import type { StringAlertReport } from './stringAlerts';
import { backtestStringAlerts } from './stringAlerts';
import type { YieldAlertReport } from './yieldAlerts';
import { backtestYieldAlerts } from './yieldAlerts';

/** The alert figures are absent where the directory lacks their input. */
export interface BacktestReport
  extends Partial<YieldAlertReport>, Partial<StringAlertReport> {
  weatherResolution: FieldWeather['resolution'];
  dayCount: number;
  level: number;
  monthlyErrorPct: number | null;
  sunnyDayErrorPct: number | null;
}

export const runBacktest = (directory: string): BacktestReport => {
  const system = readFieldSystem(directory);
  const kwhByDate = readDailyKwh(directory, system);
  const weather = readFieldWeather(directory, system);
  const stringSamples = readStringSamples(directory, system.timeZone);
  const { level, days } = compareDays(system, weather.days, kwhByDate);
  const hasDailyWeather = weather.resolution !== 'month';

  return {
    weatherResolution: weather.resolution,
    dayCount: days.length,
    level: roundToDecimals(level, 3),
    monthlyErrorPct: computeMonthlyErrorPct(days),
    sunnyDayErrorPct: hasDailyWeather ? computeSunnyDayErrorPct(days) : null,
    ...(hasDailyWeather && backtestYieldAlerts(system, days)),
    ...(stringSamples.length > 0 &&
      backtestStringAlerts(system, stringSamples)),
  };
};
