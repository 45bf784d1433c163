import type { FC } from 'react';
import { useEffect } from 'react';

import { getYear, getYearRange, listMonths } from '@sonnensoll/core/calendar';

import { usePortfolio } from '@/hooks/usePortfolio';
import { findDefaultMonth } from '@/selectors/portfolio';

/** Leaves the first frames after start-up or a write to the visible screen. */
const START_DELAY_MS = 300;

/** Computes History's first year one month per task, so that the tab opens at once. */
export const HistoryPrefetch: FC = () => {
  const portfolio = usePortfolio();
  useEffect(() => {
    const computeMonth = (monthIndex: number): void => {
      const defaultMonth = findDefaultMonth(portfolio);
      const month =
        defaultMonth &&
        listMonths(getYearRange(getYear(defaultMonth)))[monthIndex];
      if (month) {
        portfolio.getMonthResult(month);
        timer = setTimeout(() => computeMonth(monthIndex + 1), 0);
      }
    };
    let timer = setTimeout(() => computeMonth(0), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [portfolio]);
  return null;
};
