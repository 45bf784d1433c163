import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listYears } from '@sonnensoll/core/calendar';
import type { Lifetime, YearFigures } from '@sonnensoll/core/history';

import type { BarPair } from '@/components/charts/ComparisonBars';
import { ComparisonBars } from '@/components/charts/ComparisonBars';
import type { LegendProps } from '@/components/charts/Legend';
import { Legend } from '@/components/charts/Legend';
import { Footnote } from '@/components/styled/Footnote';
import { TitledCard } from '@/components/styled/TitledCard';
import { ValueRow } from '@/components/styled/ValueRow';
import { useCo2Formatter } from '@/hooks/useCo2Formatter';
import { useFormatter } from '@/hooks/useFormatter';

import { Headline } from './Headline';

export interface LifetimeCardProps {
  lifetime: Lifetime;
  years: YearFigures[];
}

export const LifetimeCard: FC<LifetimeCardProps> = ({ lifetime, years }) => {
  const { t } = useTranslation();
  const { formatDate, formatEur, formatKwh } = useFormatter();
  const formatCo2 = useCo2Formatter();
  const [chosenKey, setChosenKey] = useState<string>();
  const { value, range, hasGaps } = lifetime;
  if (!range) {
    return null;
  }
  const selected = years.find(({ year }) => String(year) === chosenKey);

  const describeValue = ({ kwh, eur }: YearFigures['value']): string =>
    t('history.lifetime.value', {
      amount: formatEur(eur, 0),
      co2: formatCo2(kwh),
    });

  const toBarPair = (year: number): BarPair => {
    const figures = years.find(candidate => candidate.year === year);
    const labels = { key: String(year), axisLabel: String(year) };
    if (!figures) {
      return { ...labels, description: `${year}: ${t('history.noData')}` };
    }
    const { kwh } = figures.value;
    const description = `${year}: ${formatKwh(kwh)}`;
    return figures.isComplete
      ? { ...labels, actualKwh: kwh, description }
      : {
          ...labels,
          mutedKwh: kwh,
          description: `${description}, ${t('history.coverage.title')}`,
        };
  };

  const legend: LegendProps['entries'] = [
    { label: t('history.actualKwh'), color: 'chartActual' },
  ];
  if (years.some(({ isComplete }) => !isComplete)) {
    legend.push({
      label: t('history.coverage.title'),
      color: 'chartActualMuted',
    });
  }

  return (
    <TitledCard
      title={t('history.lifetime.title')}
      subtitle={t('history.lifetime.since', { date: formatDate(range.from) })}
    >
      <Headline value={formatKwh(value.kwh)} caption={describeValue(value)} />
      {years.length > 1 && (
        <>
          <ComparisonBars
            pairs={listYears(range).map(toBarPair)}
            selectedKey={chosenKey}
            onSelect={setChosenKey}
          />
          <Legend entries={legend} />
        </>
      )}
      {selected && (
        <ValueRow
          isTotal
          label={String(selected.year)}
          value={formatKwh(selected.value.kwh)}
          caption={describeValue(selected.value)}
        />
      )}
      {hasGaps && <Footnote>{t('history.gaps')}</Footnote>}
    </TitledCard>
  );
};
