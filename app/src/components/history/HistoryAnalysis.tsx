import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BelowFold } from '@/components/layout/BelowFold';
import { Columns } from '@/components/layout/Columns';
import { Deferred } from '@/components/layout/Deferred';
import { LoadingState } from '@/components/layout/LoadingState';
import { ResultsFootnote } from '@/components/layout/ResultsFootnote';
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
  const allTime = useAllTimeFigures(scope);
  return (
    <>
      <Columns
        start={
          <>
            {yearCard}
            <Deferred>
              <YearSummary scope={scope} year={year} months={months} />
            </Deferred>
          </>
        }
        end={
          <Deferred>
            <BelowFold>
              <MonthList months={months} />
              <ShareReportButton year={year} />
              {allTime && <ComparisonCard allTime={allTime} year={year} />}
            </BelowFold>
          </Deferred>
        }
      />
      <Deferred>
        <BelowFold>
          {allTime ? (
            <AllTimeSection allTime={allTime} />
          ) : (
            <LoadingState message={t('history.loading')} />
          )}
          <ResultsFootnote />
        </BelowFold>
      </Deferred>
    </>
  );
};
