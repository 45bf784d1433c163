import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import type { EnergyHour } from '@sonnensoll/core/inverter';
import {
  computeCounterDay,
  computeCounterHours,
  computeShareHourKwh,
  createEnergyHour,
  hasKnownValue,
  hasPvValue,
} from '@sonnensoll/core/inverter';
import { sumBy, sumValues } from '@sonnensoll/core/math';
import type { PvSystem } from '@sonnensoll/core/system';

import { inverterCounterSeries } from '@/storage/series/inverterCounters';
import { inverterHourSeries } from '@/storage/series/inverterHours';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';
import type { ReadSeries } from '@/storage/SeriesStore';
import { mergeRanges } from '@/utils/mergeRanges';

import type { InverterSource } from './inverterSource';
import { getInverterSource } from './inverterSource';
import { getExpectationLookup } from './systemHistory';

const MAX_DARK_HOUR_SHARE = 0.0001;

/** A day's yield up to the latest reading. */
export interface RunningYield {
  kwh: number;
  /** Whether a counter difference had to be split with an earlier day. */
  isEstimated: boolean;
  /** Set if the yield before this time is unknown. */
  sinceMs?: number;
}

const getSource = (readSeries: ReadSeries, system: PvSystem): InverterSource =>
  getInverterSource(
    readSeries,
    system,
    getExpectationLookup(readSeries, system),
  );

/** Returns the 23 to 25 hours of `date`: from the log, else from the counters. */
export const getEnergyHours = (
  readSeries: ReadSeries,
  system: PvSystem,
  date: IsoDate,
): EnergyHour[] => {
  const { listShares, getDayProfile } = getSource(readSeries, system);
  const storedHours = readSeries(inverterHourSeries, system.id).get(date);
  const profile = getDayProfile(date);
  const hasStoredPv = storedHours?.some(hasPvValue);
  return computeCounterHours(listShares(date), profile).map(
    (counterHour, hourIndex) => {
      const storedHour = storedHours?.[hourIndex];
      if (!storedHour || !hasKnownValue(storedHour)) {
        return counterHour;
      }
      // The log of a hybrid may have only its meter.
      if (!hasStoredPv && hasPvValue(counterHour)) {
        return createEnergyHour(
          channel => storedHour[channel] ?? counterHour[channel],
          true,
        );
      }
      // At night a logger records its meter, but not the sleeping inverter.
      const isDark = (profile.hourShares[hourIndex] ?? 0) < MAX_DARK_HOUR_SHARE;
      return { ...storedHour, pvKwh: storedHour.pvKwh ?? (isDark ? 0 : null) };
    },
  );
};

/** Returns the first and the last date that may have a known hour. */
export const getEnergyHourRange = (
  readSeries: ReadSeries,
  systemId: string,
): DateRange | undefined =>
  mergeRanges([
    readSeries(inverterHourSeries, systemId).getRange(),
    readSeries(inverterCounterSeries, systemId).getRange(),
  ]);

export const getRunningYield = (
  readSeries: ReadSeries,
  system: PvSystem,
  date: IsoDate,
): RunningYield | undefined => {
  const { listShares, getDayProfile } = getSource(readSeries, system);
  const shares = listShares(date);
  const logDay = readSeries(inverterLogDaySeries, system.id).get(date);
  if (logDay) {
    // The counter is read more often than the log, and continues it.
    const logHours = readSeries(inverterHourSeries, system.id).get(date) ?? [];
    const hoursKwh = logHours.map(
      ({ pvKwh }, hourIndex) =>
        pvKwh ??
        sumBy(shares, share =>
          computeShareHourKwh(share, getDayProfile(date), hourIndex),
        ),
    );
    const kwh = Math.max(logDay.kwh, sumValues(hoursKwh));
    return { kwh, isEstimated: false };
  }

  const counterDay = computeCounterDay(shares);
  const startMs = shares[0]?.segment.start.timestampMs ?? 0;
  return (
    counterDay && {
      kwh: counterDay.kwh,
      isEstimated: shares.some(({ quality }) => quality !== 'measured'),
      sinceMs: startMs > getDayProfile(date).startMs ? startMs : undefined,
    }
  );
};
