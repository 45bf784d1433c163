import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@sonnensoll/core/calendar';

import type { CachedFace, CachedYear } from '@/slices/expectationCache';

const RECENT_MAX_AGE_MS = 3 * MS_PER_HOUR;
/** Delivers the corrections and grids of the days before the recent range. */
const OPEN_YEAR_MAX_AGE_MS = 21 * MS_PER_DAY;
const FIRST_GAP_RETRY_MS = 5 * MS_PER_MINUTE;
const GAP_RETRY_GROWTH = 4;
/** By this date of the next year, the DWD has published a year's final data. */
const YEAR_FINAL_ON = '04-01';
/** By this day of a month, DUETT has replaced the previous month's station values. */
const PREVIOUS_MONTH_STABLE_ON = '10';

export interface FaceDemand {
  firstYear: number;
  /** Years from this one on need hourly values. Infinity for none. */
  firstHourlyYear: number;
}

export interface PlannedRequest extends DateRange {
  resolution: 'day' | 'hour';
  /** Set if the range is this whole calendar year. */
  year?: number;
}

export interface PlanContext {
  nowMs: number;
  today: IsoDate;
  /** The face's latest cached day of the current month. */
  latestCachedDate: IsoDate | undefined;
  /** The owner asked for a refresh, so waiting periods do not apply. */
  isForced: boolean;
}

// The absolute value keeps the cache working after the clock was set back.
const getAgeMs = (fetchedAtMs: number, nowMs: number): number =>
  Math.abs(nowMs - fetchedAtMs);

const isYearStale = (
  year: number,
  cached: CachedYear,
  { nowMs, isForced }: PlanContext,
): boolean => {
  const ageMs = getAgeMs(cached.fetchedAtMs, nowMs);
  if (cached.gapCount > 0) {
    const retryDelayMs =
      FIRST_GAP_RETRY_MS * GAP_RETRY_GROWTH ** cached.retryCount;
    return isForced || ageMs >= Math.min(retryDelayMs, OPEN_YEAR_MAX_AGE_MS);
  }
  const isFinal =
    cached.fetchedAtMs >= Date.parse(`${year + 1}-${YEAR_FINAL_ON}`);
  return !isFinal && ageMs >= OPEN_YEAR_MAX_AGE_MS;
};

/**
 * Returns the months of a daily update. The cached days decide whether the
 * previous month is included, not the clock, so an outage leaves no gap in it.
 */
export const getRecentRange = (
  today: IsoDate,
  latestCachedDate: IsoDate | undefined,
): DateRange => {
  const currentMonth = getMonth(today);
  const isPreviousMonthStable =
    latestCachedDate !== undefined &&
    latestCachedDate >= `${currentMonth}-${PREVIOUS_MONTH_STABLE_ON}`;
  const firstMonth = addMonths(currentMonth, isPreviousMonthStable ? 0 : -1);
  return {
    from: getMonthRange(firstMonth).from,
    to: getMonthRange(currentMonth).to,
  };
};

/**
 * Lists the requests that bring one face's cache up to date, newest first.
 * They span whole calendar years or months: an exact start date together with
 * a location would identify the home in the public register.
 */
export const planExpectationRequests = (
  demand: FaceDemand,
  cachedFace: CachedFace | undefined,
  context: PlanContext,
): PlannedRequest[] => {
  const currentYear = getYear(context.today);
  const needsHours = (year: number): boolean =>
    year >= demand.firstHourlyYear ||
    cachedFace?.years[String(year)]?.hasHours === true;
  const getResolution = (year: number): PlannedRequest['resolution'] =>
    needsHours(year) ? 'hour' : 'day';

  const requests: PlannedRequest[] = [];
  for (let year = currentYear; year >= demand.firstYear; year -= 1) {
    const cached = cachedFace?.years[String(year)];
    if (
      cached?.hasHours !== needsHours(year) ||
      isYearStale(year, cached, context)
    ) {
      requests.push({
        ...getYearRange(year),
        resolution: getResolution(year),
        year,
      });
    }
  }

  const recentRange = getRecentRange(
    context.today,
    context.isForced ? undefined : context.latestCachedDate,
  );
  const isRecentCovered = [
    Math.max(demand.firstYear, getYear(recentRange.from)),
    currentYear,
  ].every(year => requests.some(request => request.year === year));
  const isRecentStale =
    context.isForced ||
    getAgeMs(cachedFace?.recentFetchedAtMs ?? 0, context.nowMs) >=
      RECENT_MAX_AGE_MS;
  return isRecentStale && !isRecentCovered
    ? [{ ...recentRange, resolution: getResolution(currentYear) }, ...requests]
    : requests;
};
