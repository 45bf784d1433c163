import type { BatterySample, StringSample } from '@sonnensoll/core/alerts';
import { SAMPLE_WINDOW_DAY_COUNT } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';
import type { DaySamples } from '@sonnensoll/core/inverter';
import { mergeDaySamples } from '@sonnensoll/core/inverter';

import type { Timestamped } from '@/api/inverters/channel';
import { getLogDate } from '@/api/inverters/history';
import type { DcInput, PowerFlow } from '@/api/inverters/readings';
import { toStringInputs } from '@/api/inverters/readings';
import { inverterSampleSeries } from '@/storage/series/inverterSamples';
import type { Task } from '@/store';

/** Returns no sample while all inputs are dark, since no rule could use it. */
export const toStringSamples = (
  timestampMs: number,
  dcInputs: readonly DcInput[],
): StringSample[] => {
  const inputs = toStringInputs(dcInputs);
  return inputs.some(({ powerW }) => powerW >= 1)
    ? [{ timestampMs, inputs }]
    : [];
};

export const toBatterySamples = ({
  timestampMs,
  pvW,
  gridW,
  batteryW,
  socPct,
}: Timestamped<PowerFlow>): BatterySample[] =>
  pvW && gridW !== null && batteryW !== null && socPct !== null
    ? [{ timestampMs, pvW, gridW, batteryW, socPct }]
    : [];

/** Adds samples of `date`, and deletes the days that have left the window. */
export const storeSamples =
  (systemId: string, date: IsoDate, samples: Partial<DaySamples>): Task<void> =>
  (_dispatch, _getState, { series, services }) => {
    const today = getLogDate(services.clock.now());
    const windowStart = addDays(today, 1 - SAMPLE_WINDOW_DAY_COUNT);
    if (date < windowStart) {
      return;
    }
    const stored = series.read(inverterSampleSeries, systemId).get(date);
    const expiredDates = series
      .listPeriods(inverterSampleSeries, systemId)
      .filter(storedDate => storedDate < windowStart);
    series.write(inverterSampleSeries, systemId, [
      ...expiredDates.map(expiredDate => [expiredDate, undefined] as const),
      [date, mergeDaySamples(stored, samples)],
    ]);
  };
