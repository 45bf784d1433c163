import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoMonth } from '@sonnensoll/core/calendar';
import { getYear, getYearRange, listMonths } from '@sonnensoll/core/calendar';

import type { BarPair } from '@/components/charts/ComparisonBars';
import { ComparisonBars } from '@/components/charts/ComparisonBars';
import type { LegendProps } from '@/components/charts/Legend';
import { Legend } from '@/components/charts/Legend';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import type { Portfolio } from '@/selectors/portfolio';

export interface MonthlyBarsProps {
  portfolio: Portfolio;
  /** The chart shows this month's year. */
  selectedMonth: IsoMonth;
  onSelect: (month: IsoMonth) => void;
}

export const MonthlyBars: FC<MonthlyBarsProps> = ({
  portfolio,
  selectedMonth,
  onSelect,
}) => {
  const { t } = useTranslation();
  const { formatKwh, formatMonth } = useFormatter();
  const isUnlocked = useIsUnlocked('history');

  const toBarPair = (month: IsoMonth): BarPair => {
    const { verdict, totalKwh } = portfolio.getMonthResult(month);
    const pair = {
      key: month,
      axisLabel: formatMonth(month, 'MMMM').slice(0, 3),
    };
    const monthName = formatMonth(month);
    if (verdict && isUnlocked) {
      const { actualKwh, expectedKwh } = verdict;
      const description = t('history.barPair', {
        month: monthName,
        actual: formatKwh(actualKwh),
        expected: formatKwh(expectedKwh),
      });
      return { ...pair, actualKwh, expectedKwh, description };
    }
    const value =
      totalKwh === undefined ? t('history.noData') : formatKwh(totalKwh);
    return {
      ...pair,
      actualKwh: totalKwh,
      description: `${monthName}: ${value}`,
    };
  };

  const legend: LegendProps['entries'] = [
    { label: t('history.actualKwh'), color: 'chartActual' },
  ];
  if (isUnlocked) {
    legend.push({ label: t('history.expectedKwh'), color: 'chartExpected' });
  }

  return (
    <>
      <ComparisonBars
        pairs={listMonths(getYearRange(getYear(selectedMonth))).map(toBarPair)}
        selectedKey={selectedMonth}
        onSelect={onSelect}
      />
      <Legend entries={legend} />
    </>
  );
};
