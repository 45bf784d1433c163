import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoMonth } from '@sonnensoll/core/calendar';

import { Card } from '@/components/styled/primitives';
import type { StepperProps } from '@/components/styled/Stepper';
import { Stepper } from '@/components/styled/Stepper';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import type { MonthResult } from '@/selectors/portfolio';

import { RawYield } from './RawYield';
import { VerdictRing } from './VerdictRing';

export interface MonthCardProps extends Pick<StepperProps, 'onStep'> {
  result: MonthResult;
  selectableMonths: IsoMonth[];
}

/** A month's ring, or else its raw kWh, under the month stepper. */
export const MonthCard: FC<MonthCardProps> = ({
  result,
  selectableMonths,
  onStep,
}) => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const isUnlocked = useIsUnlocked('verdict');
  const { month, verdict, omittedSystems } = result;
  return (
    <Card>
      <Stepper
        title={formatMonth(month)}
        previousLabel={t('overview.previousMonth')}
        nextLabel={t('overview.nextMonth')}
        hasPrevious={selectableMonths.some(candidate => candidate < month)}
        hasNext={selectableMonths.some(candidate => candidate > month)}
        onStep={onStep}
      />
      {isUnlocked && verdict ? (
        <VerdictRing verdict={verdict} omittedSystems={omittedSystems} />
      ) : (
        <RawYield result={result} />
      )}
    </Card>
  );
};
