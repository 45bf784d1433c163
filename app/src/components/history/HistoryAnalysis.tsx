import type { FC, ReactNode } from 'react';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layout/Columns';
import { LoadingState } from '@/components/layout/LoadingState';
import { OverviewFootnote } from '@/components/overview/OverviewFootnote';
import { useAllTimeFigures } from '@/hooks/useAllTimeFigures';
import { useHistoryScope } from '@/hooks/useHistoryScope';
import type { MonthResult } from '@/selectors/portfolio';

import { AllTimeSection } from './AllTimeSection';
import { ComparisonCard } from './ComparisonCard';
import { MonthList } from './MonthList';
import { ShareReportButton } from './ShareReportButton';
import { YearSummary } from './YearSummary';

export interface HistoryAnalysisProps {
  year: number;
  months: MonthResult[];
  yearCard: ReactNode;
}

/** History for subscribers. The bars are drawn first, and the memoized rest follows. */
export const HistoryAnalysis: FC<HistoryAnalysisProps> = ({
  year,
  months,
  yearCard,
}) => {
  const { t } = useTranslation();
  const scope = useHistoryScope();
  const allTime = useDeferredValue(useAllTimeFigures());
  const deferred = useDeferredValue(
    useMemo(() => ({ scope, year, months }), [scope, year, months]),
    null,
  );
  return (
    <>
      <Columns
        start={
          <>
            {yearCard}
            {deferred && <YearSummary {...deferred} />}
          </>
        }
        end={
          deferred && (
            <>
              <MonthList months={deferred.months} />
              <ShareReportButton year={year} />
              {allTime && (
                <ComparisonCard allTime={allTime} year={deferred.year} />
              )}
            </>
          )
        }
      />
      {allTime ? (
        <AllTimeSection allTime={allTime} />
      ) : (
        <LoadingState message={t('history.loading')} />
      )}
      <OverviewFootnote />
    </>
  );
};
