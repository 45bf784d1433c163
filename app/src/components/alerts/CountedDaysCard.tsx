import type { FC, ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert, AlertDay } from '@sonnensoll/core/alerts';
import { listCountedDays } from '@sonnensoll/core/alerts';

import { RangeBar } from '@/components/charts/RangeBar';
import { AppButton } from '@/components/styled/AppButton';
import { Footnote } from '@/components/styled/Footnote';
import { TitledCard } from '@/components/styled/TitledCard';
import { ValueRow } from '@/components/styled/ValueRow';
import { useFormatter } from '@/hooks/useFormatter';

import { describeCountedDay } from './describeCountedDay';

export interface CountedDaysCardProps {
  alert: Alert;
}

const INITIAL_DAY_COUNT = 7;
const PAGE_DAY_COUNT = 30;

export const CountedDaysCard: FC<CountedDaysCardProps> = ({ alert }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const [visibleDayCount, setVisibleDayCount] = useState(INITIAL_DAY_COUNT);
  const days = listCountedDays(alert);

  const renderDay = (day: AlertDay): ReactNode => {
    const label = formatShortDate(day.date);
    const value = describeCountedDay(alert.type, day);
    return day.ratio === null ? (
      <ValueRow key={day.date} label={label} value={value} />
    ) : (
      <RangeBar
        key={day.date}
        label={label}
        value={value}
        color="chartActual"
        startShare={0}
        endShare={day.ratio}
      />
    );
  };

  return (
    <TitledCard
      title={t('alerts.details.countedDays')}
      subtitle={t(`alerts.types.${alert.type}.evidence`)}
    >
      {days.length > visibleDayCount && (
        <AppButton
          mode="text"
          label={t('alerts.details.showMore')}
          onPress={() => setVisibleDayCount(visibleDayCount + PAGE_DAY_COUNT)}
        />
      )}
      {days.slice(-visibleDayCount).map(renderDay)}
      {alert.status === 'open' && (
        <Footnote>{t(`alerts.types.${alert.type}.ending`)}</Footnote>
      )}
    </TitledCard>
  );
};
