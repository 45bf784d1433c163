import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { isInRange, listYears } from '@sonnensoll/core/calendar';
import type { SystemDay } from '@sonnensoll/core/expectation';
import { listActiveFaces } from '@sonnensoll/core/expectation';
import type { SystemArchive } from '@sonnensoll/core/history';
import { summarizeSystemYear } from '@sonnensoll/core/history';
import type { Tariffs } from '@sonnensoll/core/prices';
import type { PvSystem } from '@sonnensoll/core/system';
import type { DailyYield, YieldSpan } from '@sonnensoll/core/yields';
import { createYieldLedger } from '@sonnensoll/core/yields';

import { buildSystem, buildSystemDay } from './builders';

export interface ArchiveOptions extends DateRange {
  system?: Partial<PvSystem>;
  tariffs?: Partial<Tariffs>;
  spans?: YieldSpan[];
  /** Returns overrides of a measured day of 10 kWh, or undefined for a gap. */
  getYield?: (date: IsoDate) => Partial<DailyYield> | undefined;
  /** Returns overrides of an expectation of 10 kWh, or undefined for a gap. */
  getWeather?: (date: IsoDate) => Partial<SystemDay> | undefined;
  getFeedInKwh?: (date: IsoDate) => number | undefined;
  isExcused?: (date: IsoDate) => boolean;
}

/** Electricity costs €0.40 per kWh, and the feed-in tariff is €0.10. */
export const buildArchive = ({
  spans = [],
  getYield = () => (spans.length > 0 ? undefined : {}),
  getWeather = () => ({}),
  getFeedInKwh = () => undefined,
  isExcused = () => false,
  ...options
}: ArchiveOptions): SystemArchive => {
  const system = buildSystem(options.system);
  const tariffs = {
    electricity: { initialEurPerKwh: 0.4, changes: [] },
    feedIn: { initialEurPerKwh: 0.1, changes: [] },
    ...options.tariffs,
  };
  const isActiveOn = (date: IsoDate): boolean =>
    listActiveFaces(system, date).length > 0;
  const getSystemDay = (date: IsoDate): SystemDay | undefined => {
    const overrides = getWeather(date);
    return (
      overrides &&
      buildSystemDay({ gridFactor: 1, activeKwp: system.kwp, ...overrides })
    );
  };
  const getRecordedDay = (date: IsoDate): DailyYield | undefined => {
    const overrides = isInRange(date, options) ? getYield(date) : undefined;
    return overrides && { kwh: 10, quality: 'measured', ...overrides };
  };
  const sources = { getRecordedDay, spans, getSystemDay, isActiveOn };
  const getDailyYield = createYieldLedger(sources);
  const years = listYears(options).map(year =>
    summarizeSystemYear(
      { ...sources, system, tariffs, getDailyYield, getFeedInKwh, isExcused },
      year,
    ),
  );
  return { system, tariffs, years };
};
