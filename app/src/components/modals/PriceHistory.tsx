import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceSchedule } from '@sonnensoll/core/prices';
import { removePriceChange } from '@sonnensoll/core/prices';

import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Column, Fill, Row } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';

export interface PriceHistoryProps {
  schedule: PriceSchedule;
  onChange: (schedule: PriceSchedule) => unknown;
}

export const PriceHistory: FC<PriceHistoryProps> = ({ schedule, onChange }) => {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const formatPrice = (eurPerKwh: number): string =>
    formatQuantity(eurPerKwh, '€/kWh', 4);
  return (
    <Column $gap={0}>
      <AppText color="onSurfaceVariant">
        {t('settings.tariffs.initialPrice', {
          price: formatPrice(schedule.initialEurPerKwh),
        })}
      </AppText>
      {schedule.changes.map(({ fromDate, eurPerKwh }) => (
        <Row key={fromDate}>
          <Fill>
            <AppText color="onSurfaceVariant">
              {t('settings.tariffs.datedPrice', {
                date: formatDate(fromDate),
                price: formatPrice(eurPerKwh),
              })}
            </AppText>
          </Fill>
          <AppIconButton
            icon="delete"
            label={t('settings.tariffs.deletePrice', {
              date: formatDate(fromDate),
            })}
            onPress={() => onChange(removePriceChange(schedule, fromDate))}
          />
        </Row>
      ))}
    </Column>
  );
};
