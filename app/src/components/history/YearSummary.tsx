import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { computeAnnualBalance } from '@sonnensoll/core/history';

import { BelowFold } from '@/components/layout/BelowFold';
import { NoticeCard } from '@/components/styled/NoticeCard';
import type { HistoryScope } from '@/selectors/historyYears';
import { getYearFigures } from '@/selectors/historyYears';
import type { MonthResult } from '@/selectors/portfolio';
import { describeCoverage } from '@/utils/historyTexts';

import { BalanceCard } from './BalanceCard';
import { EnergyValueCard } from './EnergyValueCard';
import { KeyFigures } from './KeyFigures';

export interface YearSummaryProps {
  scope: HistoryScope;
  year: number;
  months: MonthResult[];
}

export const YearSummary = memo<YearSummaryProps>(({ scope, year, months }) => {
  const { t } = useTranslation();
  const figures = getYearFigures(scope, year);
  if (!figures) {
    return null;
  }
  const balance = computeAnnualBalance(months);
  const coverage = describeCoverage(t, figures);
  return (
    <>
      {coverage !== undefined && (
        <NoticeCard
          tone="info"
          icon="calendar"
          title={t('history.coverage.title')}
          message={coverage}
        />
      )}
      <KeyFigures figures={figures} balance={balance} />
      <BelowFold>
        {balance && <BalanceCard balance={balance} />}
        <EnergyValueCard figures={figures} systems={scope.systems} />
      </BelowFold>
    </>
  );
});
