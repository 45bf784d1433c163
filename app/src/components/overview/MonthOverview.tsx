import type { FC } from 'react';
import { useCallback, useState } from 'react';

import type { IsoMonth } from '@sonnensoll/core/calendar';
import { addMonths } from '@sonnensoll/core/calendar';

import { DailyOverview } from '@/components/daily/DailyOverview';
import { BelowFold } from '@/components/layout/BelowFold';
import { Columns } from '@/components/layout/Columns';
import { Deferred } from '@/components/layout/Deferred';
import { ResultsFootnote } from '@/components/layout/ResultsFootnote';
import { AddReadingButton } from '@/components/meter/AddReadingButton';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { NoYieldState } from '@/components/systems/NoYieldState';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { usePortfolio } from '@/hooks/usePortfolio';
import { findDefaultMonth } from '@/selectors/portfolio';

import { MonthCard } from './MonthCard';
import { VerdictFigures } from './VerdictFigures';
import { WaterfallCard } from './WaterfallCard';

export const MonthOverview: FC = () => {
  const portfolio = usePortfolio();
  const isUnlocked = useIsUnlocked('verdict');
  const [chosenMonth, setChosenMonth] = useState<IsoMonth>();

  const { months } = portfolio;
  const defaultMonth = findDefaultMonth(portfolio);
  const month =
    months.find(candidate => candidate === chosenMonth) ?? defaultMonth;
  const stepMonth = useCallback(
    (offset: number): void => {
      const nextMonth = month && addMonths(month, offset);
      // Back on the default month, follow it again when a newer verdict arrives.
      setChosenMonth(nextMonth === defaultMonth ? undefined : nextMonth);
    },
    [month, defaultMonth],
  );
  if (!month) {
    return <NoYieldState />;
  }
  const result = portfolio.getMonthResult(month);
  const verdict = isUnlocked ? result.verdict : undefined;

  return (
    <>
      <Columns
        start={
          <>
            <MonthCard
              result={result}
              selectableMonths={months}
              onStep={stepMonth}
            />
            <AddReadingButton />
          </>
        }
        end={
          <>
            {!isUnlocked && <PaywallCard feature="verdict" />}
            {verdict && <VerdictFigures verdict={verdict} />}
            {isUnlocked && (
              <Deferred>
                <BelowFold>
                  {verdict && <WaterfallCard verdict={verdict} />}
                  <DailyOverview histories={portfolio.histories} />
                </BelowFold>
              </Deferred>
            )}
          </>
        }
      />
      <ResultsFootnote />
    </>
  );
};
