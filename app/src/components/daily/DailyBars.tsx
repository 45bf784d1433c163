import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@sonnensoll/core/calendar';

import type { BarPair } from '@/components/charts/ComparisonBars';
import { ComparisonBars } from '@/components/charts/ComparisonBars';
import type { LegendProps } from '@/components/charts/Legend';
import { Legend } from '@/components/charts/Legend';
import { useFormatter } from '@/hooks/useFormatter';
import type { ComparedDay } from '@/selectors/comparedDays';

import { DAY_KIND_ICONS, DAY_KINDS, getDayKind } from './dayKinds';
import { describeDayKind, describeDayValues } from './dayTexts';

export interface DailyBarsProps {
  days: ComparedDay[];
  selectedDate: IsoDate | undefined;
  onSelect: (date: IsoDate) => void;
}

export const DailyBars: FC<DailyBarsProps> = ({
  days,
  selectedDate,
  onSelect,
}) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();

  const toBarPair = (day: ComparedDay): BarPair => {
    const isMeasured = day.quality === 'measured';
    return {
      key: day.date,
      axisLabel: t('alerts.daily.dayOfMonth', {
        day: Number(day.date.slice(-2)),
      }),
      description: `${formatShortDate(day.date)}: ${describeDayValues(day)}. ${describeDayKind(day)}`,
      icon: DAY_KIND_ICONS[getDayKind(day)],
      actualKwh: isMeasured ? day.actualKwh : undefined,
      mutedKwh: isMeasured ? undefined : day.actualKwh,
      expectedKwh: day.expectedKwh,
    };
  };
  const pairs = days.map(toBarPair);

  const entries: LegendProps['entries'] = [
    { label: t('alerts.daily.actual'), color: 'chartActual' },
    { label: t('alerts.daily.expected'), color: 'chartExpected' },
  ];
  if (pairs.some(({ mutedKwh }) => mutedKwh !== undefined)) {
    entries.push({
      label: t('alerts.daily.estimated'),
      color: 'chartActualMuted',
    });
  }
  for (const kind of DAY_KINDS) {
    if (days.some(day => getDayKind(day) === kind)) {
      entries.push({
        label: t(`alerts.daily.kinds.${kind}`),
        color: 'onSurfaceVariant',
        icon: DAY_KIND_ICONS[kind],
      });
    }
  }

  return (
    <>
      <ComparisonBars
        pairs={pairs}
        selectedKey={selectedDate}
        onSelect={onSelect}
      />
      <Legend entries={entries} />
    </>
  );
};
