import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { getUncomparedKwh } from '@sonnensoll/core/history';

import { estimateLabelWidth } from '@/components/charts/AxisLabel';
import type { BarPair } from '@/components/charts/ComparisonBars';
import { ComparisonBars } from '@/components/charts/ComparisonBars';
import type { LegendProps } from '@/components/charts/Legend';
import { Legend } from '@/components/charts/Legend';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { MonthResult } from '@/selectors/portfolio';

export interface MonthlyBarsProps {
  months: MonthResult[];
}

const MIN_AXIS_WIDTH = estimateLabelWidth(['1.000']);

export const MonthlyBars: FC<MonthlyBarsProps> = ({ months }) => {
  const { t } = useTranslation();
  const { formatKwh, formatMonth } = useFormatter();
  const navigation = useStackNavigation();
  const isUnlocked = useIsUnlocked('history');

  const toBarPair = (result: MonthResult): BarPair => {
    const { verdict, totalKwh } = result;
    const month = formatMonth(result.month);
    const labels = {
      key: result.month,
      axisLabel: month.slice(0, 3),
      shortAxisLabel: month.charAt(0),
    };
    if (totalKwh === undefined) {
      return { ...labels, description: `${month}: ${t('history.noData')}` };
    }
    const description = `${month}: ${formatKwh(totalKwh)}`;
    if (!isUnlocked) {
      return { ...labels, description, actualKwh: totalKwh };
    }
    const mutedKwh = getUncomparedKwh(result);
    if (!verdict) {
      return { ...labels, description, mutedKwh };
    }
    const { actualKwh, expectedKwh } = verdict;
    return {
      ...labels,
      actualKwh,
      mutedKwh,
      expectedKwh,
      description: t(mutedKwh > 0 ? 'history.partialPair' : 'history.barPair', {
        month,
        total: formatKwh(totalKwh),
        compared: formatKwh(actualKwh),
        expected: formatKwh(expectedKwh),
      }),
    };
  };
  const pairs = months.map(toBarPair);

  const legend: LegendProps['entries'] = [
    { label: t('history.actualKwh'), color: 'chartActual' },
  ];
  if (isUnlocked) {
    legend.push({ label: t('history.expectedKwh'), color: 'chartExpected' });
  }
  if (pairs.some(pair => pair.mutedKwh)) {
    legend.push({ label: t('history.uncompared'), color: 'chartActualMuted' });
  }

  return (
    <>
      <ComparisonBars
        pairs={pairs}
        minAxisWidth={MIN_AXIS_WIDTH}
        onSelect={month => navigation.navigate('MonthDetails', { month })}
      />
      <Legend entries={legend} />
    </>
  );
};
