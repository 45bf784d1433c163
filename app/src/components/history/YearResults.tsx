import { memo, useMemo } from 'react';

import { Columns } from '@/components/layout/Columns';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import type { Portfolio } from '@/selectors/portfolio';
import { listMonthResults } from '@/selectors/portfolio';

import { HistoryAnalysis } from './HistoryAnalysis';
import { MonthList } from './MonthList';
import type { YearCardProps } from './YearCard';
import { YearCard } from './YearCard';

export interface YearResultsProps extends Omit<YearCardProps, 'months'> {
  portfolio: Portfolio;
}

export const YearResults = memo<YearResultsProps>(
  ({ portfolio, year, ...cardProps }) => {
    const isUnlocked = useIsUnlocked('history');
    const months = useMemo(
      () => listMonthResults(portfolio, year),
      [portfolio, year],
    );

    const yearCard = <YearCard year={year} months={months} {...cardProps} />;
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
  },
);
