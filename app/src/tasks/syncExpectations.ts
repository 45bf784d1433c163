import type { ExpectationDay } from '@sonnensoll/core/api';
import { LOCATION_OVER_SEA_CODE } from '@sonnensoll/core/api';
import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import {
  addDays,
  countDays,
  countDaysBetween,
  getMonth,
} from '@sonnensoll/core/calendar';
import { toFaceDay } from '@sonnensoll/core/expectation';

import { BackendError, isBackendUnreachable } from '@/api/backend/BackendError';
import { selectNowMs, selectSystems, selectToday } from '@/selectors/state';
import type { CachedFace, CachedYear } from '@/slices/expectationCache';
import { expectationFetched, faceEvicted } from '@/slices/expectationCache';
import { statusChanged } from '@/slices/status';
import { faceDaySeries } from '@/storage/series/faceDays';
import type { Task } from '@/store';
import { logger } from '@/utils/logger';

import type { KeyedFaceDemand } from './listFaceDemands';
import { listFaceDemands } from './listFaceDemands';
import type { PlannedRequest } from './planExpectationRequests';
import { planExpectationRequests } from './planExpectationRequests';
import { updateClock } from './updateClock';

/** The DWD publishes a day within this time, so a later absence is a gap. */
const WEATHER_LAG_DAYS = 3;
/** The same for the monthly grid that covers a day. */
const GRID_LAG_DAYS = 90;

type FaceRequest = KeyedFaceDemand & PlannedRequest;

/**
 * A backend that is still importing serves days before their grid, and their
 * values change with it. A row without `source` never gets a grid.
 */
const isGridOverdue = (day: ExpectationDay, today: IsoDate): boolean =>
  day.source !== undefined &&
  day.gridFactor === undefined &&
  countDaysBetween(day.date, today) >= GRID_LAG_DAYS;

const countGaps = (
  days: ExpectationDay[],
  { from, to }: DateRange,
  today: IsoDate,
): number => {
  const lastPublishedDate = addDays(today, -WEATHER_LAG_DAYS);
  const lastDueDate = to < lastPublishedDate ? to : lastPublishedDate;
  const dueDayCount = Math.max(0, countDays({ from, to: lastDueDate }));
  const completeDays = days.filter(
    day => day.date <= lastDueDate && !isGridOverdue(day, today),
  );
  return dueDayCount - completeDays.length;
};

const fetchAndStore =
  ({ faceKey, roundedFace, from, to, resolution, year }: FaceRequest): Task =>
  async (dispatch, getState, { services, series }) => {
    const { days } = await services.backend.expectation.getDays({
      ...roundedFace,
      from,
      to,
      resolution,
    });
    series.write(
      faceDaySeries,
      faceKey,
      days.map(day => [day.date, toFaceDay(day)]),
    );

    const fetchedAtMs = services.clock.now();
    const today = selectToday(getState());
    const years: Record<string, CachedYear> = {};
    if (year !== undefined) {
      const previous = getState().expectationCache.faces[faceKey]?.years[year];
      const gapCount = countGaps(days, { from, to }, today);
      const isUnimproved =
        previous && previous.gapCount > 0 && gapCount >= previous.gapCount;
      years[year] = {
        fetchedAtMs,
        hasHours: resolution === 'hour',
        dayCount: days.length,
        gapCount,
        retryCount: isUnimproved ? previous.retryCount + 1 : 0,
      };
    }
    dispatch(
      expectationFetched({
        faceKey,
        fetchedAtMs,
        includesToday: to >= today,
        years,
      }),
    );
  };

/** Forgets years whose chunk was lost, so that they are fetched again. */
const omitLostYears = (
  face: CachedFace,
  storedYears: readonly string[],
): CachedFace => ({
  ...face,
  years: Object.fromEntries(
    Object.entries(face.years).filter(
      ([year, { dayCount }]) => dayCount === 0 || storedYears.includes(year),
    ),
  ),
});

/** Waits until every demanded face is cached, so that an offline edit can be undone. */
const evictUnusedFaces =
  (demands: KeyedFaceDemand[]): Task<void> =>
  (dispatch, getState, { series }) => {
    const { faces } = getState().expectationCache;
    if (!demands.every(({ faceKey }) => faceKey in faces)) {
      return;
    }
    for (const faceKey of Object.keys(faces)) {
      if (!demands.some(demand => demand.faceKey === faceKey)) {
        series.remove(faceDaySeries, faceKey);
        dispatch(faceEvicted(faceKey));
      }
    }
  };

const planRequests =
  (demands: KeyedFaceDemand[], isForced: boolean): Task<FaceRequest[]> =>
  (_dispatch, getState, { series }) => {
    const state = getState();
    const nowMs = selectNowMs(state);
    const today = selectToday(state);
    const requests = demands.flatMap(demand => {
      const cachedFace = state.expectationCache.faces[demand.faceKey];
      const latestCachedDate = series
        .read(faceDaySeries, demand.faceKey)
        .listEntries({ from: `${getMonth(today)}-01`, to: today })
        .at(-1)?.[0];
      const storedYears = series.listPeriods(faceDaySeries, demand.faceKey);
      return planExpectationRequests(
        demand,
        cachedFace && omitLostYears(cachedFace, storedYears),
        { nowMs, today, latestCachedDate, isForced },
      ).map(request => ({ ...demand, ...request }));
    });
    // A verdict needs all faces, so every face's newest days come first.
    return requests.sort((first, second) =>
      countDaysBetween(first.from, second.from),
    );
  };

const sendRequests =
  (requests: FaceRequest[]): Task =>
  async dispatch => {
    const errorCodesByFaceKey = new Map<string, string>();
    for (const request of requests) {
      if (errorCodesByFaceKey.has(request.faceKey)) {
        continue;
      }
      try {
        await dispatch(fetchAndStore(request));
      } catch (error) {
        logger.warn('expectation request failed', error);
        if (isBackendUnreachable(error)) {
          dispatch(statusChanged({ expectationError: 'unreachable' }));
          return;
        }
        if (!(error instanceof BackendError)) {
          dispatch(statusChanged({ hasUnsavedChanges: true }));
          return;
        }
        errorCodesByFaceKey.set(request.faceKey, error.code);
      }
    }
    const overSeaFaceKeys = [...errorCodesByFaceKey.keys()].filter(
      faceKey => errorCodesByFaceKey.get(faceKey) === LOCATION_OVER_SEA_CODE,
    );
    const hasOtherRefusals = errorCodesByFaceKey.size > overSeaFaceKeys.length;
    dispatch(
      statusChanged({
        overSeaFaceKeys,
        expectationError: hasOtherRefusals ? 'refused' : null,
      }),
    );
  };

/** Fetches the expectations that are missing or stale. Failures go to the status. */
export const syncExpectations =
  ({ isForced } = { isForced: false }): Task =>
  (dispatch, getState, { series, runExclusive }) =>
    runExclusive('expectations', async () => {
      dispatch(updateClock());
      const state = getState();
      const demands = listFaceDemands(
        series.getSnapshot(),
        selectSystems(state),
        selectToday(state),
      );
      // After a failure, only a new request can show that the backend is back.
      const requests = dispatch(
        planRequests(
          demands,
          isForced || state.status.expectationError !== null,
        ),
      );

      dispatch(statusChanged({ isSyncingExpectations: requests.length > 0 }));
      await dispatch(sendRequests(requests));
      dispatch(statusChanged({ isSyncingExpectations: false }));
      dispatch(evictUnusedFaces(demands));
    });
