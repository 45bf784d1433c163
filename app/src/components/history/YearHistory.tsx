import type { FC } from 'react';
import { useMemo, useState } from 'react';

import { getYear } from '@sonnensoll/core/calendar';

import { Columns } from '@/components/layout/Columns';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { NoYieldState } from '@/components/systems/NoYieldState';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { usePortfolio } from '@/hooks/usePortfolio';
import { useToday } from '@/hooks/useToday';
import { useYearPrefetch } from '@/hooks/useYearPrefetch';
import { findDefaultMonth, listMonthResults } from '@/selectors/portfolio';

import { HistoryAnalysis } from './HistoryAnalysis';
import { MonthList } from './MonthList';
import { YearCard } from './YearCard';

export const YearHistory: FC = () => {
  const portfolio = usePortfolio();
  const today = useToday();
  const isUnlocked = useIsUnlocked('history');
  const [chosenYear, setChosenYear] = useState<number>();

  const selectableYears = [...new Set(portfolio.months.map(getYear))];
  const year =
    selectableYears.find(candidate => candidate === chosenYear) ??
    getYear(findDefaultMonth(portfolio) ?? today);
  const months = useMemo(
    () => listMonthResults(portfolio, year),
    [portfolio, year],
  );
  useYearPrefetch(year);
  if (selectableYears.length === 0) {
    return <NoYieldState />;
  }

  const yearCard = (
    <YearCard
      year={year}
      selectableYears={selectableYears}
      months={months}
      onChangeYear={setChosenYear}
    />
  );
  return isUnlocked ? (
    <HistoryAnalysis year={year} months={months} yearCard={yearCard} />
  ) : (
    <Columns
      start={
        <>
          {yearCard}
          <PaywallCard feature="history" />
        </>
      }
      end={<MonthList months={months} />}
    />
  );
};
