import type { FC } from 'react';
import { useMemo, useState } from 'react';

import { getYear } from '@sonnensoll/core/calendar';

import { MountOnFocus } from '@/components/layout/MountOnFocus';
import { NoYieldState } from '@/components/systems/NoYieldState';
import { usePortfolio } from '@/hooks/usePortfolio';
import { useToday } from '@/hooks/useToday';
import { useYearPrefetch } from '@/hooks/useYearPrefetch';
import { findDefaultMonth } from '@/selectors/portfolio';

import { YearResults } from './YearResults';

/** Holds the choice of the year. */
export const YearHistory: FC = () => {
  const portfolio = usePortfolio();
  const today = useToday();
  const [chosenYear, setChosenYear] = useState<number>();

  const selectableYears = useMemo(
    () => [...new Set(portfolio.months.map(getYear))],
    [portfolio],
  );
  const year =
    selectableYears.find(candidate => candidate === chosenYear) ??
    getYear(findDefaultMonth(portfolio) ?? today);
  const isPrefetched = useYearPrefetch(year);
  if (selectableYears.length === 0) {
    return <NoYieldState />;
  }

  // Computing a whole year in one render would delay a touch on the visible tab.
  return (
    <MountOnFocus isPreloaded={isPrefetched}>
      <YearResults
        portfolio={portfolio}
        year={year}
        selectableYears={selectableYears}
        onChangeYear={setChosenYear}
      />
    </MountOnFocus>
  );
};
