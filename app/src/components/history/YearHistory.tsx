import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoMonth } from '@sonnensoll/core/calendar';
import { addMonths, getYear } from '@sonnensoll/core/calendar';

import { Columns } from '@/components/layout/Columns';
import { NoYieldState } from '@/components/overview/NoYieldState';
import { RawYield } from '@/components/overview/RawYield';
import { WaterfallCard } from '@/components/overview/WaterfallCard';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { Card } from '@/components/styled/primitives';
import { Stepper } from '@/components/styled/Stepper';
import { TitledCard } from '@/components/styled/TitledCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { usePortfolio } from '@/hooks/usePortfolio';
import { findDefaultMonth } from '@/selectors/portfolio';

import { MonthlyBars } from './MonthlyBars';

export const YearHistory: FC = () => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const portfolio = usePortfolio();
  const isUnlocked = useIsUnlocked('history');
  const [chosenMonth, setChosenMonth] = useState<IsoMonth>();

  const years = portfolio.months.map(getYear);
  const month =
    chosenMonth && years.includes(getYear(chosenMonth))
      ? chosenMonth
      : findDefaultMonth(portfolio);
  if (!month) {
    return <NoYieldState />;
  }
  const year = getYear(month);
  const result = portfolio.getMonthResult(month);

  return (
    <Columns
      start={
        <Card>
          <Stepper
            title={String(year)}
            previousLabel={t('history.previousYear')}
            nextLabel={t('history.nextYear')}
            hasPrevious={years.includes(year - 1)}
            hasNext={years.includes(year + 1)}
            onStep={offset => setChosenMonth(addMonths(month, 12 * offset))}
          />
          <MonthlyBars
            portfolio={portfolio}
            selectedMonth={month}
            onSelect={setChosenMonth}
          />
        </Card>
      }
      end={
        <>
          {isUnlocked && result.verdict ? (
            <WaterfallCard verdict={result.verdict} />
          ) : (
            <TitledCard title={formatMonth(month)}>
              <RawYield result={result} />
            </TitledCard>
          )}
          {!isUnlocked && <PaywallCard feature="history" />}
        </>
      }
    />
  );
};
