import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { removeFloatError } from '@sonnensoll/core/history';
import { sumValues } from '@sonnensoll/core/math';

import { YearStepper } from '@/components/forms/YearStepper';
import { Card, Column } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import type { MonthResult } from '@/selectors/portfolio';
import { UNKNOWN_VALUE } from '@/utils/getFormatter';

import { Headline } from './Headline';
import { MonthlyBars } from './MonthlyBars';

export interface YearCardProps {
  year: number;
  selectableYears: number[];
  months: MonthResult[];
  onChangeYear: (year: number) => void;
}

/** The chosen year's total and its monthly bars. */
export const YearCard: FC<YearCardProps> = ({
  year,
  selectableYears,
  months,
  onChangeYear,
}) => {
  const { t } = useTranslation();
  const { formatKwh } = useFormatter();
  const totalsKwh = months.flatMap(({ totalKwh }) => totalKwh ?? []);
  const headline =
    totalsKwh.length === 0
      ? { value: UNKNOWN_VALUE, caption: t('history.year.noYield') }
      : {
          value: formatKwh(removeFloatError(sumValues(totalsKwh))),
          caption: months.every(({ isComplete }) => isComplete)
            ? t('history.year.complete')
            : t('history.year.partial'),
        };
  return (
    <Card>
      <Column $gap={0}>
        <YearStepper
          year={year}
          selectableYears={selectableYears}
          onChange={onChangeYear}
        />
        <Headline {...headline} align="center" />
      </Column>
      <MonthlyBars months={months} />
    </Card>
  );
};
