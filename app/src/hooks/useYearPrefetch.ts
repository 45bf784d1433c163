import { startTransition, useEffect, useState } from 'react';

import { getYearRange, listMonths } from '@sonnensoll/core/calendar';

import type { Portfolio } from '@/selectors/portfolio';
import { getPortfolio } from '@/selectors/portfolio';
import { selectToday, selectVisibleSystems } from '@/selectors/state';
import { logger } from '@/utils/logger';

import { useRuntime } from './useRuntime';

/** Leaves the first frames after a change to the visible screen. */
const START_DELAY_MS = 300;

/**
 * Keeps the results of `year` and its neighbours computed, one month per task.
 * It reads the runtime's data, because that of a hidden screen is delayed.
 * Returns true from the moment that the first year is complete.
 */
export const useYearPrefetch = (year: number): boolean => {
  const { store, series } = useRuntime();
  const [hasFirstYear, setHasFirstYear] = useState(false);
  useEffect(() => {
    const months = [year, year - 1, year + 1]
      .map(getYearRange)
      .flatMap(listMonths);
    let completedPortfolio: Portfolio | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const computeMonth = (index: number): void => {
      const state = store.getState();
      const portfolio = getPortfolio(
        series.getSnapshot(),
        selectVisibleSystems(state),
        state.preferences.tariffs,
        selectToday(state),
      );
      const month = months[index];
      if (month && portfolio !== completedPortfolio) {
        portfolio.getMonthResult(month);
        scheduleMonth(index + 1, 0);
        if (month === `${year}-12`) {
          startTransition(() => setHasFirstYear(true));
        }
      } else {
        completedPortfolio = portfolio;
      }
    };
    const scheduleMonth = (index: number, delayMs: number): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        try {
          computeMonth(index);
        } catch (error) {
          // No error boundary covers a timer, so this would terminate the app.
          logger.error(`prefetching ${months[index]} failed`, error);
        }
      }, delayMs);
    };
    const restartPrefetch = (): void => scheduleMonth(0, START_DELAY_MS);

    restartPrefetch();
    const unsubscribers = [
      store.subscribe(restartPrefetch),
      series.subscribe(restartPrefetch),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [store, series, year]);
  return hasFirstYear;
};
